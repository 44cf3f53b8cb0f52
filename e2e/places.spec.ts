import { expect } from '@playwright/test';

import { test } from './app';

test('results say why they matched, and Enter picks the first', async ({ app, page }) => {
  await page.goto('/');
  await expect(app.id('place-search')).toBeFocused();
  await page.keyboard.type('  BOMBAY ');
  await expect(app.id('place-result').first()).toHaveText('Mumbai · BombayMaharashtra, India');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'When are you out?' })).toBeFocused();
});

test('nonsense, markup and overlong text each get a plain answer', async ({ app, page }) => {
  await page.goto('/');
  await app.id('place-search').fill('<img src=x> .*');
  await expect(app.text('No place found')).toBeVisible();
  await app.id('place-search').fill('a'.repeat(101));
  await expect(app.text('Use up to 100 characters')).toBeVisible();
  await app.tap('Clear search');
  await expect(app.id('place-search')).toHaveValue('');
});

test('Hangul is searched while it is composed, and leads to a Korean Home', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await expect(app.id('place-search')).toBeFocused();
  const keyboard = await page.context().newCDPSession(page);
  const compose = (text) =>
    keyboard.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  await page.keyboard.insertText('서');
  await compose('우');
  await expect(app.id('place-result').first()).toContainText('서울');
  await compose('울');
  await expect(app.id('place-search')).toHaveValue('서울');

  await app.id('place-result').first().click();
  await app.id('setup-continue').click();
  await app.id('setup-skip').click();
  await expect(app.tab('서울')).toBeVisible();
  await expect(app.id('bring')).toContainText('Rain from 3 PM');
  await expect(app.id('air')).toHaveText('Air quality is moderate · PM10 34 · PM2.5 14');
  await expect(page.getByRole('list', { name: 'Week' }).getByRole('listitem')).toHaveCount(7);
  await expect(app.id('home')).toContainText(/Korea Meteorological Administration.*uncertified/);
});

test('setup resumes after a restart, goes back, and can be finished offline', async ({ app }) => {
  await app.page.goto('/');
  await app.inPanel(() => app.toggle('Offline'));
  await app.search('Oslo');
  await app.pick('Start', '9 AM');
  await app.id('setup-continue').click();
  await app.restartAfterSaving('\\"alert\\"');
  await expect(app.text('Step 3 of 3')).toBeVisible();

  await app.tap('Back');
  await app.tap('Back');
  await app.search('Bergen');
  await app.id('setup-continue').click();
  await app.id('setup-skip').click();
  await expect(app.text('No connection')).toBeVisible();
  await expect(app.tab('Oslo')).toHaveCount(0);

  await app.inPanel(() => app.toggle('Offline'));
  await expect(app.id('out-hours')).toHaveText('Out 9 AM–7 PM');
});

test('a saved place says so, and is selected instead of added', async ({ app }) => {
  await app.setUp();
  await app.addPlace('Lima');
  await app.tap('Add or manage places');
  await app.id('place-search').fill('oslo');
  await expect(app.id('place-result').first()).toContainText('Saved');
  await app.id('place-result').first().click();
  await expect(app.tab('Oslo')).toHaveAttribute('aria-selected', 'true');
});

test('places can be reordered and deleted, down to the search step alone', async ({
  app,
  page,
}) => {
  await app.setUp();
  await app.addPlace('Bergen');
  await app.tap('Add or manage places');
  await app.tap('Move Bergen up');
  await expect(app.id('saved-place')).toHaveText([
    /^Bergen.*Now: Wool coat8°Alerts and widgets/,
    /^Oslo/,
  ]);

  const { x, y, width } = await app.id('saved-place').first().boundingBox();
  await page.mouse.move(x + width - 40, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 30, { steps: 12 });
  await page.mouse.up();
  await app.tap('Delete');
  await expect(app.id('saved-place')).toHaveText([/^Oslo/]);

  await app.tap('Delete Oslo');
  await app.tap('Delete');
  await expect(app.text('Add your first place')).toBeVisible();
  await app.search('Lima');
  await expect(app.id('outfit-card')).toBeVisible();
});

test('fast repeated taps open one screen and delete nothing', async ({ app }) => {
  const tapThrice = (name) =>
    app.button(name).evaluate((button) => [1, 2, 3].forEach(() => button.click()));
  await app.setUp();
  await tapThrice('Add or manage places');
  await tapThrice('Delete Oslo');
  await app.tap('Close');
  await tapThrice('Back');
  await expect(app.tab('Oslo')).toBeVisible();
});

test('Home never loads the place list, and a failed load can be retried', async ({ app, page }) => {
  await app.setUp();
  let requests = 0;
  await page.route('**/bundled-places*', (route) =>
    (requests += 1) > 1 ? route.fallback() : route.abort(),
  );
  await app.restartAfterSaving('done');
  await expect(app.id('updated')).toBeAttached();
  expect(requests).toBe(0);

  await app.tap('Add or manage places');
  await app.id('place-search').fill('Lima');
  await app.tap('Retry');
  await expect(app.id('place-result').first()).toContainText('Peru');
});
