import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { ChangesQuery } from '@shared/api/agencyRoutes';
import type { Page } from '@shared/api/list';
import { enforce } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import type { ParsedInput, RouteOutput } from '@shared/api/route';
import type { agencyDocumentRoutes } from '@shared/hiring/documents/agencyRoutes';
import { asOf, checkDecision } from '@shared/hiring/documents/rules';
import { agencyDay } from '@shared/time';
import { notify } from '../../identity/notifications/notify';
import { profiles } from '../../identity/profiles/tables';
import type { Context } from '../../platform/context';
import { mapPage, readChanges } from '../../platform/db/page';
import { changeRow, found } from '../../platform/db/rows';
import { documentNotice } from './notices';
import { documents } from './tables';

type AgencyDocument = RouteOutput<typeof agencyDocumentRoutes.read>;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
function withOwners({ db }: Context) {
  const { email, firstName, lastName, workerRef } = profiles;
  return db
    .select({ ...getTableColumns(documents), owner: { email, firstName, lastName, workerRef } })
    .from(documents)
    .innerJoin(profiles, eq(profiles.id, documents.userId))
    .$dynamic();
}

export async function listChangedDocuments(
  ctx: Context,
  { query }: { query: ChangesQuery },
): Promise<Page<AgencyDocument>> {
  const { id, updatedAt, expiresOn } = documents;
  const status = sql`case when ${expiresOn} < ${agencyDay(ctx.now)} then 'expired' else ${documents.status} end`;
  const page = await readChanges(withOwners(ctx), { id, updatedAt, status }, query);
  return mapPage(page, (row) => asOf(row, ctx.now));
}

export async function readDocument(
  ctx: Context,
  { params }: ParsedInput<typeof agencyDocumentRoutes.read>,
): Promise<AgencyDocument> {
  return asOf(found(await withOwners(ctx).where(eq(documents.id, params.id))), ctx.now);
}

export async function decideDocument(
  ctx: Context,
  { params, body: { status, reason } }: ParsedInput<typeof agencyDocumentRoutes.decide>,
): Promise<AgencyDocument> {
  const locked = withOwners(ctx)
    .where(eq(documents.id, params.id))
    .for('update', { of: documents });
  const document = asOf(found(await locked), ctx.now);
  if (document.status === status) return document;

  enforce(checkDecision(document.status));
  if (status === 'rejected' && !reason) throw commonRefusals.required().at('reason');
  const rejectReason = status === 'rejected' ? reason : null;
  const row = await changeRow(ctx, documents, document.id, { status, rejectReason });
  await notify(ctx, { profileId: row.userId }, documentNotice(status, row));
  return { ...document, ...row };
}
