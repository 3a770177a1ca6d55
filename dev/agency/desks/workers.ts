import { fullName } from '@shared/identity/accounts/profile';
import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import type { Worker } from '@shared/work/workers/worker';
import type { Client } from '../../client';
import { FAMILY_NAMES } from '../../offers/phrases';
import { createRandom } from '../../random';
import { enrol } from '../branch';
import { newRef, workerDesk, type Desk, type DeskRow } from './desk';

const FIRST_NAMES = ['Inès', 'Mamadou', 'Léa', 'Yanis', 'Fatou', 'Hugo'];

async function linkCode(agency: Client, params: Worker): Promise<string> {
  const { code } = await agency.call(agencyWorkerRoutes.createLinkCode, { params });
  return `${code}, for an account named ${fullName(params)}`;
}

async function addWorker(agency: Client): Promise<string> {
  const { pick } = createRandom(Date.now());
  const name = { firstName: pick(FIRST_NAMES), lastName: pick(FAMILY_NAMES) };
  return linkCode(agency, await enrol(agency, newRef('LY'), name));
}

const enrolled = workerDesk('Workers', async ({ agency }, params): Promise<DeskRow[]> => [
  params.profileId
    ? {
        id: 'linked',
        label: `${params.workerRef} · linked`,
        actions: { Unlink: () => agency.call(agencyWorkerRoutes.unlink, { params }) },
      }
    : {
        id: 'unlinked',
        label: `${params.workerRef} · not linked`,
        actions: { 'Get a link code': () => linkCode(agency, params) },
      },
]);

export const workersDesk: Desk = {
  ...enrolled,
  rows: async (tools) => [
    ...(await enrolled.rows(tools)),
    {
      id: 'new',
      label: 'A new worker',
      actions: { 'Add, with a link code': () => addWorker(tools.agency) },
    },
  ],
};
