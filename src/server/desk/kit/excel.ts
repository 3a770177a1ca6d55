import type { Page } from '@shared/api/list';
import type { Translated } from '@shared/language';
import { Content } from '../../platform/http/endpoint';
import type { SafeHtml } from '../../platform/pages/page';
import { logAct } from './log';
import { linkButton } from './parts';
import { deskRefusals } from './refusals';
import { withQuery, type DeskContext } from './route';
import type { Column } from './table';

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
/** A workbook is written in memory, while other requests wait. */
const MAX_ROWS = 20_000;
const BATCH_SIZE = 1000;

export interface Slice {
  cursor: string | undefined;
  size: number;
}

/** The part of a list that its page shows. */
export function shownSlice({ query }: DeskContext, size = 50): Slice {
  return { cursor: query.cursor, size };
}

export function exportButton(ctx: DeskContext, address: string): SafeHtml {
  const label = { fr: 'Exporter vers Excel', en: 'Export to Excel' };
  return linkButton(ctx, withQuery(address, { ...ctx.query, cursor: undefined }), label);
}

/** A whole list as a workbook. Every text is a text cell, so none is ever taken for a formula. */
export async function exportList<Item>(
  ctx: DeskContext,
  title: Translated,
  columns: Column<Item>[],
  read: (ctx: DeskContext, slice: Slice) => Promise<Page<Item>>,
): Promise<Content> {
  const lines: (string | number | null)[][] = [];
  let cursor: string | undefined;
  do {
    if (lines.length >= MAX_ROWS) throw deskRefusals.export_too_long({ max: MAX_ROWS });
    const page = await read(ctx, { cursor, size: BATCH_SIZE });
    lines.push(
      ...page.items.map((item) => columns.map(([, valueOf]) => cellOf(ctx, valueOf(item)))),
    );
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  const { utils, write } = await import('@e965/xlsx');
  const sheet = utils.aoa_to_sheet([columns.map(([label]) => ctx.say(label)), ...lines], {
    dense: true,
  });
  sheet['!cols'] = columns.map(() => ({ wch: 24 }));
  const book = utils.book_new(sheet, 'Jalon');
  const bytes = write(book, { type: 'buffer', bookSST: true, compression: true }) as Buffer;
  await logAct(ctx, {
    fr: `A exporté la liste « ${title.fr} »`,
    en: `Exported the list “${title.en}”`,
  });
  return new Content(XLSX_TYPE, bytes, `${ctx.say(title)}.xlsx`);
}

function cellOf({ say }: DeskContext, value: ReturnType<Column<never>[1]>): string | number | null {
  if (value === null || typeof value === 'number') return value;
  return say(Array.isArray(value) ? value[0] : value);
}
