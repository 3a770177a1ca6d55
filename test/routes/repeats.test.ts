import { expect, test } from 'vitest';
import { MINUTE_MS } from '@shared/time';
import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import { newOwner } from '../../dev/fixtures/owner';
import { nameOf, probeFor, ROUTES } from '../../dev/fixtures/probes';
import { everyRow } from '../support/rows';
import { serverForSuite } from '../support/suite';

const server = await serverForSuite();

/** Each upload gives a new key, and each request for a link code a new code. A deleted worker is a 404. */
const repeatable = ROUTES.filter(
  (route) =>
    route.access === 'agency' &&
    route.method !== 'GET' &&
    !route.upload &&
    route !== agencyWorkerRoutes.remove &&
    route !== agencyWorkerRoutes.createLinkCode,
);

test.each(repeatable.map((route) => [nameOf(route), route]))(
  '%s, sent again, changes no row, and so notifies nobody',
  async (_name, route) => {
    const input = await probeFor(route, await newOwner(server));
    const answer = await server.agency.call(route, input);
    await server.settle();
    const before = await everyRow(server.db);
    server.clock.advance(MINUTE_MS);
    expect(await server.agency.call(route, input)).toEqual(answer);
    expect(await everyRow(server.db)).toEqual(before);
  },
);
