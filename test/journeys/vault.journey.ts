import { readFile } from 'node:fs/promises';
import { MIMES } from '@shared/platform/files/file';
import { putContract, putVaultItem, signContract } from '../../dev/fixtures/contracts';
import { makePdf } from '../../dev/fixtures/files';
import { expect, test } from '../support/journey';
import { pdfFrame, phoneLock, switchAppsAndBack } from '../support/viewer';

test('every link to a vault file asks for the unlock before anything is downloaded', async ({
  app,
  page,
  server,
}) => {
  const worker = await server.signUpWorker();
  const item = await putVaultItem(server, worker.workerRef);
  const { id, ref } = await putContract(server, worker.workerRef);
  await signContract(server, worker, id);
  const lock = Object.assign(phoneLock(page), { accepts: false });
  const received: string[] = [];
  page.on('response', (response) => received.push(response.headers()['content-type']));

  for (const path of [
    'vault',
    `vault/${item.id}`,
    'payslips/2027-01',
    `contracts/${id}/certificate`,
    'formalities/landlord',
    `contracts/${id}/pdf`,
  ]) {
    const prompt = page.waitForEvent('dialog');
    await app.open(path, worker);
    await prompt;
    await expect(app.text('Your vault is locked')).toBeVisible();
  }
  expect(received).not.toContain(MIMES.pdf);

  lock.accepts = true;
  await app.button('Unlock').click();
  await expect(pdfFrame(page).getByText(`Document ${ref}`)).toBeVisible();
  expect(received).toContain(MIMES.pdf);
  await page.evaluate(switchAppsAndBack);
  await expect(app.text('Your vault is locked')).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
  expect(lock.prompts).toBe(7);
});

test('a passcode screen that puts the app in the background, as Android’s does, still unlocks', async ({
  app,
  page,
  server,
}) => {
  await page.addInitScript(`window.confirm = () => ((${switchAppsAndBack})(), true);`);
  await app.open('vault', await server.signUpWorker());
  await expect(app.text('Your vault is empty')).toBeVisible();
});

test('a phone with no lock is sent to its settings', async ({ app, page, server }) => {
  phoneLock(page);
  await page.addInitScript(() => localStorage.setItem('dev.noLock', 'true'));
  await app.open('vault', await server.signUpWorker());
  await expect(app.text('Set a screen lock first')).toBeVisible();
  await app.button('Open settings').click();
  await app.button('Try again').click();
  await expect(app.text('Your vault is empty')).toBeVisible();
});

test('a worker filters the vault, saves a year, shares a payslip and asks for paper', async ({
  app,
  page,
  server,
}) => {
  const worker = await server.signUpWorker();
  const pdf = await makePdf('Net 1 640');
  await putVaultItem(server, worker.workerRef, { period: '2026-12', pdf });
  await putVaultItem(server, worker.workerRef, { period: '2026-11', kind: 'certificate' });
  await putVaultItem(server, worker.workerRef);
  async function downloadBy(button: string) {
    const [file] = await Promise.all([page.waitForEvent('download'), app.button(button).click()]);
    return {
      name: file.suggestedFilename(),
      holdsPayslip: (await readFile(await file.path())).includes(pdf),
    };
  }

  phoneLock(page);
  await app.open('vault', worker);
  await app.role('radio', '2026').click();
  await app.role('radio', 'Payslips').click();
  await expect(app.button(/^(Payslip|Certificate)/)).toHaveCount(1);
  expect(await downloadBy('Whole year (ZIP), 2026')).toEqual({
    name: 'Jalon 2026.zip',
    holdsPayslip: true,
  });

  await app.button(/^Payslip/).click();
  for (const button of ['Download', 'Share']) {
    expect(await downloadBy(button)).toEqual({ name: '2026-12 Payslip.pdf', holdsPayslip: true });
  }

  await app.button('Back').click();
  await app.button('On paper').click();
  await app.role('switch', 'I want my payslips on paper').click();
  await expect(app.text('Agency told on')).toBeVisible();
});

test('a long PDF is drawn a few pages at a time, and zooms by button and by pinch', async ({
  app,
  page,
  server,
}) => {
  const worker = await server.signUpWorker();
  await putVaultItem(server, worker.workerRef, { pdf: await makePdf('Long', 200) });
  phoneLock(page);
  await app.open('payslips/2027-01', worker);
  const pages = pdfFrame(page).locator('.page');
  const drawnWidth = () =>
    pages
      .first()
      .locator('canvas')
      .first()
      .evaluate((canvas: HTMLCanvasElement) => canvas.width);

  await expect(app.button('Zoom in')).toBeVisible();
  const fitted = await drawnWidth();
  await app.button('Zoom in').click();
  await expect.poll(drawnWidth).toBeGreaterThan(fitted * 1.4);
  await app.button('Zoom out').click();
  await expect.poll(drawnWidth).toBeLessThan(fitted * 1.1);

  const screen = await page.context().newCDPSession(page);
  const fingers = (spread: number) =>
    [-spread, spread].map((offset) => ({ x: 195 + offset, y: 300 }));
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(30) });
  for (const spread of [60, 90, 120, 150]) {
    await screen.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: fingers(spread),
    });
  }
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(drawnWidth).toBeGreaterThan(fitted * 1.4);

  await pages.last().scrollIntoViewIfNeeded();
  await expect(pages.last().getByText('Long')).toBeVisible();
  expect(await pages.locator('canvas').count()).toBeLessThan(15);
});
