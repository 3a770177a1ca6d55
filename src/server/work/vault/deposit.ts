import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { vaultRefusals } from '@shared/work/vault/refusals';
import { vaultItemInputSchema, type VaultItemInput } from '@shared/work/vault/vaultItem';
import type { WorkerRecordKey } from '@shared/work/workers/record';
import { agencyPdfHash } from '../../identity/files/agencyPdf';
import { attachAgencyFile } from '../../identity/files/attach';
import { mendFile } from '../../identity/files/contents';
import { notify } from '../../identity/notifications/notify';
import type { Context } from '../../platform/context';
import { refuseAnothersPdf } from '../pdfs/addressee';
import type { AgencyPdf } from '../pdfs/agencyPdf';
import { putWorkerRecord, type Put } from '../workers/records';
import { depositNotice } from './notices';
import { vaultItems, type VaultItemRow } from './tables';

const FIELD = 'fileKey';

const sentSchema = vaultItemInputSchema.omit({ fileKey: true }).extend({ sha256: z.string() });

/** The agency's upsert. An item's kind, period and title can be corrected, and its bytes cannot. */
export async function putVaultItem(
  ctx: Context,
  key: WorkerRecordKey,
  { kind, period, title }: Omit<VaultItemInput, 'fileKey'>,
  pdf: AgencyPdf,
): Promise<Put<VaultItemRow>> {
  const { workerRef } = key;
  const sent = { kind, period, title, sha256: pdf.sha256 };
  const put = await putWorkerRecord(
    ctx,
    vaultItems,
    { ...key, sent, schema: sentSchema },
    async (previous) => {
      if (previous?.contractId || previous?.retraction) throw vaultRefusals.vault_item_final();
      if (previous && (await agencyPdfHash(ctx, previous.fileKey, FIELD)) !== pdf.sha256) {
        throw vaultRefusals.pdf_differs().at(FIELD);
      }
      if (previous?.kind !== kind) {
        await refuseAnothersPdf(ctx, pdf, {
          workerRef,
          field: FIELD,
          isPayslip: kind === 'payslip',
        });
      }
      const fileKey = previous?.fileKey ?? (await pdf.store());
      await attachAgencyFile(ctx, { storageKey: fileKey, field: FIELD }, workerRef);
      return { kind, period, title, fileKey };
    },
  );
  if (put.outcome === 'created') await notify(ctx, { workerRef }, depositNotice(put.row));
  else if (await mendFile(ctx, put.row.fileKey, pdf.read)) return { ...put, outcome: 'updated' };
  return put;
}

/** Adds a signed contract, or its certificate. Its reference is random, so none of the agency's can be in the way. */
export async function depositSigned(
  { db, now }: Context,
  item: VaultItemInput & { workerRef: string; contractId: string },
): Promise<void> {
  await db
    .insert(vaultItems)
    .values({ ...item, ref: randomUUID(), createdAt: now, updatedAt: now });
}
