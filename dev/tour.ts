import type { Locator, Page } from '@playwright/test';
import { seedDemo } from './agency/demo';
import type { DrivenApp } from './driver';
import type { TestUser } from './fixtures/people';
import { LOGINS } from './logins';
import type { Scene, Visitor } from './scenes';
import type { TestServer } from './testServer';

/** True once nothing has changed in the page for a few frames. */
const AT_REST = `new Promise((resolve) => {
  let frames = 0;
  const observer = new MutationObserver(() => (frames = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  const count = () => (++frames < 5 ? requestAnimationFrame(count) : resolve(observer.disconnect()));
  count();
})`;

export const atRest = (page: Page): Promise<void> => page.evaluate(AT_REST);

export type Visitors = Record<Visitor, TestUser>;

/** Seeds the demo, and signs in everyone whom the scenes need. */
export async function gatherVisitors(server: TestServer): Promise<Visitors> {
  await seedDemo(server);
  return {
    candidate: await server.signIn(LOGINS.candidate),
    worker: await server.signIn(LOGINS.worker),
    newcomer: await server.signUp(),
    newWorker: await server.signUpWorker(),
  };
}

/** Gives a function that brings a scene on screen. The app reloads only for another visitor. */
export function tourOf(
  page: Page,
  app: DrivenApp,
  visitors: Visitors,
): (scene: Scene) => Promise<void> {
  const control = (name: string): Locator =>
    page.getByRole('button', { name }).or(page.getByRole('radio', { name })).first();
  let signedIn: Scene['visitor'] | undefined;
  page.on('dialog', (unlock) => void unlock.accept());

  return async function show({ visitor, link, steps, shows, offline }: Scene) {
    await page.context().setOffline(false);
    if (visitor === signedIn) {
      // At an unchanged address the screen would stay as it is, with its sheet open.
      const address = page.url().endsWith(`/${link}`) ? `/${link}/` : `/${link}`;
      await page.evaluate(
        `history.replaceState(null, '', '${address}'); dispatchEvent(new PopStateEvent('popstate'))`,
      );
    } else {
      await page.goto('/metadata.json');
      await page.evaluate('localStorage.clear()');
      await app.open(link, visitor ? visitors[visitor] : undefined);
      await page.getByRole('heading').first().waitFor();
      signedIn = visitor;
    }
    await loaded();

    for (const step of steps) {
      if (typeof step === 'string') await control(step).click();
      else await app.field(step[0]).fill(step[1]);
    }
    await page.context().setOffline(offline);
    await app.showing(shows).waitFor();
    await loaded();
  };

  async function loaded(): Promise<void> {
    await atRest(page);
    const busy = page.locator('[aria-busy=true]').filter({ visible: true });
    if ((await busy.count()) === 0) return;
    await busy.first().waitFor({ state: 'hidden' });
    await atRest(page);
  }
}
