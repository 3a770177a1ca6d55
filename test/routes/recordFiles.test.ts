import { expect, test } from 'vitest';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { documentRoutes } from '@shared/hiring/documents/routes';
import { fileRoutes } from '@shared/identity/files/routes';
import { agencyContractRoutes } from '@shared/work/contracts/agencyRoutes';
import { contractRoutes } from '@shared/work/contracts/routes';
import { leaveRoutes } from '@shared/work/leave/routes';
import { agencyVaultRoutes } from '@shared/work/vault/agencyRoutes';
import { vaultRoutes } from '@shared/work/vault/routes';
import { putVaultItem } from '../../dev/fixtures/contracts';
import { newOwner } from '../../dev/fixtures/owner';
import { callRightly } from '../../dev/fixtures/probes';
import { serverForSuite } from '../support/suite';

const server = await serverForSuite({ clock: () => new Date('2027-01-11T09:00:00Z') });
const furnished = await newOwner(server);
await furnished.furnish();

test.each([
  ['cvs', cvRoutes.file, (cv) => cv.storageKey],
  ['documents', documentRoutes.file, (document) => document.storageKey],
  ['applications', applicationRoutes.cvFile, ({ cv }) => cv.storageKey],
  ['leave-requests', leaveRoutes.attachmentFile, (leave) => leave.attachmentKey],
  ['contracts', contractRoutes.fileToSign, (contract) => contract.pdfKey],
  ['vault-items', vaultRoutes.file, (item) => item.fileKey],
  ['payslips', vaultRoutes.payslipFile, (item) => item.fileKey],
])('a record of %s gives its own file, with its key as the ETag', async (kind, route, keyOf) => {
  const params = await furnished.record(kind);
  const storageKey = keyOf(params);
  const byRecord = await furnished.fetch(route, { params });
  const byKey = await furnished.fetch(fileRoutes.download, { params: { storageKey } });
  expect(byRecord.headers.get('etag')).toBe(`"${storageKey}"`);
  expect(await byRecord.text()).toBe(await byKey.text());
});

test.each([
  ['a contract once signed', contractRoutes.fileToSign, contractRoutes.sign],
  ['a contract once withdrawn', contractRoutes.fileToSign, agencyContractRoutes.withdraw],
  ['a vault item once retracted', vaultRoutes.file, agencyVaultRoutes.retract],
])('%s is no longer given', async (_name, route, change) => {
  const owner = await newOwner(server);
  expect((await callRightly(route, owner)).status).toBe(200);
  await callRightly(change, owner);
  expect((await callRightly(route, owner)).status).toBe(404);
});

test('a month gives its only payslip, and counts neither a retracted one nor a certificate', async () => {
  const owner = await newOwner(server);
  const first = await owner.record('vault-items');
  const payslip = () => owner.fetch(vaultRoutes.payslipFile, { params: first });
  await putVaultItem(server, owner.workerRef, { kind: 'certificate' });
  const second = await putVaultItem(server, owner.workerRef);
  expect((await payslip()).status).toBe(404);

  await callRightly(agencyVaultRoutes.retract, owner);
  expect((await payslip()).headers.get('etag')).toContain(second.fileKey);
});
