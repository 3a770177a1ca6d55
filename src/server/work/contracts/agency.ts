import { z } from 'zod';
import { enforce } from '@shared/api/refusal';
import type { ParsedInput } from '@shared/api/route';
import type { agencyContractRoutes } from '@shared/work/contracts/agencyRoutes';
import { checkUnsigned, contractInputSchema, type Contract } from '@shared/work/contracts/contract';
import { keptTermsSchema } from '@shared/work/contracts/terms';
import { vaultRefusals } from '@shared/work/vault/refusals';
import type { WorkerRecordKey } from '@shared/work/workers/record';
import { voidCode } from '../../identity/codes/codes';
import { agencyPdfHash } from '../../identity/files/agencyPdf';
import { attachAgencyFile } from '../../identity/files/attach';
import { isAudience } from '../../identity/live/signal';
import { notify } from '../../identity/notifications/notify';
import { profiles } from '../../identity/profiles/tables';
import type { Context } from '../../platform/context';
import { found, only } from '../../platform/db/rows';
import { namedAssignment } from '../assignments/find';
import { hasKey, lockWorker, putWorkerRecord } from '../workers/records';
import { toSignNotice, withdrawalNotice } from './notices';
import { presentContracts } from './reads';
import { codeUse, updateContract } from './signingState';
import { contracts } from './tables';

const FIELD = 'pdfKey';

const sentSchema = contractInputSchema.omit({ pdfKey: true }).extend({ pdfSha256: z.string() });

export async function putContract(
  ctx: Context,
  { params, body: { assignmentRef, title, pdfKey } }: ParsedInput<typeof agencyContractRoutes.put>,
): Promise<Contract> {
  const { workerRef } = params;
  const pdfSha256 = await agencyPdfHash(ctx, pdfKey, FIELD);
  const sent = { assignmentRef, title, pdfSha256 };
  const { row, outcome } = await putWorkerRecord(
    ctx,
    contracts,
    { ...params, sent, schema: sentSchema },
    async (previous) => {
      if (previous && previous.pdfSha256 !== pdfSha256) throw vaultRefusals.pdf_differs().at(FIELD);
      if (previous) enforce(checkUnsigned(previous));
      const assignment = await namedAssignment(ctx, workerRef, assignmentRef);
      const storageKey = previous?.pdfKey ?? pdfKey;
      await attachAgencyFile(ctx, { storageKey, field: FIELD }, workerRef);
      const terms = previous?.terms ?? keptTermsSchema.parse(assignment);
      return { assignmentId: assignment.id, terms, title, pdfKey: storageKey, pdfSha256 };
    },
  );
  const contract = only(await presentContracts(ctx, [row]));
  if (outcome === 'created') await notify(ctx, { workerRef }, toSignNotice(contract));
  return contract;
}

export async function withdrawContract(ctx: Context, key: WorkerRecordKey): Promise<Contract> {
  const { db } = ctx;
  const { workerRef } = await lockWorker(ctx, key.workerRef);
  const contract = found(
    await presentContracts(ctx, await db.select().from(contracts).where(hasKey(contracts, key))),
  );
  if (contract.status === 'withdrawn') return contract;
  enforce(checkUnsigned(contract));

  const [profile] = await db.select().from(profiles).where(isAudience({ workerRef }));
  if (profile) await voidCode(ctx, codeUse(contract, profile));
  await notify(ctx, { workerRef }, withdrawalNotice(contract));
  return updateContract(ctx, contract, { status: 'withdrawn' });
}
