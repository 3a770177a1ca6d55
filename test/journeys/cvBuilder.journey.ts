import { applicationRoutes } from '@shared/hiring/applications/routes';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { fileRoutes } from '@shared/identity/files/routes';
import { addCv } from '../../dev/fixtures/files';
import { publishOffer } from '../../dev/fixtures/offers';
import { putAssignment } from '../../dev/fixtures/workers';
import { expect, test } from '../support/journey';
import { pdfPages } from '../support/pdfText';

test('someone with no CV builds one from the Apply sheet, and comes back to find it chosen', async ({
  app,
  server,
}) => {
  const offer = await publishOffer(server);
  const worker = await server.signUpWorker();
  await putAssignment(server, worker.workerRef, {
    startAt: '2020-03-02T05:00:00Z',
    endAt: '2020-03-27',
  });
  await app.open(`offers/${offer.id}`, worker);
  await app.button('Apply').click();
  await app.button('No CV to hand? Write one here').click();

  await expect(app.field('Full name')).toHaveValue('Camille Durand');
  await app.button('Add a job').click();
  await app.button('Create my CV').click();
  await expect(app.text('This field is required.')).toBeVisible();
  await app.field('Job title').fill('Vendanges');
  await app.button(/^Cariste CACES 3 Plateforme Sud/).click();
  await app.field('What you did (optional)').first().fill('Chargement');
  await app.button('Create my CV').click();
  await expect(app.role('radio', /^CV Camille Durand\.pdf/)).toBeChecked();

  const [cv] = (await worker.call(cvRoutes.list)).items;
  const [text] = await pdfPages(await worker.fetch(fileRoutes.download, { params: cv! }));
  expect(text).toContain('Cariste CACES 3 Mar 2020 Plateforme Sud • Chargement Vendanges');
});

test('a draft survives a restart, is previewed, and its CV is then edited', async ({
  app,
  page,
  server,
}) => {
  const user = await server.signUp();
  await app.open('cv-builder', user);
  await app.field('Job you are looking for').fill('Préparatrice');
  await app.field('Skills and languages').fill('-25 °C');
  await app.stored('-25 °C');
  await page.goto('/cvs');
  await app.button('Finish the CV that you began').click();
  await app.button('Preview').click();
  await expect(app.text('• -25 °C')).toBeVisible();
  await app.button('Close').click();
  await app.button('Create my CV').click();
  await expect(app.button('No CV to hand? Write one here')).toBeVisible();

  await app.button(/^CV Camille Durand\.pdf/).click();
  await app.button('Edit').click();
  await expect(app.field('Skills and languages')).toHaveValue('-25 °C');
  await app.field('Job you are looking for').fill('Cariste');
  await app.button('Save').click();
  await expect(app.text('CV updated')).toBeVisible();
  expect((await user.call(cvRoutes.list)).items).toMatchObject([
    { content: { headline: 'Cariste', skills: '-25 °C' } },
  ]);
});

test('a CV written while applying is the one sent, even if another had been chosen', async ({
  app,
  server,
}) => {
  const offer = await publishOffer(server);
  const user = await server.signUp();
  await addCv(user, 'CV Camille Durand.pdf');
  await addCv(user, 'Ancien.pdf');
  await app.open(`offers/${offer.id}`, user);
  await app.button('Apply').click();
  await app.role('radio', /^Ancien/).click();
  await app.button(/^Manage/).click();
  await app.button('No CV to hand? Write one here').click();
  await app.field('Job you are looking for').fill('Cariste');
  await app.button('Create my CV').click();
  await expect(app.button(/^CV Camille Durand \(2\)/)).toBeVisible();
  await app.button('Back').click();

  await expect(app.role('radio', /^CV Camille Durand \(2\)/)).toBeChecked();
  await app.role('checkbox', /^I agree/).click();
  await app.button('Send my application').click();
  await expect
    .poll(async () => (await user.call(applicationRoutes.list)).items)
    .toMatchObject([{ cv: { fileName: 'CV Camille Durand (2).pdf' } }]);
});
