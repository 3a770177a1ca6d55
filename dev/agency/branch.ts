import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import type { Worker } from '@shared/work/workers/worker';
import type { Client } from '../client';

export const BRANCH = {
  branchName: 'Jalon Lyon Gerland',
  branchPhone: '04 65 71 20 10',
  branchEmail: 'gerland@agence.example',
};

export function enrol(
  agency: Client,
  workerRef: string,
  { firstName, lastName }: Pick<Worker, 'firstName' | 'lastName'>,
): Promise<Worker> {
  return agency.call(agencyWorkerRoutes.put, {
    params: { workerRef },
    body: { firstName, lastName, advanceCeilingCents: 450_00, ...BRANCH },
  });
}
