import { and, inArray, isNull, lt, lte, ne, type SQL } from 'drizzle-orm';
import { renewalHorizon } from '@shared/hiring/documents/rules';
import { agencyDay } from '@shared/time';
import { notify } from '../../identity/notifications/notify';
import { transact, type Context } from '../../platform/context';
import type { Job } from '../../platform/jobs/job';
import { recordDocumentEvent } from './documents';
import { documentNotice } from './notices';
import { documents, type DocumentRow } from './tables';

const BATCH_SIZE = 100;

/** Tells people, in the daytime. A read works the status out for itself, and does not wait for this. */
export const expiryJob: Job = {
  name: 'document-expiry',
  cron: '41 7-17 * * *',
  async run(ctx) {
    const { now } = ctx;
    const { expiresOn, remindedAt, status } = documents;
    await announce(ctx, 'expired', lt(expiresOn, agencyDay(now)), {
      status: 'expired',
      updatedAt: now,
    });
    const due = and(
      lte(expiresOn, renewalHorizon(now)),
      isNull(remindedAt),
      ne(status, 'rejected'),
    );
    await announce(ctx, 'expiring', due, { remindedAt: now });
  },
};

/** `mark` takes a document out of `where`, in the transaction that tells its owner. */
async function announce(
  ctx: Context,
  news: 'expired' | 'expiring',
  where: SQL | undefined,
  mark: Partial<DocumentRow>,
): Promise<void> {
  const told = await transact(ctx, async (tx) => {
    const batch = tx.db
      .select({ id: documents.id })
      .from(documents)
      .where(and(ne(documents.status, 'expired'), where))
      .limit(BATCH_SIZE)
      .for('update', { skipLocked: true });
    const rows = await tx.db
      .update(documents)
      .set(mark)
      .where(inArray(documents.id, batch))
      .returning();
    for (const row of rows) {
      await notify(tx, { profileId: row.userId }, documentNotice(news, row));
      if (news === 'expired') await recordDocumentEvent(tx, news, row);
    }
    return rows.length;
  });
  if (told > 0) await announce(ctx, news, where, mark);
}
