import { test as base, expect, type Page } from '@playwright/test';

/** A fixed sample date, so that no test depends on when it runs. */
const SAMPLE_TIME = Date.UTC(2027, 0, 7, 12);

/** The app as a user works it. */
export class App {
  constructor(readonly page: Page) {}

  id = (testId: string) => this.page.getByTestId(testId);
  text = (text: string | RegExp) => this.page.getByText(text).filter({ visible: true });
  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
  tap = (name: string | RegExp) => this.button(name).click();
  tab = (name: string) => this.page.getByRole('tab', { name, exact: true });
  choose = (name: string) => this.page.getByRole('radio', { name }).click();
  toggle = (name: string) => this.page.getByRole('switch', { name }).click();
  pick = (name: string, label: string) =>
    this.page.getByRole('combobox', { name }).selectOption({ label });
  outfit = () => this.id('outfit-card').getByRole('heading');

  async search(query: string) {
    await this.id('place-search').fill(query);
    await this.id('place-result').first().click();
  }

  async setUp(query = 'Oslo', { withAlert = false, path = '/' } = {}) {
    await this.page.goto(path);
    await this.search(query);
    await this.id('setup-continue').click();
    await expect(this.id('setup-skip')).toBeVisible();
    await this.id(withAlert ? 'setup-continue' : 'setup-skip').click();
    await expect(this.id('home')).toBeVisible();
  }

  async addPlace(query: string) {
    await this.tap('Add or manage places');
    await this.search(query);
    await expect(this.id('outfit-card')).toBeVisible();
  }

  async inSettings(steps: () => Promise<unknown>) {
    await this.tap('Settings');
    await steps();
    await this.tap('Back');
  }

  async inPanel(steps: () => Promise<unknown>) {
    await this.id('dev-panel').click();
    await steps();
    await this.tap('Close');
  }

  async moveClock(...moves: string[]) {
    await this.inPanel(async () => {
      for (const move of moves) await this.tap(move);
    });
  }

  async useSample(label: string) {
    await this.id('dev-panel').click();
    await Promise.all([this.page.waitForEvent('load'), this.tap(label)]);
    await expect(this.id('updated')).toBeAttached();
  }

  stored = (key: string) => this.page.evaluate((name) => localStorage.getItem(name) ?? '', key);

  /** Reloads once this text has reached the user's stored data. */
  async restartAfterSaving(text: string) {
    await expect.poll(() => this.stored('coatcheck:user')).toContain(text);
    await this.page.reload();
  }
}

/** Every test also fails on a console warning, an outside request or any use of geolocation. */
export const test = base.extend<{ app: App }>({
  app: async ({ page, context, baseURL }, provide) => {
    const complaints: string[] = [];
    page.on('pageerror', (error) => complaints.push(error.message));
    page.on('console', (message) => {
      // The browser's own line about a failed request is not the app's.
      const isTheApps = !message.text().startsWith('Failed to load resource');
      if (isTheApps && ['warning', 'error'].includes(message.type()))
        complaints.push(message.text());
    });
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        complaints.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await page.addInitScript(
      `Object.defineProperty(navigator, 'geolocation', { get: () => console.error('Geolocation') })`,
    );
    await page.addInitScript((sampledAt) => {
      sessionStorage['coatcheck-dev'] ??= JSON.stringify({ sampledAt });
    }, SAMPLE_TIME);
    await provide(new App(page));
    expect(complaints).toEqual([]);
  },
});
