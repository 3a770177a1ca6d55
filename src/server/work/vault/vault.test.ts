import { expect, test } from 'vitest';
import { agencyEventRoutes } from '@shared/identity/events/agencyRoutes';
import { fileRoutes } from '@shared/identity/files/routes';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import { privacyRoutes } from '@shared/privacy/routes';
import { contractRoutes } from '@shared/work/contracts/routes';
import { agencyVaultRoutes } from '@shared/work/vault/agencyRoutes';
import { vaultRoutes } from '@shared/work/vault/routes';
import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import { workerRoutes } from '@shared/work/workers/routes';
import { putContract, putVaultItem, signContract } from '../../../../dev/fixtures/contracts';
import { makePdf } from '../../../../dev/fixtures/files';
import type { TestUser } from '../../../../dev/fixtures/people';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();

const download = (user: TestUser, storageKey: string) =>
  user.fetch(fileRoutes.download, { params: { storageKey } });
const retract = (params: { workerRef: string; ref: string }) =>
  server.agency.call(agencyVaultRoutes.retract, { params, body: { reason: 'Mauvais matricule' } });

async function contents(user: TestUser) {
  const { items } = await user.call(vaultRoutes.list);
  return Promise.all(
    items.map(async (item) => ({
      ...item,
      pdf: await (await download(user, item.fileKey)).text(),
    })),
  );
}

test('the vault is listed by year, kind and month, and a month holds several payslips', async () => {
  const worker = await server.signUpWorker();
  for (const period of ['2026-12', '2027-01', '2027-01'])
    await putVaultItem(server, worker.workerRef, { period });
  await putVaultItem(server, worker.workerRef, { kind: 'certificate', period: '2026-03' });
  const periods = async (query: object) =>
    (await worker.call(vaultRoutes.list, { query })).items.map(({ period }) => period);

  expect(await periods({})).toEqual(['2027-01', '2027-01', '2026-12', '2026-03']);
  expect(await periods({ year: '2026', kind: 'payslip' })).toEqual(['2026-12']);
  expect(await periods({ period: '2027-01' })).toHaveLength(2);
  expect((await worker.call(vaultRoutes.list, { query: { year: '2026' } })).years).toEqual([
    '2027',
    '2026',
  ]);
});

test('an item sent again changes nothing and tells nobody, and another PDF is refused', async () => {
  const worker = await server.signUpWorker();
  const item = await putVaultItem(server, worker.workerRef, { ref: 'B1' });
  expect(await putVaultItem(server, worker.workerRef, { ref: 'B1' })).toEqual(item);
  expect(
    (await worker.call(notificationRoutes.list)).items.filter(({ topic }) => topic === 'pay'),
  ).toHaveLength(1);
  await expect(
    putVaultItem(server, worker.workerRef, { ref: 'B1', pdf: await makePdf('Autre') }),
  ).rejects.toMatchObject({ status: 409 });
});

test('a misdirected payslip is retracted for good, logged, and free for the right worker', async () => {
  const [wrong, right] = [await server.signUpWorker(), await server.signUpWorker()];
  const item = await putVaultItem(server, wrong.workerRef);
  const { ref, fileKey } = item;
  await expect(putVaultItem(server, right.workerRef, { fileKey })).rejects.toMatchObject({
    code: 'pdf_held_by_another',
  });

  const retracted = await retract(item);
  expect(retracted.retraction).toEqual({
    at: retracted.updatedAt,
    agencyKeyId: expect.any(String),
    reason: 'Mauvais matricule',
  });
  await putVaultItem(server, right.workerRef, { fileKey });
  expect(await retract(item)).toEqual(retracted);
  expect(await putVaultItem(server, wrong.workerRef, { ref, fileKey })).toEqual(retracted);

  expect(await contents(wrong)).toEqual([]);
  expect((await wrong.fetch(vaultRoutes.read, { params: item })).status).toBe(404);
  expect((await wrong.fetch(vaultRoutes.archive, { params: { year: '2027' } })).status).toBe(404);
  expect((await download(wrong, fileKey)).status).toBe(404);
  expect((await download(right, fileKey)).status).toBe(200);
});

test('what a signature put in the vault cannot be retracted, even through a second item', async () => {
  const worker = await server.signUpWorker();
  await signContract(server, worker, (await putContract(server, worker.workerRef)).id);
  const before = await contents(worker);
  const { items } = await server.agency.call(agencyVaultRoutes.listForWorker, { params: worker });
  expect(items).toHaveLength(2);
  for (const item of items) {
    await expect(retract(item)).rejects.toMatchObject({ code: 'vault_item_final' });
    await retract(await putVaultItem(server, worker.workerRef, { fileKey: item.fileKey }));
  }
  expect(await contents(worker)).toEqual(before);
});

test('a year’s ZIP holds that year’s files, each under a name of its own', async () => {
  const worker = await server.signUpWorker();
  const [first, second, older] = await Promise.all([
    makePdf('Un'),
    makePdf('Deux'),
    makePdf('Trois'),
  ]);
  for (const pdf of [first, second])
    await putVaultItem(server, worker.workerRef, { pdf, title: '1/2' });
  await putVaultItem(server, worker.workerRef, { pdf: older, period: '2026-12' });

  const zip = Buffer.from(
    await (await worker.fetch(vaultRoutes.archive, { params: { year: '2027' } })).arrayBuffer(),
  );
  for (const part of [first, second, '2027-01 Payslip 1 2.pdf', '2027-01 Payslip 1 2 (2).pdf'])
    expect(zip.includes(part)).toBe(true);
  expect(zip.includes(older)).toBe(false);
});

test('an objection to electronic payslips reaches the agency once, and can be lifted', async () => {
  const worker = await server.signUpWorker();
  const read = () => server.agency.call(agencyVaultRoutes.readObjection, { params: worker });
  expect(await read()).toMatchObject({ objects: false, updatedAt: null });
  for (const objects of [true, true, false]) {
    await worker.call(vaultRoutes.setObjection, { body: { objects } });
    expect(await read()).toMatchObject({ objects });
  }
  expect((await server.agency.call(agencyVaultRoutes.listObjections)).items).toEqual([
    await read(),
  ]);
  const types = (await server.agency.call(agencyEventRoutes.list)).items.map(({ type }) => type);
  expect(types.filter((type) => type.startsWith('payslip'))).toEqual([
    'payslip-objection.raised',
    'payslip-objection.lifted',
  ]);
});

test('delete a linked account, link a new one, and the vault is whole', async () => {
  const worker = await server.signUpWorker();
  await putVaultItem(server, worker.workerRef);
  await signContract(server, worker, (await putContract(server, worker.workerRef)).id);
  const unsigned = await putContract(server, worker.workerRef);
  await worker.call(contractRoutes.open, { params: unsigned });
  const before = await contents(worker);
  expect(before.map(({ pdf }) => pdf.slice(0, 4))).toEqual(['%PDF', '%PDF', '%PDF']);

  await worker.call(privacyRoutes.deleteAccount);
  await server.settle();
  const heir = await server.signUp();
  const body = await server.agency.call(agencyWorkerRoutes.createLinkCode, { params: worker });
  await heir.call(workerRoutes.link, { body });

  expect(await contents(heir)).toEqual(before);
  await expect(heir.call(contractRoutes.requestCode, { params: unsigned })).rejects.toMatchObject({
    code: 'contract_not_opened',
  });
});
