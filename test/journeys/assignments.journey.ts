import { agencyAssignmentRoutes } from '@shared/work/assignments/agencyRoutes';
import { putAssignment } from '../../dev/fixtures/workers';
import { expect, test } from '../support/workerJourney';

test('an assignment that was never opened opens at the gate, after a restart with no signal', async ({
  app,
  page,
  server,
  worker,
}) => {
  await app.open('account', worker);
  const { id } = await putAssignment(server, worker.workerRef, {
    equipment: ['Chaussures de sécurité'],
    documentsToBring: ['Carte BTP'],
  });
  await app.stored('Carte BTP');

  await app.cutOff();
  await page.goto(`/assignments/${id}`);
  for (const text of [
    '12 avenue de l’Industrie',
    'Chef de quai',
    'Chaussures de sécurité',
    'Carte BTP',
  ]) {
    await expect(app.text(text)).toBeVisible();
  }
  await page.evaluate(() => void (window.open = (url) => (sessionStorage.opened = url) && null));
  await app.button('Directions').click();
  expect(await page.evaluate(() => sessionStorage.opened)).toContain('45.668,4.902');
});

test('the home counts the checklist, and a cancelled assignment says so plainly', async ({
  app,
  server,
  worker,
}) => {
  const params = await putAssignment(server, worker.workerRef, {
    checklist: [{ label: 'Badge' }, { label: 'Trajet' }],
  });
  await app.open('work', worker);
  await app.button('Get ready · 0/2').click();
  await app.role('checkbox', 'Badge').click();
  await expect(app.text('Checklist · 1/2')).toBeVisible();
  await app.button('Back').click();
  await expect(app.button('Get ready · 1/2')).toBeVisible();

  await server.agency.call(agencyAssignmentRoutes.cancel, { params });
  await expect(app.text('No assignment planned')).toBeVisible();
  await app.button(/Assignment cancelled/).click();
  await expect(app.text('Do not go to the site.')).toBeVisible();
  await expect(app.button('Directions')).toBeHidden();
});
