import { and, eq, notExists } from 'drizzle-orm';
import type { ParsedInput } from '@shared/api/route';
import type { agencyVaultRoutes } from '@shared/work/vault/agencyRoutes';
import { vaultRefusals } from '@shared/work/vault/refusals';
import { files } from '../../identity/files/tables';
import { notify } from '../../identity/notifications/notify';
import type { Context } from '../../platform/context';
import { changeRow, found } from '../../platform/db/rows';
import { contracts } from '../contracts/tables';
import { hasKey, lockWorker } from '../workers/records';
import { isInVaultOf } from './items';
import { retractionNotice } from './notices';
import { vaultItems, type VaultItemRow } from './tables';

export async function retractVaultItem(
  ctx: Context & { agencyKeyId?: string },
  { params, body: { reason } }: ParsedInput<typeof agencyVaultRoutes.retract>,
): Promise<VaultItemRow> {
  const { db, now, agencyKeyId = null } = ctx;
  const { workerRef } = await lockWorker(ctx, params.workerRef);
  const item = found(await db.select().from(vaultItems).where(hasKey(vaultItems, params)));
  if (item.contractId) throw vaultRefusals.vault_item_final();
  if (item.retraction) return item;

  const retracted = await changeRow(ctx, vaultItems, item.id, {
    retraction: { at: now, agencyKeyId, reason },
  });
  await releaseFile(ctx, item);
  await notify(ctx, { workerRef }, retractionNotice(item));
  return retracted;
}

/** Closes the file to this worker and frees it for the right one, unless another of their records holds it. */
async function releaseFile({ db }: Context, { fileKey, workerRef }: VaultItemRow): Promise<void> {
  const inVault = and(isInVaultOf(workerRef), eq(vaultItems.fileKey, fileKey));
  await db
    .update(files)
    .set({ workerRef: null })
    .where(
      and(
        eq(files.storageKey, fileKey),
        notExists(db.select().from(vaultItems).where(inVault)),
        notExists(db.select().from(contracts).where(eq(contracts.pdfKey, fileKey))),
      ),
    );
}
