import { cvRoutes } from '@shared/hiring/cvs/routes';
import { fileRoutes } from '@shared/identity/files/routes';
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
