import { expect } from '@playwright/test';

import { DEV_SERVER_PORT } from '../playwright.config';
import { test } from './app';

test.use({ baseURL: `http://localhost:${DEV_SERVER_PORT}`, actionTimeout: 60_000 });

test('`npm run dev` serves the flow from place search to advice', async ({ app }) => {
  // Metro compiles the bundle on the first request.
  test.setTimeout(400_000);

  await app.setUp('Oslo');

  await expect(app.outfit()).toHaveText('Trench coat');
});
