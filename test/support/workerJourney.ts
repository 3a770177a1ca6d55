import type { TestServer } from '../../dev/testServer';
import { test as base } from './journey';

/** A linked worker, with the server and the phone both on Saturday 2 January 2027. */
export const test = base.extend<{ worker: Awaited<ReturnType<TestServer['signUpWorker']>> }>({
  async worker({ clock, server }, use) {
    await clock.set('2027-01-02T09:00:00Z');
    await use(await server.signUpWorker());
  },
});

export { expect } from './journey';
