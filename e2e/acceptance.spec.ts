import { expect } from '@playwright/test';

import { test } from './app';

test('check 1: a fresh install reaches Oslo’s forecast with no location prompt', async ({
  app,
}) => {
  await app.setUp('Oslo');
  await expect(app.tab('Oslo')).toHaveAttribute('aria-selected', 'true');
  await expect(app.id('temperature')).toHaveText('8°');
  await expect(app.outfit()).toHaveText('Trench coat');
  await expect(app.text('Forecast by MET Norway')).toBeVisible();
  for (const part of ['temperature', 'character', 'outfit-card', 'bring']) {
    await expect(app.id(part)).toBeInViewport({ ratio: 1 });
  }
});

test('check 2: with three places saved, search is disabled', async ({ app }) => {
  await app.setUp();
  await app.addPlace('Lima');
  await app.addPlace('Seoul');
  await app.tap('Add or manage places');
  await expect(app.text('Up to 3 places')).toBeVisible();
  await expect(app.id('place-search')).toBeDisabled();
});

test('check 3: 14° is a light jacket, and a trench coat for someone who runs cold', async ({
  app,
}) => {
  await app.setUp();
  await app.useSample('Steady 14°');
  await expect(app.outfit()).toHaveText('Light jacket');
  await app.inSettings(() => app.choose('Runs cold'));
  await expect(app.outfit()).toHaveText('Trench coat');
  await expect(app.id('feels-like')).toHaveText('Feels like 14°');
});

test('check 4: being home before the rain drops the umbrella, for today only', async ({ app }) => {
  await app.setUp();
  await expect(app.id('bring')).toContainText(/Umbrella.*Rain from 3 PM/);

  await app.id('out-hours').click();
  await app.pick('End', '2 PM');
  await app.tap('Save');
  await expect(app.id('out-hours')).toHaveText('Today 8 AM–2 PM');
  await expect(app.text(/umbrella/i)).toHaveCount(0);

  await app.moveClock('Next morning');
  await expect(app.id('out-hours')).toHaveText('Out 8 AM–7 PM');
  await expect.poll(() => app.stored('coatcheck:user')).toContain('"overrides":"[]"');
});

test('check 5: from 8° at 07:00 to 20° at 13:00, outerwear comes off by 1 PM', async ({ app }) => {
  await app.setUp();
  await app.useSample('Warms up');
  await app.id('out-hours').click();
  await app.pick('Start', '7 AM');
  await app.tap('Save');
  await expect(app.id('outfit-card')).toContainText('Feels like 8° at 7 AM');
  await expect(app.id('outfit-card')).toContainText('Outerwear can come off by 1 PM');
});

test('check 6: from 10° to 3° is a trench coat with a warmer layer to bring', async ({ app }) => {
  await app.setUp();
  await app.useSample('Turns colder');
  await expect(app.outfit()).toHaveText('Trench coat');
  await expect(app.id('bring')).toContainText(/Warmer layer.*Feels like 3° by 7 PM/);
});

test('check 7: the 07:00 alert names the rain, the change and the outfit', async ({ app }) => {
  await app.setUp('Oslo', { withAlert: true });
  await app.id('dev-panel').click();
  await expect(app.text('30 alerts scheduled')).toBeVisible();
  await expect(app.id('notification')).toHaveCount(0);
  await app.tap('+10 min');
  await expect(app.id('notification').locator('[dir]')).toHaveText([
    'Coatcheck · 07:00',
    'Rain from 3 PM · 7° colder than yesterday',
    'Trench coat · Umbrella',
  ]);
});

test('check 8: with no yesterday, neither Home nor the alert compares', async ({ app }) => {
  await app.setUp('Oslo', { withAlert: true });
  await expect(app.id('home')).toContainText('than yesterday');
  await app.useSample('No yesterday');
  await expect(app.id('home')).not.toContainText('yesterday');
  await app.id('dev-panel').click();
  await expect(app.text('30 alerts scheduled')).toBeVisible();
  await app.tap('+10 min');
  await expect(app.id('notification')).toHaveText(/07:00Today's outfitCardigan$/);
});

test('check 9: offline with a 30-minute cache shows it with its time and a banner', async ({
  app,
}) => {
  await app.setUp();
  await app.inPanel(async () => {
    await app.toggle('Offline');
    await app.tap('+30 min');
  });
  await app.restartAfterSaving('done');
  await expect(app.page.getByRole('alert')).toContainText(/You’re offline.*Updated 06:50/);
  await expect(app.outfit()).toHaveText('Trench coat');
});

test('check 10: with the character off, its icon stands above the feels-like', async ({ app }) => {
  await app.setUp();
  await app.inSettings(() => app.toggle('Character'));
  await expect(app.id('outfit-icon')).toBeVisible();
  await expect(app.id('character')).toHaveCount(0);
  const icon = await app.id('outfit-icon').boundingBox();
  expect((await app.id('feels-like').boundingBox()).y).toBeGreaterThan(icon.y + icon.height);
});

test('check 11: a completed ad removes ads for 72 hours', async ({ app }) => {
  await app.setUp();
  await expect(app.id('ad-banner')).toBeVisible();
  await app.inSettings(async () => {
    await app.tap('Watch ad for 3 ad-free days');
    await expect(app.text('Ad-free: 72 hours left')).toBeVisible();
  });
  await app.moveClock('Next morning', 'Next morning', '21:00', '+3 h', '+3 h', '+3 h', '+30 min');
  await expect(app.id('ad-banner')).toHaveCount(0);
  await app.moveClock('+30 min');
  await expect(app.id('ad-banner')).toBeVisible();
});

test('check 12: the large widget has five slots from now, and refreshes', async ({ app }) => {
  await app.setUp();
  await app.id('dev-panel').click();
  await expect(app.id('widget-slot')).toHaveText([/^Now/, /^9 AM/, /^12 PM/, /^3 PM/, /^6 PM/]);
  await app.tap('+10 min');
  await expect(app.id('widget-large')).toContainText('Updated 06:50');
  await app.tap('Refresh the large widget');
  await expect(app.id('widget-large')).toContainText('Updated 07:0');
});
