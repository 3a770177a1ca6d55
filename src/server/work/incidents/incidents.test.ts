import { beforeEach, expect, test } from 'vitest';
import { agencyFileRoutes } from '@shared/identity/files/agencyRoutes';
import { fileRoutes } from '@shared/identity/files/routes';
import { privacyRoutes } from '@shared/privacy/routes';
import { agencyIncidentRoutes } from '@shared/work/incidents/agencyRoutes';
import { incidentRoutes } from '@shared/work/incidents/routes';
import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import { newColleague } from '../../../../dev/fixtures/desk';
import { uploadFile } from '../../../../dev/fixtures/files';
import { newEmail } from '../../../../dev/fixtures/people';
import { eventsAbout, inboxTitles, putAssignment } from '../../../../dev/fixtures/workers';
import { exportOf } from '../../../../test/support/exported';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
beforeEach(() => server.clock.set('2027-01-11T09:00:00Z'));
const ACCIDENT = { kind: 'accident', text: 'Entorse à la cheville', witness: 'Sofiane' };

async function onAssignment() {
  const worker = await server.signUpWorker();
  const body = { firstName: 'Karim', lastName: 'Benali', branchEmail: newEmail() };
  await server.agency.call(agencyWorkerRoutes.put, { params: worker, body });
  const { id: assignmentId } = await putAssignment(server, worker.workerRef);
  return {
    worker,
    assignmentId,
    report: (incident) =>
      worker.call(incidentRoutes.report, { body: { assignmentId, ...incident } }),
    async addPhoto(params) {
      return worker.call(incidentRoutes.addPhoto, {
        params,
        body: await uploadFile(worker, 'accident'),
      });
    },
    async branchMails() {
      await server.settle();
      return server.mails.filter(({ to }) => to === body.branchEmail);
    },
  };
}

test('each report mails the branch at once, with what it needs to ring the client', async () => {
  const { worker, report, branchMails } = await onAssignment();
  expect(await report({ kind: 'late', minutes: 20 })).toMatchObject({
    date: '2027-01-11',
    status: 'sent',
  });
  const [first] = await branchMails();
  expect(first.subject).toMatch(/^Urgent/);
  expect(first.text).toContain(
    'Karim Benali (Retard de 20\u00a0min, lundi 11 janvier, Plateforme Sud)',
  );

  await report({ kind: 'absent', date: '2027-01-12' });
  expect((await branchMails())[1].text).toContain('Absence ou autre imprévu, mardi 12 janvier');
  expect(await eventsAbout(server, worker.workerRef)).toEqual([
    'worker.linked',
    'incident.reported',
    'incident.reported',
  ]);
});

test('a report needs its kind’s details, and the worker’s own assignment', async () => {
  const { worker, report } = await onAssignment();
  const { assignmentId } = await onAssignment();
  for (const [incident, status, field] of [
    [{ kind: 'late' }, 400, 'minutes'],
    [{ kind: 'accident', text: ' ' }, 400, 'text'],
    [{ ...ACCIDENT, occurredAt: '2027-01-11T15:00:00Z' }, 422, 'occurredAt'],
    [{ kind: 'absent', assignmentId }, 404, 'assignmentId'],
  ]) {
    await expect(report(incident)).rejects.toMatchObject({ status, field });
  }
  expect((await worker.call(incidentRoutes.list)).items).toEqual([]);
});

test('an accident’s details are in no mail, and are closed to recruiters', async () => {
  const { worker, report, addPhoto, branchMails } = await onAssignment();
  const { id } = await addPhoto(await report(ACCIDENT));
  const [recruiter, payroll] = [
    await newColleague(server, 'recruiter'),
    await newColleague(server, 'payroll'),
  ];

  for (const path of ['/desk', `/desk/workers/${worker.workerRef}`]) {
    expect((await payroll.get(path)).text()).toContain(ACCIDENT.text);
    expect((await recruiter.get(path)).text()).not.toMatch(/Entorse|Sofiane|Accident/);
  }
  for (const [path, status] of [
    [`queue/accidents/${id}`, 403],
    [`queue/accidents/${id}/file`, 403],
    [`queue/incidents/${id}`, 404],
    [`files/accidents/${id}`, 403],
    [`files/incidents/${id}`, 404],
  ]) {
    expect((await recruiter.get(`/desk/${path}`)).status).toBe(status);
  }

  await payroll.submit(await payroll.get(`/desk/queue/accidents/${id}`), '/answer', {
    reason: 'Soignez cette cheville.',
  });
  expect((await worker.call(incidentRoutes.list)).items).toMatchObject([
    { status: 'seen', reason: 'Soignez cette cheville.' },
  ]);
  expect(await inboxTitles(worker)).toContain('The agency has seen your report');
  expect(await branchMails()).toMatchObject([
    {
      subject: expect.stringMatching(/^Urgent/),
      text: expect.stringContaining('Absence or other problem'),
    },
  ]);
  expect(server.mails.map(({ subject, text }) => subject + text).join()).not.toMatch(
    /accident|cheville|Sofiane/i,
  );
});

test('an accident of yesterday is mailed at once, word for word as an absence of today', async () => {
  const { report, branchMails } = await onAssignment();
  await report({ kind: 'absent' });
  const [{ subject, text }] = await branchMails();
  await report({ ...ACCIDENT, occurredAt: '2027-01-10T15:00:00Z' });
  expect((await branchMails())[1]).toMatchObject({ subject, text });
});

test('a photo that arrives late puts the report back before the agency, once', async () => {
  const { worker, report, addPhoto } = await onAssignment();
  const params = await report(ACCIDENT);
  const see = () =>
    server.agency.call(agencyIncidentRoutes.decide, { params, body: { status: 'seen' } });
  await see();
  const { status, photoKey: storageKey } = await addPhoto(params);
  expect(status).toBe('sent');

  await see();
  expect(
    await worker.call(incidentRoutes.addPhoto, { params, body: { storageKey } }),
  ).toMatchObject({ status: 'seen' });
  await expect(addPhoto(params)).rejects.toMatchObject({ code: 'accident_has_photo' });
  await expect(addPhoto(await report({ kind: 'absent' }))).rejects.toMatchObject({ status: 404 });
});

test('a report is exported, closed by unlinking, and kept for the agency after a deletion', async () => {
  const { worker, report, addPhoto } = await onAssignment();
  const accident = await addPhoto(await report(ACCIDENT));
  const photo = { params: { storageKey: accident.photoKey } };
  expect(JSON.parse((await exportOf(worker))['data/incidents.json'])).toMatchObject([ACCIDENT]);

  await server.agency.call(agencyWorkerRoutes.unlink, { params: worker });
  expect((await worker.fetch(incidentRoutes.list)).status).toBe(403);
  expect((await worker.fetch(fileRoutes.download, photo)).status).toBe(404);

  await worker.call(privacyRoutes.deleteAccount);
  expect(await server.agency.call(agencyIncidentRoutes.read, { params: accident })).toEqual(
    accident,
  );
  expect((await server.agency.fetch(agencyFileRoutes.download, photo)).status).toBe(200);
});
