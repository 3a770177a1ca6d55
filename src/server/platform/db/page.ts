import { and, asc, desc, gte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgSelect } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { ChangesQuery } from '@shared/api/agencyRoutes';
import type { Page } from '@shared/api/list';
import { commonRefusals } from '@shared/api/refusals';

const PAGE_SIZE = 20;
const CHANGES_PAGE_SIZE = 50;

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<T>(cursor: string, schema: z.ZodType<T>): T {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw commonRefusals.invalid({ expected: 'cursor' }).at('cursor');
  }
}

type RowOf<Query extends PgSelect> = Awaited<Query>[number];

interface PageOptions<Row> {
  where?: SQL;
  /** The columns to sort by, under their names in the row. Together they are unique and not null. */
  by: { [Name in keyof Row]?: PgColumn | SQL };
  direction?: 'asc' | 'desc';
  cursor: string | undefined;
  size?: number;
}

/** One page of `db.select().from(…).$dynamic()`, by keyset, latest first unless told otherwise. */
export async function readPage<Query extends PgSelect>(
  query: Query,
  { where, by, direction = 'desc', cursor, size = PAGE_SIZE }: PageOptions<RowOf<Query>>,
): Promise<Page<RowOf<Query>>> {
  const columns = Object.values(by) as PgColumn[];
  const rows: RowOf<Query>[] = await query
    .where(and(where, cursor ? beyond(columns, direction, cursor) : undefined))
    .orderBy(...columns.map(direction === 'asc' ? asc : desc))
    .limit(size + 1);
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    nextCursor: last ? encodeCursor(Object.keys(by).map((name) => last[name])) : null,
  };
}

function beyond(columns: PgColumn[], direction: 'asc' | 'desc', cursor: string): SQL {
  const values = decodeCursor(cursor, z.array(z.string().or(z.number())).length(columns.length));
  return sql`${columns} ${sql.raw(direction === 'asc' ? '>' : '<')} ${values}`;
}

/** The agency's `updatedSince` list. The query must select the table's `updatedAt` and `id`. */
export function readChanges<Query extends PgSelect>(
  query: Query,
  table: { updatedAt: PgColumn; id: PgColumn; status?: PgColumn | SQL },
  { updatedSince, status, cursor }: ChangesQuery,
  where?: SQL,
): Promise<Page<RowOf<Query>>> {
  return readPage(query, {
    where: and(
      where,
      updatedSince ? gte(table.updatedAt, updatedSince) : undefined,
      status ? sql`${table.status} = ${status}` : undefined,
    ),
    by: { updatedAt: table.updatedAt, id: table.id } as PageOptions<RowOf<Query>>['by'],
    direction: 'asc',
    cursor,
    size: CHANGES_PAGE_SIZE,
  });
}

export function mapPage<Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(present), nextCursor: page.nextCursor };
}
