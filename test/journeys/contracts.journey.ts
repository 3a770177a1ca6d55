import { agencyContractRoutes } from '@shared/work/contracts/agencyRoutes';
import { contractRoutes } from '@shared/work/contracts/routes';
import { proposalRoutes } from '@shared/work/proposals/routes';
import { otherThan, putContract, signContract } from '../../dev/fixtures/contracts';
import { putAssignment, putProposal } from '../../dev/fixtures/workers';
import { expect, test, type DrivenApp } from '../support/journey';
import { pdfFrame, phoneLock, switchAppsAndBack } from '../support/viewer';

async function enterCode(app: DrivenApp, code: string) {
  await app.field('6-digit code').fill(code);
  await app.button('Sign the contract').click();
}

test('acceptance 10: Contract signing', async ({ app, page, server }) => {
  const worker = await server.signUpWorker();
  const { ref } = await putContract(server, worker.workerRef);
  const lock = phoneLock(page);
  await app.open('contracts', worker);
  await app.button(/To sign/).click();
  await app.button('Read and sign').click();
  await expect(pdfFrame(page).getByText(`Document ${ref}`)).toBeVisible();
  await app.button('Sign').click();
  const code = await server.nextCode(worker.email);
  await page.evaluate(switchAppsAndBack);
  await enterCode(app, code);
  await expect(app.text(/^Signed$/)).toBeVisible();
  expect(lock.prompts).toBe(0);

  await app.button('Open the vault').click();
  await expect(app.button(/^Contract .* Cariste/)).toBeVisible();
  await app.button(/Signature certificate/).click();
  await expect(pdfFrame(page).getByText(worker.email)).toBeVisible();
  expect(lock.prompts).toBe(1);
});

test('acceptance 11: Wrong codes', async ({ app, server }) => {
  const worker = await server.signUpWorker();
  const { id } = await putContract(server, worker.workerRef);
  await app.open(`contracts/${id}/pdf`, worker);
  await app.button('Sign').click();
  const wrong = otherThan(await server.nextCode(worker.email));
  for (const answer of ['You have 2 tries left', 'You have 1 try left', 'This code is locked']) {
    await enterCode(app, wrong);
    await expect(app.text(answer)).toBeVisible();
  }
  await expect(app.button('Sign the contract')).toBeHidden();

  await app.button('Resend the code').click();
  await enterCode(app, await server.nextCode(worker.email));
  await expect(app.text(/^Signed$/)).toBeVisible();
});

test('a PDF that did not render is signed once it has gone to another app', async ({
  app,
  page,
  server,
}) => {
  const worker = await server.signUpWorker();
  const params = await putContract(server, worker.workerRef);
  const body = '%PDF-1.7\nnothing readable\n%%EOF\n';
  await page.route('**/v1/files/*', (route) => route.fulfill({ body }));
  await app.open(`contracts/${params.id}/pdf`, worker);
  await expect(app.text('This document cannot be shown')).toBeVisible();
  await expect(app.button('Sign')).toBeDisabled();
  expect(await worker.call(contractRoutes.read, { params })).toMatchObject({ openedAt: null });

  await Promise.all([page.waitForEvent('download'), app.button('Open in another app').click()]);
  await app.button('Sign').click();
  await enterCode(app, await server.nextCode(worker.email));
  await expect(app.text(/^Signed$/)).toBeVisible();
  expect((await worker.call(contractRoutes.read, { params })).openedInAnotherApp).toBe(true);
});

test('a web view that lacks what iOS 17.4 and Chromium 125 added still shows a contract', async ({
  app,
  page,
  server,
}) => {
  const worker = await server.signUpWorker();
  const { id, ref } = await putContract(server, worker.workerRef);
  await page.addInitScript(`
    delete Promise.withResolvers;
    delete AbortSignal.any;
    delete ArrayBuffer.prototype.transferToFixedLength;`);
  await app.open(`contracts/${id}/pdf`, worker);
  await expect(pdfFrame(page).getByText(`Document ${ref}`)).toBeVisible();
  await expect(app.button('Sign')).toBeEnabled();
  await expect(pdfFrame(page).locator('.page[style*="calc("]')).toHaveCount(1);
  await expect(pdfFrame(page).locator('[style*="round("]')).toHaveCount(0);
});

test('a lower rate than the accepted one shows before signing, and so does a withdrawal', async ({
  app,
  server,
}) => {
  const worker = await server.signUpWorker();
  const proposal = await putProposal(server, worker.workerRef);
  await worker.call(proposalRoutes.accept, { params: proposal, body: {} });
  const assignment = await putAssignment(server, worker.workerRef, {
    proposalRef: proposal.ref,
    hourlyRateCents: 1250,
  });
  const params = await putContract(server, worker.workerRef, { assignmentRef: assignment.ref });

  await app.open(`contracts/${params.id}`, worker);
  await expect(app.text('You accepted€13.00In this contract€12.50')).toBeVisible();
  await app.button('Read and sign').click();
  await app.button('Sign').click();
  await expect(app.role('dialog', 'Confirm your signature')).toContainText('Gross hourly rate');

  await server.agency.call(agencyContractRoutes.withdraw, { params });
  await expect(app.text('The agency has withdrawn this contract')).toBeVisible();
  await expect(app.field('6-digit code')).toBeHidden();
});

test('a signed contract keeps its terms, and says what the assignment has become', async ({
  app,
  server,
}) => {
  const worker = await server.signUpWorker();
  const { id, assignmentRef: ref } = await putContract(server, worker.workerRef);
  await signContract(server, worker, id);
  const premiums = [{ label: 'Panier', kind: 'expense', per: 'day', cents: 710 } as const];
  await putAssignment(server, worker.workerRef, {
    ref,
    hourlyRateCents: 1210,
    address: '38200 Vienne',
    premiums,
  });

  await app.open(`contracts/${id}`, worker);
  await expect(app.text(/Gross hourly rate€13.00Place.*Corbas/)).toBeVisible();
  await expect(app.text(/The assignment today.*€12.10.*Panier: €7.10 a day.*Vienne/)).toBeVisible();
});
