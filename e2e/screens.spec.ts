// Visits every screen and state in both themes and sizes. SCREENSHOTS=folder also saves pictures.
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test, type App } from './app';

type Look = (state: string) => Promise<void>;

const tours: Record<string, (app: App, look: Look) => Promise<void>> = {
  async setup(app, look) {
    await app.page.goto('/');
    await expect(app.id('place-search')).toBeFocused();
    await look('setup-place');
    await app.id('place-search').fill('springfield');
    await expect(app.id('place-result')).toHaveCount(5);
    await look('setup-results');
    await app.id('place-search').fill('qqqqzz');
    await look('setup-nothing');
    await app.search('Oslo');
    await look('setup-hours');
    await app.id('setup-continue').click();
    await look('setup-alert');
    await app.inPanel(() => app.toggle('Deny notifications'));
    await app.id('setup-continue').click();
    await app.tap('Settings');
    await app.text('Enable in system settings').scrollIntoViewIfNeeded();
    await look('settings-denied');
  },

  async home(app, look) {
    await app.setUp('Oslo', { withAlert: true });
    await expect(app.id('updated')).toBeAttached();
    await look('home');
    await app.text('Through the day').evaluate((heading) => heading.scrollIntoView());
    await look('home-hourly');
    await app.id('updated').scrollIntoViewIfNeeded();
    await look('home-week');
    await app.id('out-hours').click();
    await look('out-hours');
    await app.pick('End', '7 AM');
    await look('out-hours-invalid');
    await app.tap(/^Out late/);
    await app.inSettings(async () => {
      await look('settings');
      await app.toggle('Character');
      await app.text('CC BY 4.0').scrollIntoViewIfNeeded();
      await look('settings-sources');
    });
    await app.inPanel(() => app.toggle('Offline'));
    await app.tab('Today').click();
    await look('home-offline');
  },

  async days(app, look) {
    await app.setUp('서울');
    for (const sample of ['Warms up', 'Turns colder', 'Cool evening', 'Heat', 'Snow']) {
      await app.useSample(sample);
      await look(`day-${sample.toLowerCase().replace(' ', '-')}`);
    }
    await app.moveClock('21:00');
    await look('day-over');
    await app.tap('See tomorrow');
    await look('day-tomorrow');
  },

  async places(app, look) {
    await app.setUp();
    await app.addPlace('Mumbai');
    await app.tap('Add or manage places');
    await look('places');
    await app.inPanel(() => app.toggle('Offline'));
    await app.search('Santa Cruz de Tenerife');
    await expect(app.text('No connection')).toBeVisible();
    await look('no-connection');
    await app.tap('Add or manage places');
    await look('places-full');
    await app.tap('Delete Mumbai');
    await look('places-delete');
    await app.page.goto('/nowhere');
    await expect(app.button('Go to Home')).toBeVisible();
    await look('not-found');
    await app.page.addInitScript(
      `Object.keys(localStorage).forEach((key) => (localStorage[key] = '{'))`,
    );
    await app.page.goto('/');
    await expect(app.button('Retry')).toBeVisible();
    await look('storage-damaged');
  },
};

/** Text that is cut off, or that sticks out of its card or the screen with no way to scroll to it. */
function clippedText(page: Page) {
  return page.locator('[dir="auto"]:visible').evaluateAll((texts) =>
    texts
      .filter((text) => {
        if (getComputedStyle(text).textOverflow === 'ellipsis') return false;
        let frame = text.parentElement;
        while (frame.parentElement && getComputedStyle(frame).overflowX === 'visible') {
          frame = frame.parentElement;
        }
        const [box, bounds] = [text.getBoundingClientRect(), frame.getBoundingClientRect()];
        const sticksOut = box.right > bounds.right + 1 || box.left < bounds.left - 1;
        const scrolls = getComputedStyle(frame).overflowX === 'auto';
        return text.scrollWidth > text.clientWidth + 1 || (sticksOut && !scrolls);
      })
      .map((text) => text.textContent),
  );
}

/** A browser has no text size setting that React Native reads, so the style rules are scaled. */
function enlargeText(page: Page) {
  return page.evaluate(() => {
    for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
      if (!rule.style || rule.isEnlarged) continue;
      rule.isEnlarged = true;
      for (const name of ['fontSize', 'lineHeight']) {
        const size = parseFloat(rule.style[name]);
        if (rule.style[name].endsWith('px') && size < 60) rule.style[name] = `${size * 1.5}px`;
      }
    }
  });
}

const settings = [
  { name: 'light-390', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { name: 'dark-390', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { name: 'light-320', colorScheme: 'light', viewport: { width: 320, height: 568 } },
  { name: 'dark-320', colorScheme: 'dark', viewport: { width: 320, height: 568 } },
  { name: 'large-text', colorScheme: 'light', viewport: { width: 390, height: 844 } },
] as const;

for (const { name, ...options } of settings) {
  test.describe(name, () => {
    const folder = process.env.SCREENSHOTS;
    test.use({ ...options, deviceScaleFactor: folder ? 2 : 1 });

    for (const [tour, walk] of Object.entries(tours)) {
      test(`${tour}: nothing is clipped and axe finds nothing`, async ({ app, page }) => {
        await walk(app, async (state) => {
          if (name === 'large-text') await enlargeText(page);
          await page.waitForFunction(() => document.getAnimations().length === 0);
          if (folder) await page.screenshot({ path: `${folder}/${name}/${state}.png` });
          const { violations } = await new AxeBuilder({ page }).analyze();
          const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
          expect.soft(found, state).toEqual([]);
          expect.soft(await clippedText(page), state).toEqual([]);
        });
      });
    }
  });
}
