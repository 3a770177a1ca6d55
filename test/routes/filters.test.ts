import { expect, test } from 'vitest';
import { agencyDocumentRoutes } from '@shared/hiring/documents/agencyRoutes';
import { agencyProposalRoutes } from '@shared/work/proposals/agencyRoutes';
import { addDocument } from '../../dev/fixtures/files';
import { newOwner } from '../../dev/fixtures/owner';
import { nameOf, READS } from '../../dev/fixtures/probes';
import { serverForSuite } from '../support/suite';

const server = await serverForSuite();
server.clock.set('2027-01-11T09:00:00.000Z');
const owner = await newOwner(server);
await owner.furnish();

const LISTS = READS.filter(
  ({ access, output }) => access === 'agency' && output?.shape?.nextCursor,
);
const list = async (route, query) =>
  (await server.agency.call(route, { params: owner, query })).items;

test.each(LISTS.map((route) => [nameOf(route), route]))(
  '%s filters by status, if its records have one, and refuses any other filter',
  async (_name, route) => {
    await expect(list(route, { statut: 'x' })).rejects.toMatchObject({
      status: 400,
      field: 'statut',
    });
    await expect(list(route, { status: 'x' })).rejects.toMatchObject({
      status: 400,
      field: 'status',
    });
    const all = await list(route);
    for (const status of route.output.shape.items.element.shape.status?.options ?? []) {
      expect(await list(route, { status })).toEqual(all.filter((item) => item.status === status));
    }
  },
);

test('what has expired by the clock is listed as expired', async () => {
  await addDocument(owner, { type: 'medicalCheck', expiresOn: '2027-01-15' });
  server.clock.set('2027-01-20T09:00:00.000Z');
  expect(await list(agencyProposalRoutes.list, { status: 'pending' })).toEqual([]);
  expect(await list(agencyProposalRoutes.list, { status: 'expired' })).toHaveLength(1);
  expect(await list(agencyDocumentRoutes.list, { status: 'expired' })).toMatchObject([
    { type: 'medicalCheck' },
  ]);
});
