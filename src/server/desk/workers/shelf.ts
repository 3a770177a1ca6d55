import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { commonRefusals } from '@shared/api/refusals';
import { actsAs, type StaffRole } from '@shared/identity/staff/role';
import type { Translated } from '@shared/language';
import { found } from '../../platform/db/rows';
import type { Content } from '../../platform/http/endpoint';
import { handOverFile } from '../kit/log';
import { linkButton, row, section, type Markup } from '../kit/parts';
import { deskRefusals } from '../kit/refusals';
import { here, path, type DeskContext, type Person } from '../kit/route';
import { table, type Column } from '../kit/table';

const LATEST = 12;
const MAX_SHOWN = 2000;

type ShelfTable = PgTable & { id: PgColumn };

/** One kind of record on a person's page. */
export interface Shelf<Table extends ShelfTable = ShelfTable, Row = Table['$inferSelect']> {
  name: string;
  title: Translated;
  /** The lowest role that sees it. */
  role: StaffRole;
  table: Table;
  /** Whether it is the worker's or the account's, and the column that says whose. */
  owner: [keyof Person, PgColumn];
  latestBy: PgColumn;
  only?: SQL;
  columns(ctx: DeskContext): Column<Row>[];
  /** A record's file, with the role that it takes if that is higher than the shelf's. */
  file?(record: Row): { key: string | null; name: Translated; role?: StaffRole };
  actions?(ctx: DeskContext, record: Row): Markup;
}

export function defineShelf<Table extends ShelfTable>(shelf: Shelf<Table>): Shelf {
  return shelf as unknown as Shelf;
}

/** Nothing if it is empty, or closed to this colleague. */
export async function shelfSection(
  ctx: DeskContext,
  shelf: Shelf,
  person: Person,
): Promise<Markup> {
  const {
    name,
    owner: [key, column],
  } = shelf;
  if (!actsAs(ctx.staff, shelf.role) || person[key] === null) return null;
  const size = ctx.query.all === name ? MAX_SHOWN : LATEST;
  const records = await ctx.db
    .select()
    .from(shelf.table)
    .where(and(eq(column, person[key]), shelf.only))
    .orderBy(desc(shelf.latestBy))
    .limit(size + 1);
  if (records.length === 0) return null;

  function actions(record: (typeof records)[number]): Markup {
    const file = shelf.file?.(record);
    const opens = file?.key && actsAs(ctx.staff, file.role ?? shelf.role);
    const href = path`/desk/files/${name}/${String(record.id)}`;
    return [
      opens ? linkButton(ctx, href, { fr: 'Ouvrir', en: 'Open' }) : null,
      shelf.actions?.(ctx, record),
    ];
  }
  return section(
    ctx,
    shelf.title,
    table(ctx, records.slice(0, size), {
      columns: shelf.columns(ctx),
      ...((shelf.file ?? shelf.actions) && { actions }),
    }),
    records.length > size
      ? row(linkButton(ctx, here(ctx, { all: name }), { fr: 'Tout voir', en: 'See all' }))
      : null,
  );
}

/** A file is only ever reached through its record, which says who may open it. */
export async function shelvedFile(ctx: DeskContext, shelves: Shelf[]): Promise<Content> {
  const shelf = found(shelves.filter(({ name }) => name === ctx.params.shelf));
  if (!actsAs(ctx.staff, shelf.role)) throw deskRefusals.role_too_low();
  const [key, column] = shelf.owner;
  const { record, owner } = found(
    await ctx.db
      .select({ record: shelf.table, owner: column })
      .from(shelf.table)
      .where(and(eq(shelf.table.id, ctx.params.id), shelf.only)),
  );
  const file = shelf.file?.(record);
  if (!file?.key) throw commonRefusals.not_found();
  if (!actsAs(ctx.staff, file.role ?? shelf.role)) throw deskRefusals.role_too_low();
  return handOverFile(ctx, file.key, file.name, { [key]: owner });
}
