import { test as base } from './journey';
import type { TestServer } from './server';

const NOW = '2027-01-02T09:00:00Z';

/** Playwright's own clock breaks subclasses of `Date`, and with them every date in a named zone. */
function shiftClock(offset: number) {
  const { now } = Date;
  Date.now = () => now() + offset;
  globalThis.Date = new Proxy(Date, {
    construct: (target, args, subclass) =>
      Reflect.construct(target, args.length > 0 ? args : [Date.now()], subclass),
  });
}

/** A linked worker, with the server and the phone both on Saturday 2 January 2027. */
export const test = base.extend<{ worker: Awaited<ReturnType<TestServer['signUpWorker']>> }>({
  async worker({ page, server }, use) {
    server.clock.set(NOW);
    await page.addInitScript(shiftClock, Date.parse(NOW) - Date.now());
    await use(await server.signUpWorker());
  },
});

export { expect } from './journey';
