import { expect, test } from 'vitest';
import { alertRoutes } from '@shared/hiring/alerts/routes';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { documentRoutes } from '@shared/hiring/documents/routes';
import { savedOfferRoutes } from '@shared/hiring/offers/routes';
import { newOwner } from '../../dev/fixtures/owner';
import { serverForSuite } from '../support/suite';

const server = await serverForSuite();

test.each([
  ['alerts', alertRoutes.list, 'id'],
  ['applications', applicationRoutes.list, 'id'],
  ['cvs', cvRoutes.list, 'id'],
  ['documents', documentRoutes.list, 'id'],
  ['saved-offers', savedOfferRoutes.list, 'offerId'],
])('%s name their owner as userId', async (kind, route, key) => {
  const owner = await newOwner(server);
  const { id } = await owner.record(kind);
  expect((await owner.call(route)).items).toMatchObject([{ [key]: id, userId: owner.profile.id }]);
});
