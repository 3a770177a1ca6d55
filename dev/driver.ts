import type { Locator, Page } from '@playwright/test';
import type { Profile } from '@shared/identity/accounts/profile';

type Name = string | RegExp;

export interface DrivenApp {
  role(kind: Parameters<Page['getByRole']>[0], name: Name): Locator;
  button(name: Name): Locator;
  field(label: Name): Locator;
  text(text: Name): Locator;
  /** The first text or label that holds these words: a screen's `shows`. */
  showing(words: string): Locator;
  /** Opens a deep link: on a fresh install, or on a phone where `user` has signed in. */
  open(path: string, user?: { token: string; profile: Profile }): Promise<void>;
  /** The phone still has a network, and can reload the app, but the API is out of reach. */
  cutOff(): Promise<unknown>;
  reconnect(): Promise<void>;
  /** Waits until the phone has stored this text, as it must have before it is restarted. */
  stored(text: string): Promise<unknown>;
}

declare const localStorage: Record<string, string>;

/** Screens under the top one stay in the page, so everything here looks at what is visible. */
export function driveApp(page: Page, apiUrl: string): DrivenApp {
  const role: DrivenApp['role'] = (kind, name) => page.getByRole(kind, { name, exact: true });

  return {
    role,
    button: (name) => role('button', name),
    field: (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }),
    text: (text) => page.getByText(text).filter({ visible: true }),
    showing: (words) =>
      page.getByText(words).or(page.getByLabel(words)).filter({ visible: true }).first(),

    async open(path, user) {
      const stored = (state: object): string => JSON.stringify({ state, version: 0 });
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

    cutOff: () => page.context().route(`${apiUrl}/**`, (route) => route.abort()),
    reconnect: () => page.context().unroute(`${apiUrl}/**`),

    stored: (text) =>
      page.waitForFunction(
        (wanted) => Object.values(localStorage).some((value) => value.includes(wanted)),
        text,
      ),
  };
}
