import { test as base, expect, type Page } from '@playwright/test';
import type { TestUser } from './people';
import { startTestServer, type TestServer } from './server';

type Name = string | RegExp;

/** Chromium logs these itself for a refusal or a cut line, which journeys cause on purpose. */
const EXPECTED_NOISE = /Failed to load resource|net::ERR_/;

/** Screens under the top one stay in the page, so everything here looks at what is visible. */
export function driveApp(page: Page, apiUrl: string) {
  const role = (kind: Parameters<Page['getByRole']>[0], name: Name) =>
    page.getByRole(kind, { name, exact: true });

  return {
    role,
    button: (name: Name) => role('button', name),
    field: (label: Name) => page.getByLabel(label, { exact: true }).filter({ visible: true }),
    text: (text: Name) => page.getByText(text).filter({ visible: true }),

    /** Opens a deep link: on a fresh install, or on a phone where `user` has signed in. */
    async open(path: string, user?: Pick<TestUser, 'token' | 'profile'>) {
      const stored = (state: object) => JSON.stringify({ state, version: 0 });
      const session = user && {
        'jalon.token': user.token,
        'jalon.owner': stored({ profile: user.profile }),
        'jalon.preferences': stored({ welcomed: true }),
      };
      await page.goto('/metadata.json');
      await page.evaluate((items) => void Object.assign(localStorage, items), {
        'dev.apiUrl': apiUrl,
        ...session,
      });
      await page.goto(`/${path}`);
    },

    /** The phone still has a network, and can reload the app, but the API is out of reach. */
    cutOff: () => page.context().route(`${apiUrl}/**`, (route) => route.abort()),
    reconnect: () => page.context().unroute(`${apiUrl}/**`),

    /** Waits until the phone has stored this text, as it must have before it is restarted. */
    stored: (text: string) =>
      page.waitForFunction(
        (wanted) => Object.values(localStorage).some((value) => value.includes(wanted)),
        text,
      ),
  };
}

export type DrivenApp = ReturnType<typeof driveApp>;

export const test = base.extend<{ app: DrivenApp; server: TestServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  baseURL: ({}, use) => use(process.env.TEST_PREVIEW_URL),

  // eslint-disable-next-line no-empty-pattern
  async server({}, use) {
    const server = await startTestServer();
    await use(server);
    await server.stop();
  },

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

export { expect };
