import type { Sheet, SourceRow } from '../sheets/rows';
import type { Headings } from './headers';
import type { ImportContext, ImportKind } from './kind';
import type { Interview } from './questions';
import { rowReader, type ReadRow } from './readRow';
import { isTotalRow } from './totalRows';

/** A row, read. */
export interface Line extends ReadRow {
  row: SourceRow;
  owner: string;
}

export interface Lines {
  /** Goes through the sheet again. `wanted` spares it the reading of other rows. */
  read(wanted?: (rowNumber: number) => boolean): AsyncIterable<Line>;
  /** The numbers of the rows that `read` has left out as totals. */
  totalRows: Set<number>;
}

export async function linesOf(
  ctx: ImportContext,
  {
    kind,
    sheet,
    headings,
    interview,
  }: { kind: ImportKind; sheet: Sheet; headings: Headings; interview: Interview },
): Promise<Lines> {
  const readRow = rowReader(kind.columns, headings, interview);
  const [ownerName = '', ownerColumn] =
    Object.entries(kind.columns).find(([, column]) => column.findOwners) ?? [];
  const ownerOf = await ownerColumn?.findOwners?.(ctx);
  const references = Object.entries(kind.columns).flatMap(([name, { read }]) =>
    read.findHeld ? { name, heldAs: read.findHeld(ctx) } : [],
  );
  const totalRows = new Set<number>();

  return {
    totalRows,
    async *read(wanted = () => true) {
      for await (const row of sheet.rows()) {
        if (!wanted(row.number)) continue;
        const { values, problem } = readRow(row);
        if (ownerOf && values[ownerName]) values[ownerName] = ownerOf(values);
        const owner = String(values[ownerName] ?? '');
        for (const { name, heldAs } of references) {
          if (values[name]) values[name] = await heldAs(String(values[name]), owner);
        }
        if (isTotalRow({ kind, headings }, row, { values, problem })) totalRows.add(row.number);
        else yield { row, values, problem, owner };
      }
    },
  };
}
