import { expect, test } from 'vitest';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { DAY_MS } from '@shared/time';
import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import { uploadFile } from '../../../../dev/fixtures/files';
import { putProposal } from '../../../../dev/fixtures/workers';
import { serverForSuite } from '../../../../test/support/suite';
import { JOBS } from '../../domains';
import { storedAnswers } from '../../identity/access/tables';
import { codes } from '../../identity/codes/tables';
import { files } from '../../identity/files/tables';
import { notifications } from '../../identity/notifications/tables';
import { tokens } from '../../identity/profiles/tables';
import { linkCodes } from '../../work/workers/tables';
import { rateWindows } from '../limits/tables';

const server = await serverForSuite();
const TABLES = { codes, files, linkCodes, notifications, rateWindows, storedAnswers, tokens };

async function leftAfter(days: number) {
  server.clock.advance(days * DAY_MS);
  for (const job of JOBS) {
    if (job.name.startsWith('sweep-') && job.cron) await job.run(server.ctx());
  }
  const counts = await Promise.all(Object.values(TABLES).map((table) => server.db.$count(table)));
  return Object.keys(TABLES).filter((_, index) => counts[index] > 0);
}

test('the scheduled sweeps remove each thing once it has expired, and not before', async () => {
  const worker = await server.signUpWorker();
  await server.stranger.call(accountRoutes.requestCode, {
    body: { email: worker.email },
    headers: { 'idempotency-key': 'k' },
  });
  await server.agency.call(agencyWorkerRoutes.createLinkCode, { params: worker });
  await uploadFile(worker, 'cv');
  await putProposal(server, worker.workerRef);

  expect(await leftAfter(0)).toEqual(Object.keys(TABLES));
  expect(await leftAfter(2)).toEqual(['linkCodes', 'notifications', 'tokens']);
  expect(await leftAfter(90)).toEqual(['notifications', 'tokens']);
  expect(await leftAfter(275)).toEqual(['tokens']);
  expect(await leftAfter(3 * 365)).toEqual([]);
});
