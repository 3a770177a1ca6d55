import { and, eq, inArray, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { groupBy } from '@shared/lists';
import type { Context } from '../context';
import { only } from '../db/rows';
import { reject, text, type CellReader } from './cells';
import type { ImportContext } from './kind';

const WITH_EXPONENT = /^\d(?:[.,](\d+))?e\+(\d+)$/i;
/** PostgreSQL reads it too. */
const WHOLE_FIGURE = /^[0-9]+([ \u00a0\u202f.,][0-9]{3})*([.,]00?)?$/;

/** The agency's own name for a record, without the invisible marks that pasting leaves. */
export function reference(cell: string): string {
  if (cell.includes('\0'))
    reject(cell, { fr: 'contient un caractère illisible', en: 'holds an unreadable character' });
  const [, decimals = '', exponent] = WITH_EXPONENT.exec(cell) ?? [];
  if (!exponent) return text(cell).replace(/\p{Cf}/gu, '');
  // "2,02701E+11" stands for a million references, and one would replace another.
  return decimals.length >= Number(exponent)
    ? String(Number(cell.replace(',', '.')))
    : reject(cell, {
        fr: 'est une référence que le tableur a arrondie : mettez la colonne au format Texte',
        en: 'is a reference that the spreadsheet has rounded: format the column as text',
      });
}

/** "1 001" and "1001,00" are how a spreadsheet may show 1001. */
export function plainFigure(ref: string): string {
  return WHOLE_FIGURE.test(ref) ? ref.replace(/[.,]00?$|\D/g, '') : ref;
}

/** Among which records a reference is looked for, given the row's owner. */
type Scope = [column: PgColumn, value: (owner: string, ctx: ImportContext) => string];

/**
 * A spreadsheet turns 005001 into 5001, or into 5 001. A reference that is not held as it is written
 * stands for the one that is the same figure, if there is only one.
 */
export function referenceIn(column: PgColumn, [scope, valueOf]: Scope): CellReader<string> {
  const read: CellReader<string> = (cell) => reference(cell);
  read.findHeld = (ctx) => {
    const met = new Map<string, string>();
    let spellingsOf: ((given: string) => string[]) | undefined;

    return async (given, owner) => {
      if (!WHOLE_FIGURE.test(given)) return given;
      spellingsOf ??= await spellingsIn(ctx, column);
      const spellings = spellingsOf(given);
      if (spellings.every((one) => one === given)) return given;
      const key = `${given}/${owner}`;
      if (!met.has(key)) {
        const held = await ctx.db
          .select({ ref: column })
          .from(column.table)
          .where(and(eq(scope, valueOf(owner, ctx)), inArray(column, [given, ...spellings])));
        met.set(key, held.length === 1 ? String(held[0]!.ref) : given);
      }
      return met.get(key)!;
    };
  };
  return read;
}

/** Gives the ways in which a column may hold a figure, so that a clean file needs no query a row. */
async function spellingsIn(
  { db }: Context,
  column: PgColumn,
): Promise<(given: string) => string[]> {
  const { width, formatted } = only(
    await db
      .select({
        width: sql<number | null>`max(length(${column})) filter (where ${column} like '0%')`,
        formatted: sql<
          string[] | null
        >`array_agg(distinct ${column}) filter (where ${column} ~ '[^0-9]')`,
      })
      .from(column.table)
      .where(sql`${column} ~ ${WHOLE_FIGURE.source}`),
  );
  const byFigure = groupBy(formatted ?? [], plainFigure);

  return (given) => {
    const figure = plainFigure(given);
    const zerosLost = figure.startsWith('0') ? 0 : Math.max(0, (width ?? 0) - figure.length);
    const padded = Array.from({ length: zerosLost + 1 }, (_, zeros) => '0'.repeat(zeros) + figure);
    return [...padded, ...(byFigure.get(figure) ?? [])];
  };
}
