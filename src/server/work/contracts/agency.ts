import { z } from 'zod';
import { enforce } from '@shared/api/refusal';
import { checkUnsigned, contractInputSchema, type Contract } from '@shared/work/contracts/contract';
import { keptTermsSchema } from '@shared/work/contracts/terms';
import { vaultRefusals } from '@shared/work/vault/refusals';
import type { WorkerRecordKey } from '@shared/work/workers/record';
import { voidCode } from '../../identity/codes/codes';
import { attachAgencyFile } from '../../identity/files/attach';
import { mendFile } from '../../identity/files/contents';
import { isAudience } from '../../identity/live/signal';
import { notify } from '../../identity/notifications/notify';
import { profiles } from '../../identity/profiles/tables';
import type { Context } from '../../platform/context';
import { found, only, type PutOutcome } from '../../platform/db/rows';
import { namedAssignment } from '../assignments/find';
import { refuseAnothersPdf } from '../pdfs/addressee';
import type { AgencyPdf } from '../pdfs/agencyPdf';
import { hasKey, lockWorker, putWorkerRecord } from '../workers/records';
import { toSignNotice, withdrawalNotice } from './notices';
import { presentContracts } from './reads';
import { codeUse, updateContract } from './signingState';
import { contracts } from './tables';

const FIELD = 'pdfKey';

const sentSchema = contractInputSchema.omit({ pdfKey: true }).extend({ pdfSha256: z.string() });

export async function putContract(
  ctx: Context,
  key: WorkerRecordKey,
  { assignmentRef, title }: Pick<Contract, 'assignmentRef' | 'title'>,
  pdf: AgencyPdf,
): Promise<{ outcome: PutOutcome; contract: Contract }> {
  const { workerRef } = key;
  const pdfSha256 = pdf.sha256;
  const sent = { assignmentRef, title, pdfSha256 };
  const { row, outcome } = await putWorkerRecord(
    ctx,
    contracts,
    { ...key, sent, schema: sentSchema },
    async (previous) => {
      if (previous && previous.pdfSha256 !== pdfSha256) throw vaultRefusals.pdf_differs().at(FIELD);
      if (previous) enforce(checkUnsigned(previous));
      const assignment = await namedAssignment(ctx, workerRef, assignmentRef);
      if (!previous)
        await refuseAnothersPdf(ctx, pdf, { workerRef, field: FIELD, isPayslip: false });
      const storageKey = previous?.pdfKey ?? (await pdf.store());
      await attachAgencyFile(ctx, { storageKey, field: FIELD }, workerRef);
      const terms = previous?.terms ?? keptTermsSchema.parse(assignment);
      return { assignmentId: assignment.id, terms, title, pdfKey: storageKey, pdfSha256 };
    },
  );
  const contract = only(await presentContracts(ctx, [row]));
  if (outcome === 'created') await notify(ctx, { workerRef }, toSignNotice(contract));
  else if (await mendFile(ctx, row.pdfKey, pdf.read)) return { outcome: 'updated', contract };
  return { outcome, contract };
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
