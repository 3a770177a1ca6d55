import { expect, test } from 'vitest';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import { cvBuilderRoutes } from '@shared/hiring/cvBuilder/builder';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { documentRoutes } from '@shared/hiring/documents/routes';
import { fileRoutes } from '@shared/identity/files/routes';
import { uploadFile } from '../../../../dev/fixtures/files';
import { publishOffer } from '../../../../dev/fixtures/offers';
import type { TestUser } from '../../../../dev/fixtures/people';
import { putAssignment } from '../../../../dev/fixtures/workers';
import { pdfPages } from '../../../../test/support/pdfText';
import { race } from '../../../../test/support/race';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
const least = { name: 'Awa Diallo', email: 'awa@exemple.test', headline: 'Soudeuse' };
const textOf = async (user: TestUser, params: { storageKey: string }) =>
  (await pdfPages(await user.fetch(fileRoutes.download, { params }))).join(' ');

test('the draft holds the profile, valid certificates and work done, and becomes the default CV', async () => {
  server.clock.set('2027-03-10T09:00:00Z');
  const worker = await server.signUpWorker({ firstName: 'Łukasz', lastName: 'Nguyễn' });
  for (const assignment of [
    {},
    { startAt: '2027-02-01T05:00:00Z', endAt: '2027-06-30' },
    { title: 'Manutentionnaire', startAt: '2026-11-02T05:00:00Z', endAt: '2026-11-20' },
    { title: 'Chef de quai', startAt: '2027-07-01T05:00:00Z', endAt: '2027-07-30' },
  ]) {
    await putAssignment(server, worker.workerRef, assignment);
  }
  for (const document of [
    { type: 'certificate', label: 'CACES R489' },
    { type: 'certificate', label: 'SST', expiresOn: '2027-03-11' },
    { type: 'drivingLicence' },
    { type: 'medicalCheck' },
  ] as const) {
    const { storageKey } = await uploadFile(worker, 'document');
    await worker.call(documentRoutes.create, { body: { ...document, storageKey } });
  }

  server.clock.set('2027-03-15T09:00:00Z');
  const cv = await worker.call(cvBuilderRoutes.build, {
    body: await worker.call(cvBuilderRoutes.draft),
  });
  expect(cv).toMatchObject({ fileName: 'CV Łukasz Nguyễn.pdf', isDefault: true });
  expect(await pdfPages(await worker.fetch(fileRoutes.download, { params: cv }))).toEqual([
    [
      `Łukasz Nguyễn Cariste CACES 3 ${worker.email}`,
      'Experience Cariste CACES 3 Jan 2027 – Mar 2027 Plateforme Sud',
      'Manutentionnaire Nov 2026 Plateforme Sud',
      'Certificates and licences • CACES R489 • Driving licence',
    ].join(' '),
  ]);
});

test('a character that cannot be printed, or a line too many, is refused at its field', async () => {
  const user = await server.signUp();
  const body = { ...least, jobs: [{ title: 'Soudeuse', tasks: 'TIG 🔥' }] };
  await expect(user.call(cvBuilderRoutes.build, { body })).rejects.toMatchObject({
    field: 'jobs.0.tasks',
    message: expect.stringContaining('🔥'),
  });
  await expect(
    user.call(cvBuilderRoutes.build, { body: { ...least, skills: 'TIG\n'.repeat(31) } }),
  ).rejects.toMatchObject({ field: 'skills', code: 'cv_too_many_lines' });
  expect((await user.call(cvRoutes.list)).items).toEqual([]);
});

test('a number that no recruiter could call is refused', async () => {
  const user = await server.signUp();
  const body = { ...least, phone: '061234567' };
  await expect(user.call(cvBuilderRoutes.build, { body })).rejects.toMatchObject({
    field: 'phone',
  });
});

test('built CVs count toward the five', async () => {
  const user = await server.signUp();
  expect(await race(6, () => user.call(cvBuilderRoutes.build, { body: least }))).toEqual({
    ok: 5,
    cv_limit: 1,
  });
});

test('a typed bullet is dropped, and a minus sign is not', async () => {
  const user = await server.signUp();
  const body = { ...least, skills: '- 3 ans de TIG\n-MIG\n-25 °C en chambre froide' };
  expect(await textOf(user, await user.call(cvBuilderRoutes.build, { body }))).toContain(
    '• 3 ans de TIG • MIG • -25 °C en chambre froide',
  );
});

test('a second CV has a name of its own, and is the one that Apply preselects', async () => {
  const user = await server.signUp();
  await user.call(cvBuilderRoutes.build, { body: least });
  await user.call(cvBuilderRoutes.build, { body: least });
  const { items } = await user.call(cvRoutes.list);
  expect(Object.fromEntries(items.map((cv) => [cv.fileName, cv.isDefault]))).toEqual({
    'CV Awa Diallo.pdf': false,
    'CV Awa Diallo (2).pdf': true,
  });
});

test('an edited CV keeps its place and name, and an application keeps what it was sent', async () => {
  const user = await server.signUp();
  const params = await user.call(cvBuilderRoutes.build, { body: least });
  const rewrite = (headline: string) =>
    user.call(cvBuilderRoutes.rewrite, { params, body: { ...params.content!, headline } });
  await user.call(cvRoutes.update, { params, body: { fileName: 'Soudure' } });
  const application = await user.call(applicationRoutes.create, {
    body: { offerId: (await publishOffer(server)).id, cvId: params.id, consent: true },
  });

  const neverSent = await rewrite('Chaudronnière');
  const latest = await rewrite('Tuyauteuse');
  expect((await user.call(cvRoutes.list)).items).toMatchObject([
    { id: params.id, fileName: 'Soudure.pdf', content: { headline: 'Tuyauteuse' } },
  ]);
  expect(await textOf(user, latest)).toContain('Tuyauteuse');
  expect(await textOf(user, application.cv)).toContain('Soudeuse');
  expect((await user.fetch(fileRoutes.download, { params: neverSent })).status).toBe(404);
});
