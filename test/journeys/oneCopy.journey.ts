import type { Page } from '@playwright/test';
import { driveApp } from '../../dev/driver';
import { putAssignment, putProposal } from '../../dev/fixtures/workers';
import { putVaultItem } from '../../dev/fixtures/contracts';
import { journeyClock } from '../support/clock';
import type { DrivenApp } from '../support/journey';
import { expect, test } from '../support/workerJourney';

const checklist = [{ label: 'Badge' }, { label: 'Trajet' }, { label: 'Gants' }];

/** A signal that lasts for one record, and not for the lists and the home. */
const starveLists = (page: Page) =>
  page.route(/\/v1\/(work|assignments|proposals)(\?|$)/, () => undefined);

async function restartOffline(app: DrivenApp, page: Page, path: string) {
  await app.cutOff();
  await page.goto('/metadata.json');
  await page.unrouteAll();
  await page.goto(path);
}

async function directionsFrom(app: DrivenApp, page: Page) {
  await page.evaluate('void (window.open = (url) => { window.opened = url; })');
  await app.button('Directions').click();
  return page.evaluate('window.opened');
}

test('an assignment opened from its mail, ticked and then moved, reads the same on every screen', async ({
  app,
  page,
  server,
  worker,
}) => {
  await app.open('work', worker);
  await app.stored('"assignment":null');
  await starveLists(page);
  const { id, ref } = await putAssignment(server, worker.workerRef, { checklist });
  await page.goto(`/assignments/${id}`);
  for (const label of ['Badge', 'Trajet']) {
    await app.role('checkbox', label).click();
    await app.stored(`"${label}","done":true`);
  }

  await restartOffline(app, page, '/work');
  await expect(app.button('Get ready · 2/3')).toBeVisible();
  for (const name of ['Schedule', /^Assignments/]) await app.button(name).click();
  await expect(app.button(/Corbas/)).toBeVisible();

  await app.reconnect();
  await page.goto('/work');
  await app.stored('"assignment":{');
  await starveLists(page);
  const site = { city: 'Vienne', lat: 45.525, lng: 4.874 };
  await putAssignment(server, worker.workerRef, { ref, checklist, ...site });
  await page.goto(`/assignments/${id}`);
  await app.stored('Vienne');

  await restartOffline(app, page, '/work');
  expect(await directionsFrom(app, page)).toContain('45.525,4.874');
  for (const name of ['Schedule', /^Assignments/]) await app.button(name).click();
  await expect(app.button(/Vienne/)).toBeVisible();
});

test('at 05:45 with no signal, the home leads to the assignment that starts at 06:00', async ({
  app,
  page,
  server,
  worker,
}) => {
  const { workerRef } = worker;
  await putAssignment(server, workerRef, { startAt: '2026-12-28T05:00:00Z', endAt: '2027-01-02' });
  await putAssignment(server, workerRef, { startAt: '2027-01-03T05:00:00Z', lat: 45.5, lng: 4.8 });
  await app.open('work', worker);
  await expect(app.text('Current assignment')).toBeVisible();
  await app.stored('2027-01-03T05:00');

  await app.cutOff();
  await page.goto('/metadata.json');
  const morning = await page.context().newPage();
  await journeyClock(morning, server.clock).set('2027-01-03T04:45:00Z');
  await morning.goto('/work');
  expect(await directionsFrom(driveApp(morning, server.url), morning)).toContain('45.5,4.8');
});

test('a proposal that was accepted is no longer a chore on the home', async ({
  app,
  page,
  server,
  worker,
}) => {
  await putProposal(server, worker.workerRef);
  await app.open('work', worker);
  await expect(app.button(/Proposal to answer/)).toBeVisible();
  await app.stored('"kind":"proposal"');
  await starveLists(page);
  await page.reload();
  await app.button(/Proposal to answer/).click();
  await app.button('Accept').click();
  await app.button('Accept the proposal').click();
  await app.stored('"status":"accepted"');

  await restartOffline(app, page, '/work');
  await expect(app.text('No assignment planned')).toBeVisible();
  await expect(app.button(/Proposal to answer/)).toBeHidden();
});

test('with no signal, the vault applies the filter that it shows', async ({
  app,
  page,
  server,
  worker,
}) => {
  await putVaultItem(server, worker.workerRef, { title: 'Paie de janvier' });
  await putVaultItem(server, worker.workerRef, {
    kind: 'certificate',
    period: '2026-11',
    title: 'Attestation',
  });
  page.on('dialog', (unlock) => unlock.accept());
  await app.open('vault', worker);
  await expect(app.button(/Paie de janvier/)).toBeVisible();

  await app.cutOff();
  await app.role('radio', 'Certificates').click();
  await expect(app.button(/Paie de janvier/)).toBeHidden();
  await expect(app.button(/Attestation/)).toBeVisible();
  await app.role('radio', '2027').click();
  await expect(app.button(/Attestation/)).toBeHidden();
});

test('a server that is down is not blamed on the signal', async ({ app, page, server, worker }) => {
  await app.open('work', worker);
  await app.stored('"assignment":null');
  await page.route(`${server.url}/**`, (route) => route.fulfill({ status: 502 }));
  await page.reload();
  await expect(app.text('Jalon is not answering. This is what you last saw.')).toBeVisible();
  await page.unrouteAll();
  await expect(app.text('Jalon is not answering')).toBeHidden();
});
