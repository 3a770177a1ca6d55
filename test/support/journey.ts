import { test as base, expect } from '@playwright/test';
import { driveApp, type DrivenApp } from '../../dev/driver';
import { startTestServer, type TestServer } from '../../dev/testServer';
import { journeyClock } from './clock';

/** Chromium logs these itself for a refusal or a cut line, which journeys cause on purpose. */
const EXPECTED_NOISE = /Failed to load resource|net::ERR_/;

export const test = base.extend<{
  app: DrivenApp;
  clock: ReturnType<typeof journeyClock>;
  server: TestServer;
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  baseURL: ({}, use) => use(process.env.TEST_PREVIEW_URL),

  // eslint-disable-next-line no-empty-pattern
  async server({}, use) {
    const server = await startTestServer();
    await use(server);
    await server.stop();
  },

  clock: ({ page, server }, use) => use(journeyClock(page, server.clock)),

  async app({ page, server }, use) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !EXPECTED_NOISE.test(message.text()))
        errors.push(message.text());
    });
    await use(driveApp(page, server.url));
    expect(errors, 'errors in the console').toEqual([]);
  },
});

/** Gives an address, then the code that is mailed to it. */
export async function proveAddress(app: DrivenApp, server: TestServer, email: string) {
  await app.field('E-mail').fill(email);
  await app.button('Send me a code').click();
  await app.field('6-digit code').fill(await server.nextCode(email));
  await app.button('Continue').click();
}

export const offerCards = (app: DrivenApp) => app.button(/Confidential · /);

export { expect, type DrivenApp };
