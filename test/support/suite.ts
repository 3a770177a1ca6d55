import { afterAll, afterEach } from 'vitest';
import type { Adapters } from '@server/platform/context/adapters';
import { startTestServer } from '../../dev/testServer';

/** One server for a whole test file: `const server = await serverForSuite();` */
export async function serverForSuite(standIns?: Partial<Adapters>) {
  const server = await startTestServer(standIns);
  afterEach(server.clock.reset);
  afterAll(server.stop);
  return server;
}
