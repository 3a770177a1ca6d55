import { expect, test } from 'vitest';
import { agencyFileRoutes } from '@shared/identity/files/agencyRoutes';
import { agencyIncidentRoutes } from '@shared/work/incidents/agencyRoutes';
import { incidentRoutes } from '@shared/work/incidents/routes';
import { agencyLeaveRoutes } from '@shared/work/leave/agencyRoutes';
import { leaveRoutes } from '@shared/work/leave/routes';
import { makeJpeg, uploadFile } from '../../../dev/fixtures/files';
import { putAssignment } from '../../../dev/fixtures/workers';
import { serverForSuite } from '../../../test/support/suite';
import { readFileContent } from '../identity/files/files';
import { healthRetentionJob } from './healthRetention';

const server = await serverForSuite();

async function runOn(day, changes = {}) {
  server.clock.set(`${day}T12:00:00Z`);
  const ctx = server.ctx();
  await healthRetentionJob.run({ ...ctx, settings: { ...ctx.settings, ...changes } }, {});
  await server.settle();
}

const isServed = async (storageKey) =>
  (await server.agency.fetch(agencyFileRoutes.download, { params: { storageKey } })).ok;

async function sickUntil(to) {
  server.clock.set('2027-03-01T09:00:00Z');
  const worker = await server.signUpWorker();
  const { storageKey: attachmentKey } = await uploadFile(worker, 'leave');
  return worker.call(leaveRoutes.request, {
    body: { type: 'sick', from: '2027-03-01', to, attachmentKey },
  });
}

test('a sick note is erased five years after the absence, whose dates stay', async () => {
  const { id, attachmentKey } = await sickUntil('2027-03-20');
  await runOn('2032-03-20');
  expect(await isServed(attachmentKey)).toBe(true);

  await runOn('2032-03-21');
  expect(await isServed(attachmentKey)).toBe(false);
  await expect(readFileContent(server.ctx(), attachmentKey)).rejects.toThrow();
  expect(await server.agency.call(agencyLeaveRoutes.read, { params: { id } })).toMatchObject({
    to: '2027-03-20',
    attachmentKey: null,
  });
});

test('so is an accident report, with its photo, and not a lateness', async () => {
  server.clock.set('2027-01-11T09:00:00Z');
  const worker = await server.signUpWorker();
  const { id: assignmentId } = await putAssignment(server, worker.workerRef);
  const report = (body) => worker.call(incidentRoutes.report, { body: { ...body, assignmentId } });
  const kinds = async () =>
    (await server.agency.call(agencyIncidentRoutes.list)).items.map(({ kind }) => kind);
  await report({ kind: 'late', minutes: 15 });
  const params = await report({ kind: 'accident', text: 'Coupure à la main' });
  const { storageKey } = await uploadFile(worker, 'accident', await makeJpeg(), 'main.jpg');
  await worker.call(incidentRoutes.addPhoto, { params, body: { storageKey } });

  await runOn('2032-01-10');
  expect([await kinds(), await isServed(storageKey)]).toEqual([['late', 'accident'], true]);
  await runOn('2032-01-12');
  expect([await kinds(), await isServed(storageKey)]).toEqual([['late'], false]);
});

test('that time is a setting', async () => {
  const { attachmentKey } = await sickUntil('2027-03-20');
  await runOn('2029-03-21', { HEALTH_RETENTION_YEARS: 2 });
  expect(await isServed(attachmentKey)).toBe(false);
});
