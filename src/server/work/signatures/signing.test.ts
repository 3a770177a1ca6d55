import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { agencyEventRoutes } from '@shared/identity/events/agencyRoutes';
import { fileRoutes } from '@shared/identity/files/routes';
import { MINUTE_MS } from '@shared/time';
import { contractRoutes } from '@shared/work/contracts/routes';
import { vaultRoutes } from '@shared/work/vault/routes';
import {
  otherThan,
  putContract,
  signContract,
  signingCode,
} from '../../../../dev/fixtures/contracts';
import { makePdf } from '../../../../dev/fixtures/files';
import { pdfPages } from '../../../../test/support/pdfText';
import { race } from '../../../../test/support/race';
import { serverForSuite } from '../../../../test/support/suite';
import { sha256 } from '../../platform/secrets/hash';
import { contracts } from '../contracts/tables';
import { verifyContract } from './verify';

const server = await serverForSuite();

async function toSign(details = {}) {
  const worker = await server.signUpWorker(details);
  const pdf = await makePdf(worker.workerRef);
  const { id, ref } = await putContract(server, worker.workerRef, { pdf });
  const params = { id };
  const sign = (code: string) => worker.call(contractRoutes.sign, { params, body: { code } });
  const vault = async () => (await worker.call(vaultRoutes.list)).items;
  return { worker, pdf, id, ref, params, sign, vault };
}

test('the order is opened, code, signed', async () => {
  const { worker, params, sign } = await toSign();
  await expect(worker.call(contractRoutes.requestCode, { params })).rejects.toMatchObject({
    code: 'contract_not_opened',
  });
  await expect(sign('123456')).rejects.toMatchObject({ code: 'contract_not_opened' });
  await worker.call(contractRoutes.open, { params });
  await expect(sign('123456')).rejects.toMatchObject({ code: 'contract_code_not_sent' });
});

test('twenty simultaneous wrong codes use up exactly three tries', async () => {
  const { worker, id, sign } = await toSign();
  const code = await signingCode(server, worker, id);
  expect(await race(20, () => sign(otherThan(code)))).toEqual({ code_wrong: 2, code_locked: 18 });
  await expect(sign(code)).rejects.toMatchObject({ code: 'code_locked' });
  expect(await signContract(server, worker, id)).toMatchObject({ status: 'signed' });
});

test('simultaneous right codes sign once', async () => {
  const { worker, id, sign, vault } = await toSign();
  const code = await signingCode(server, worker, id);
  expect(await race(10, () => sign(code))).toEqual({ ok: 1, contract_signed: 9 });
  expect((await vault()).map(({ kind }) => kind).sort()).toEqual(['certificate', 'contract']);
  const events = (await server.agency.call(agencyEventRoutes.list)).items.filter(
    ({ data }) => data.contractId === id,
  );
  expect(events.map(({ type }) => type)).toEqual(['contract.opened', 'contract.signed']);
});

test('a code for another contract, for sign-in or over ten minutes old signs nothing', async () => {
  const { worker, id, sign } = await toSign();
  const own = await signingCode(server, worker, id);
  const forAnother = await signingCode(
    server,
    worker,
    (await putContract(server, worker.workerRef)).id,
  );
  await server.stranger.call(accountRoutes.requestCode, { body: { email: worker.email } });
  for (const code of [forAnother, await server.nextCode(worker.email)]) {
    await expect(sign(code)).rejects.toMatchObject({ code: 'code_wrong' });
  }
  server.clock.advance(10 * MINUTE_MS);
  await expect(sign(own)).rejects.toMatchObject({ code: 'code_expired' });
});

test('Łukasz Nguyễn opens on Monday, signs on Tuesday, and gets a certificate that says so', async () => {
  server.clock.set('2026-11-30T17:00:00Z');
  const { worker, id, params, pdf, vault } = await toSign({
    firstName: 'Łukasz',
    lastName: 'Nguyễn',
  });
  await worker.call(contractRoutes.open, { params });
  server.clock.set('2026-11-30T23:30:00Z');
  const signed = await signContract(server, worker, id);

  expect(signed.openedAt).toMatch(/^2026-11-30T17:0/);
  expect(signed.signedAt).toMatch(/^2026-11-30T23:3/);
  expect((await vault()).map(({ period }) => period)).toEqual(['2026-12', '2026-12']);
  expect(signed.signatureHash).toBe(
    sha256(
      [sha256(pdf), worker.workerRef, 'Łukasz Nguyễn', worker.email, signed.signedAt].join('\n'),
    ),
  );

  const download = (storageKey: string) =>
    worker.fetch(fileRoutes.download, { params: { storageKey } });
  expect(Buffer.from(await (await download(signed.pdfKey)).arrayBuffer())).toEqual(pdf);
  const [certificate] = await pdfPages(await download(signed.certificateKey!));
  expect(certificate).toMatch(/Opened Monday 30 November 2026, 18:0\d:\d\d \(Europe\/Paris\)/);
  expect(certificate).toMatch(/Signed with that code Tuesday 1 December 2026, 00:3/);
  for (const fact of [
    'Name Łukasz Nguyễn',
    worker.email,
    sha256(pdf),
    signed.signatureHash,
    `${signed.signedAt} (UTC)`,
  ]) {
    expect(certificate).toContain(fact);
  }
});

test.each([
  [[false], false],
  [[true], true],
  [[false, true], true],
])('opened in another app %j, the evidence says so: %s', async (openings, said) => {
  const { worker, id, params, pdf } = await toSign();
  for (const inAnotherApp of openings)
    await worker.call(contractRoutes.open, { params, body: { inAnotherApp } });
  const { openedInAnotherApp, certificateKey: storageKey } = await signContract(server, worker, id);

  const pages = await pdfPages(await worker.fetch(fileRoutes.download, { params: { storageKey } }));
  expect(openedInAnotherApp).toBe(said);
  expect(pages.join().includes('Opened in another app')).toBe(said);
  expect((await verifyContract(server.ctx(), pdf)).includes('in another app')).toBe(said);
});

test('if the certificate cannot be stored, nothing is signed and the code still works', async () => {
  const { worker, id, params, sign, vault } = await toSign();
  const code = await signingCode(server, worker, id);
  vi.spyOn(server.ctx().files, 'write').mockRejectedValueOnce(new Error('The disk is full.'));
  await expect(sign(code)).rejects.toMatchObject({ status: 500 });
  expect(await vault()).toEqual([]);
  expect(await worker.call(contractRoutes.read, { params })).toMatchObject({ status: 'toSign' });
  expect(await sign(code)).toMatchObject({ status: 'signed' });
});

test('another worker can neither read nor open a contract', async () => {
  const { params } = await toSign();
  const other = await server.signUpWorker();
  for (const route of [contractRoutes.read, contractRoutes.open, contractRoutes.requestCode]) {
    await expect(other.call(route, { params })).rejects.toMatchObject({ status: 404 });
  }
});

test('verifying accepts the signed bytes, and nothing unsigned, altered or redated', async () => {
  const { worker, id, ref, pdf } = await toSign();
  const verify = (bytes: Buffer) => verifyContract(server.ctx(), bytes);
  await expect(verify(pdf)).rejects.toThrow('never signed');
  await signContract(server, worker, id);
  expect(await verify(pdf)).toContain(`Verified: contract ${ref} of worker ${worker.workerRef}`);
  await expect(verify(Buffer.concat([pdf, Buffer.from('\n')]))).rejects.toThrow('altered');
  await server.db
    .update(contracts)
    .set({ signedAt: '2020-01-01T00:00:00.000Z' })
    .where(eq(contracts.id, id));
  await expect(verify(pdf)).rejects.toThrow('does not match its signature hash');
});
