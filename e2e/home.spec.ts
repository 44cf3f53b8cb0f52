import { expect } from '@playwright/test';

import { norwayHeaders, norwayReply } from '../dev/weather/norway-reply';
import { sampleWeather } from '../dev/weather/sample-days';
import { test } from './app';

test('a screen reader hears the advice as sentences', async ({ app }) => {
  await app.setUp();
  await expect(app.id('outfit-card').getByRole('group')).toHaveAccessibleName(
    'Wear at 8 AM: trench coat, knit, long trousers. Feels like 9° at 8 AM. Bring: umbrella. Rain from 3 PM.',
  );
});

test('out hours change in one tap, refuse a backwards span, and can become the default', async ({
  app,
}) => {
  await app.setUp();
  await app.id('out-hours').click();
  await app.tap(/^Home early/);
  await expect(app.id('out-hours')).toHaveText('Today 8 AM–4 PM');
  await app.id('out-hours').click();
  await app.tap(/^Back to usual/);
  await expect(app.id('out-hours')).toHaveText('Out 8 AM–7 PM');

  await app.id('out-hours').click();
  await app.pick('End', '8 AM');
  await expect(app.text('The end must be after the start.')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  await app.pick('End', 'Midnight');
  await app.toggle('Only today');
  await app.tap('Save');
  await app.tab('Tomorrow').click();
  await expect(app.id('out-hours')).toHaveText('Out 8 AM–Midnight');
});

test('settings take effect at once while offline, and survive a restart', async ({ app }) => {
  await app.setUp();
  await app.inPanel(() => app.toggle('Offline'));
  await app.inSettings(async () => {
    await app.choose('°F');
    await app.choose('Dark');
  });
  await expect(app.text('13° colder than yesterday')).toBeVisible();
  await app.restartAfterSaving('dark');
  await expect(app.id('temperature')).toHaveText('46°');
  await expect(app.id('outfit-card')).toHaveCSS('background-color', 'rgb(22, 40, 54)');
});

test('the 9 PM alert opens Tomorrow, which is Today by the morning', async ({ app }) => {
  await app.setUp();
  await app.tap('Settings');
  await app.moveClock('15:00');
  await app.toggle('9 PM alert');
  await app.inPanel(async () => {
    await expect(app.text('30 alerts scheduled')).toBeVisible();
    await app.tap('21:00');
  });
  await app.id('notification').getByText('3° warmer than today').click();
  await expect(app.tab('Tomorrow')).toHaveAttribute('aria-selected', 'true');
  await app.moveClock('Next morning');
  await expect(app.text('3° warmer than yesterday')).toBeVisible();
});

test('a widget opens Home on the first place', async ({ app }) => {
  await app.setUp();
  await app.addPlace('Bergen');
  await app.tap('Settings');
  await app.id('dev-panel').click();
  await app.id('widget-small').getByText('Oslo').click();
  await expect(app.tab('Oslo')).toHaveAttribute('aria-selected', 'true');
});

test('an ad that is closed early or fails shows a toast and changes nothing', async ({ app }) => {
  await app.setUp();
  await app.inSettings(async () => {
    for (const [ending, toast] of [
      ['Closes early', 'closed early'],
      ['Fails', 'couldn’t play'],
    ]) {
      await app.inPanel(() => app.tap(ending));
      await app.tap('Watch ad for 3 ad-free days');
      await expect(app.page.getByRole('alert')).toContainText(toast);
    }
  });
  await expect(app.id('ad-banner')).toBeVisible();
});

test('three places in three zones keep advice and a full week for seven days', async ({ app }) => {
  await app.setUp();
  await app.addPlace('Seoul');
  await app.addPlace('Kathmandu');
  for (let day = 0; day < 7; day += 1) {
    await app.moveClock('Next morning');
    for (const place of ['Oslo', 'Seoul', 'Kathmandu']) {
      await app.tab(place).click();
      await expect(app.text(/(than|as) yesterday/)).toBeVisible();
      await expect(app.page.getByRole('list', { name: 'Week' }).getByRole('listitem')).toHaveCount(
        7,
      );
      await expect(app.id('home')).not.toContainText(/offline|unknown/);
    }
  }
});

test('live weather uses the browser’s own fetch, clock and connection', async ({ app, page }) => {
  const now = Date.parse('2027-01-07T07:10+01:00');
  const body = norwayReply(
    now,
    'Europe/Oslo',
    sampleWeather('cooling', '2027-01-07', 'Europe/Oslo'),
  );
  let requests = 0;
  await page.clock.setFixedTime(now);
  await page.route('https://api.met.no/**', (route) => {
    requests += 1;
    return route.fulfill({
      body,
      headers: { ...norwayHeaders(now), 'Access-Control-Allow-Origin': '*' },
    });
  });
  await app.setUp('Oslo', { path: '/?weather=live' });
  await app.inSettings(async () => {});
  await app.restartAfterSaving('done');
  await expect(app.id('bring')).toContainText('Warmer layer');

  await page.context().setOffline(true);
  await expect(page.getByRole('alert')).toContainText(/You’re offline.*Updated 07:10/);
  await page.context().setOffline(false);
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(requests).toBe(1);
});

test('a widget tap scrolls Home back to the advice', async ({ app }) => {
  await app.setUp();
  await app.id('updated').scrollIntoViewIfNeeded();
  await expect(app.id('outfit-card')).not.toBeInViewport();

  await app.id('dev-panel').click();
  await app.id('widget-small').getByText('Oslo').click();

  await expect(app.id('outfit-card')).toBeInViewport({ ratio: 1 });
});

test('after the out hours, Home mentions an umbrella while it rains', async ({ app }) => {
  await app.setUp();
  await app.id('out-hours').click();
  await app.pick('End', '2 PM');
  await app.tap('Save');

  await app.moveClock('15:00');

  await expect(app.text('It’s wet out, so add an umbrella')).toBeVisible();
});

test('Settings warns when the alert time is after the out start', async ({ app }) => {
  await app.setUp('Oslo', { withAlert: true });
  await app.tap('Settings');

  await app.pick('Hour', '9 AM');

  await expect(app.text('That’s after you head out at 8 AM.')).toBeVisible();
});
