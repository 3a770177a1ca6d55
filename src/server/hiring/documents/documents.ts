import { and, eq } from 'drizzle-orm';
import { enforce } from '@shared/api/refusal';
import type { ParsedInput } from '@shared/api/route';
import type { documentRoutes } from '@shared/hiring/documents/routes';
import { asOf, checkSlot, isSameSlot, prolongs } from '@shared/hiring/documents/rules';
import type { AccountContext } from '../../identity/access/callers';
import { tellBranch } from '../../identity/branchMail/tell';
import { recordEvent } from '../../identity/events/events';
import { attachUpload, removeUpload } from '../../identity/files/attach';
import { lockProfile } from '../../identity/profiles/lock';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/db/prepared';
import { changeRow, found, only } from '../../platform/db/rows';
import { announceBankDetails, noteBankDetails } from './bankDetails';
import { documents, type DocumentRow } from './tables';

const documentsOf = prepared(['id'], (db, { id }) =>
  db
    .select()
    .from(documents)
    .where(eq(documents.userId, id))
    .orderBy(documents.type, documents.label),
);

export async function listDocuments({ db, profile, now }: AccountContext): Promise<DocumentRow[]> {
  const rows = await documentsOf(db, profile);
  return rows.map((row) => asOf(row, now));
}

export async function addDocument(
  ctx: AccountContext,
  { body }: ParsedInput<typeof documentRoutes.create>,
): Promise<DocumentRow> {
  const { db, profile, now } = ctx;
  await lockProfile(ctx, profile.id);
  const file = await attachUpload(
    ctx,
    { storageKey: body.storageKey, field: 'storageKey', purpose: 'document' },
    { agencyMayRead: true },
  );
  const mine = await listDocuments(ctx);
  const made = mine.find(({ storageKey }) => storageKey === file.storageKey);
  if (made) return made;

  enforce(checkSlot(body, mine));
  const replaced = mine.find((other) => isSameSlot(other, body));
  if (replaced) await dropDocument(ctx, replaced, 'replaced');

  const fresh = {
    userId: profile.id,
    status: 'uploaded',
    changesBankDetails: body.type === 'bank' && (await noteBankDetails(ctx)),
    createdAt: now,
    updatedAt: now,
  } as const;
  const row = only(
    await db
      .insert(documents)
      .values({ ...file, ...body, ...fresh })
      .returning(),
  );
  await recordDocumentEvent(ctx, 'uploaded', row);
  if (row.type === 'bank') await announceBankDetails(ctx, row);
  return asOf(row, now);
}

export async function setExpiry(
  ctx: AccountContext,
  { params, body: { expiresOn } }: ParsedInput<typeof documentRoutes.update>,
): Promise<DocumentRow> {
  const before = await lockOwnDocument(ctx, params.id);
  if (before.expiresOn === expiresOn) return asOf(before, ctx.now);

  // A rejection is about the file, so no date lifts it. Its reason outlasts an expiry.
  const status = before.rejectReason === null ? 'uploaded' : 'rejected';
  const row = await changeRow(ctx, documents, before.id, {
    expiresOn,
    remindedAt: null,
    ...(prolongs(before.expiresOn, expiresOn) && { status }),
  });
  await recordDocumentEvent(ctx, 'updated', row);
  if (row.status === 'uploaded' && before.status !== 'uploaded')
    await tellBranch(ctx, 'document.uploaded', { profileId: row.userId });
  return asOf(row, ctx.now);
}

export async function removeDocument(
  ctx: AccountContext,
  { params }: ParsedInput<typeof documentRoutes.remove>,
): Promise<void> {
  await dropDocument(ctx, await lockOwnDocument(ctx, params.id), 'deleted');
}

export function recordDocumentEvent(
  ctx: Context,
  what: 'uploaded' | 'updated' | 'replaced' | 'deleted' | 'expired',
  { id, userId }: DocumentRow,
): Promise<void> {
  return recordEvent(ctx, `document.${what}`, { documentId: id, profileId: userId });
}

async function lockOwnDocument(ctx: AccountContext, id: string): Promise<DocumentRow> {
  await lockProfile(ctx, ctx.profile.id);
  const own = and(eq(documents.id, id), eq(documents.userId, ctx.profile.id));
  return found(await ctx.db.select().from(documents).where(own).for('update'));
}

async function dropDocument(
  ctx: AccountContext,
  row: DocumentRow,
  why: 'replaced' | 'deleted',
): Promise<void> {
  await ctx.db.delete(documents).where(eq(documents.id, row.id));
  await removeUpload(ctx, row.storageKey);
  await recordDocumentEvent(ctx, why, row);
}
