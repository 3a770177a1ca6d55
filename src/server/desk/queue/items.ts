import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { idField, instantField } from '@shared/api/fields';
import type { Page } from '@shared/api/list';
import { fullName } from '@shared/identity/accounts/profile';
import { actsAs } from '@shared/identity/staff/role';
import type { Instant } from '@shared/time';
import { profiles, type ProfileRow } from '../../identity/profiles/tables';
import { RANKS, type Card, type QueueKind } from '../../identity/queue/kind';
import { decodeCursor, encodeCursor } from '../../platform/db/page';
import { found } from '../../platform/db/rows';
import { workers, type WorkerRow } from '../../work/workers/tables';
import { inChosenBranch } from '../kit/branches';
import type { Slice } from '../kit/excel';
import { inIndexOrder } from '../kit/indexOrder';
import { deskRefusals } from '../kit/refusals';
import type { DeskContext } from '../kit/route';

/** Counting stops there, so that a long queue opens as fast as a short one. A branch's items take longer to pick out. */
export function maxCounted({ query }: DeskContext): number {
  return query.branch ? 20 : 99;
}

const positionSchema = z.tuple([z.int(), instantField, idField]);

export interface Item {
  kind: QueueKind;
  id: string;
  since: Instant;
  updatedAt: Instant;
  sender: Record<'workerRef' | 'profileId' | 'branch' | 'phone' | 'email', string | null> & {
    name: string;
  };
  card: Card;
}

export function kindsOpenTo({ domains, staff }: DeskContext): QueueKind[] {
  return domains.flatMap(({ queue = [] }) => queue).filter(({ role }) => actsAs(staff, role));
}

export function kindNamed({ domains, staff }: DeskContext, wanted: string | undefined): QueueKind {
  const kind = found(
    domains.flatMap(({ queue = [] }) => queue).filter(({ name }) => name === wanted),
  );
  if (!actsAs(staff, kind.role)) throw deskRefusals.role_too_low();
  return kind;
}

/** Joins each row to its sender's account and worker record. PostgreSQL drops a join that is not used. */
function withSenders<Query extends PgSelect>(query: Query, { sender }: QueueKind): Query {
  const isLinked = eq(profiles.workerRef, workers.workerRef);
  if ('workerRef' in sender)
    query.leftJoin(workers, eq(workers.workerRef, sender.workerRef)).leftJoin(profiles, isLinked);
  else query.leftJoin(profiles, eq(profiles.id, sender.profileId)).leftJoin(workers, isLinked);
  return query;
}

/** The oldest of a kind that wait in the chosen branch, as a subquery of their date and id. */
function oldestOf(ctx: DeskContext, kind: QueueKind, count: number, beyond?: SQL): SQL {
  const { table, since } = kind;
  const oldest = withSenders(ctx.db.select({ since, id: table.id }).from(table).$dynamic(), kind)
    .where(and(kind.waiting(ctx.now), inChosenBranch(ctx), beyond))
    .orderBy(since, table.id)
    .limit(count);
  return sql`${oldest} as oldest(since, id)`;
}

export async function countWaiting(ctx: DeskContext): Promise<Map<string, number>> {
  const counts = kindsOpenTo(ctx).map(
    (kind) =>
      sql`select ${kind.name}::text as name, count(*)::int from ${oldestOf(ctx, kind, maxCounted(ctx) + 1)}`,
  );
  const { rows } = await inIndexOrder(ctx.db, (db) =>
    db.execute<{ name: string; count: number }>(sql.join(counts, sql` union all `)),
  );
  return new Map(rows.map(({ name, count }) => [name, count]));
}

/** Urgent first, then oldest first. Each kind gives one page from its own index, and these are merged. */
export async function readQueue(ctx: DeskContext, { cursor, size }: Slice): Promise<Page<Item>> {
  const kinds = ctx.query.kind
    ? [kindNamed(ctx, ctx.query.kind)]
    : kindsOpenTo(ctx).filter(({ rank }) => rank !== 'followUp');
  const [lastRank = -1, ...last] = cursor ? decodeCursor(cursor, positionSchema) : [];
  const pages = kinds.map((kind) => {
    const rank = RANKS.indexOf(kind.rank);
    const beyond =
      rank === lastRank
        ? sql`(${kind.since}, ${kind.table.id}) > ${last}`
        : sql`${rank > lastRank}`;
    return sql`select ${kind.name}::text as name, ${rank}::int as rank, since, id from ${oldestOf(ctx, kind, size + 1, beyond)}`;
  });
  const { rows } = await inIndexOrder(ctx.db, (db) =>
    db.execute<{ name: string; rank: number; since: string; id: string }>(
      sql`${sql.join(pages, sql` union all `)} order by rank, since, id limit ${size + 1}`,
    ),
  );

  const shown = rows.slice(0, size);
  const items = new Map<string, Item>();
  for (const kind of kinds) {
    const ids = shown.flatMap(({ name, id }) => (name === kind.name ? id : []));
    for (const item of await readItems(ctx, kind, ids)) items.set(item.id, item);
  }
  const end = rows.length > size ? shown.at(-1) : undefined;
  return {
    items: shown.flatMap(({ id }) => items.get(id) ?? []),
    nextCursor: end ? encodeCursor([end.rank, new Date(end.since), end.id]) : null,
  };
}

/** Those of these that still wait. */
export async function readItems(ctx: DeskContext, kind: QueueKind, ids: string[]): Promise<Item[]> {
  if (ids.length === 0) return [];
  const { table, since } = kind;
  const columns = { row: getTableColumns(table), since, worker: workers, account: profiles };
  const rows = await withSenders(ctx.db.select(columns).from(table).$dynamic(), kind).where(
    and(inArray(table.id, ids), kind.waiting(ctx.now)),
  );

  const items: Item[] = [];
  for (const { row, worker, account, ...dated } of rows) {
    items.push({
      kind,
      id: String(row.id),
      since: String(dated.since),
      updatedAt: String(row.updatedAt),
      sender: senderOf(worker, account),
      card: await kind.describe(row, ctx.format, ctx),
    });
  }
  return items;
}

/** The agency's own record comes first, since users can write what they like in their profile. */
function senderOf(worker: WorkerRow | null, account: ProfileRow | null): Item['sender'] {
  const email = account?.email ?? worker?.email ?? null;
  return {
    name: fullName((worker ?? account)!).trim() || (email ?? ''),
    workerRef: worker?.workerRef ?? null,
    profileId: account?.id ?? null,
    branch: worker?.branchName ?? null,
    phone: worker?.phone ?? account?.phone ?? null,
    email,
  };
}
