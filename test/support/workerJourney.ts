import { test as base } from './journey';
import type { TestServer } from './server';

const NOW = '2027-01-02T09:00:00Z';

/** A linked worker, with the server and the phone both on Saturday 2 January 2027. */
export const test = base.extend<{ worker: Awaited<ReturnType<TestServer['signUpWorker']>> }>({
  async worker({ page, server }, use) {
    server.clock.set(NOW);
    await page.clock.setSystemTime(NOW);
    await use(await server.signUpWorker());
  },
});

export { expect } from './journey';
