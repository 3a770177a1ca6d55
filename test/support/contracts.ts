import { agencyContractRoutes, contractRoutes } from '@shared/contracts/routes';
import { agencyVaultRoutes } from '@shared/vault/routes';
import type { VaultItemInput } from '@shared/vault/vaultItem';
import { makePdf, uploadFile } from './files';
import type { TestUser } from './people';
import type { TestServer } from './server';
import { newRef, putAssignment } from './workers';

interface Sent {
  ref?: string;
  pdf?: Uint8Array;
}

/** By default, the PDF reads "Document <ref>". */
async function upload(server: TestServer, ref: string, pdf?: Uint8Array) {
  return (await uploadFile(server.agency, 'agency', pdf ?? (await makePdf(`Document ${ref}`))))
    .storageKey;
}

/** By default, for a new assignment. */
export async function putContract(
  server: TestServer,
  workerRef: string,
  {
    ref = newRef('C'),
    pdf,
    assignmentRef,
    title,
  }: Sent & { assignmentRef?: string; title?: string } = {},
) {
  return server.agency.call(agencyContractRoutes.put, {
    params: { workerRef, ref },
    body: {
      assignmentRef: assignmentRef ?? (await putAssignment(server, workerRef)).ref,
      pdfKey: await upload(server, ref, pdf),
      title,
    },
  });
}

/** By default, a payslip for January 2027. */
export async function putVaultItem(
  server: TestServer,
  workerRef: string,
  { ref = newRef('V'), pdf, ...item }: Sent & Partial<VaultItemInput> = {},
) {
  return server.agency.call(agencyVaultRoutes.put, {
    params: { workerRef, ref },
    body: {
      kind: 'payslip',
      period: '2027-01',
      ...item,
      fileKey: item.fileKey ?? (await upload(server, ref, pdf)),
    },
  });
}

/** Opens a contract, asks for a code and reads it in the mail. */
export async function signingCode(server: TestServer, worker: TestUser, id: string) {
  await worker.call(contractRoutes.open, { params: { id } });
  await worker.call(contractRoutes.requestCode, { params: { id } });
  return server.nextCode(worker.email);
}

export async function signContract(server: TestServer, worker: TestUser, id: string) {
  const code = await signingCode(server, worker, id);
  return worker.call(contractRoutes.sign, { params: { id }, body: { code } });
}

export const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
