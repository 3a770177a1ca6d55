import type { Page } from '@shared/api/list';
import type { Content } from '../../platform/http/endpoint';
import type { Importer } from '../../platform/imports';
import { REPORT_LABELS, totalsOf } from '../../platform/imports/describe';
import type { ImportReport } from '../../platform/imports/report';
import type { Words } from '../../platform/pages/field';
import { exportButton, exportList, type Slice } from '../kit/excel';
import { factRow, hint, note, row, section, type Markup } from '../kit/parts';
import type { DeskContext } from '../kit/route';
import { table, type Column } from '../kit/table';
import { WORDS } from '../kit/words';
import { importPath, ownImport } from './steps';
import type { ImportRow } from './tables';

const MAX_SHOWN = 200;
const REMARKS = { fr: 'Lignes à revoir', en: 'Rows to look at' };

interface Remark {
  row: number;
  rejected: boolean;
  text: string;
}

function remarksIn(report: ImportReport | null): Remark[] {
  return [
    ...(report?.rejected ?? []).map((one) => ({ row: one.row, rejected: true, text: one.reason })),
    ...(report?.warnings ?? []).map((one) => ({
      row: one.row,
      rejected: false,
      text: one.message,
    })),
  ];
}

function remarkColumns(report: ImportReport | null): Column<Remark>[] {
  return [
    [report?.byPage ? 'Page' : { fr: 'Ligne', en: 'Row' }, (remark) => remark.row],
    [
      WORDS.status,
      ({ rejected }) =>
        rejected
          ? [{ fr: 'Rejetée', en: 'Rejected' }, 'bad']
          : [{ fr: 'À vérifier', en: 'To check' }, 'wait'],
    ],
    [WORDS.reason, ({ text }) => text],
  ];
}

export function reportFigures(ctx: DeskContext, importer: Importer, report: ImportReport): Markup {
  const { number } = ctx.format;
  const totals = totalsOf(importer, report, ctx.language).map(
    ({ label, figure }): [Words, Words] => [`Total ${label}`, figure],
  );
  const answers = (report.followed ?? []).map(
    ({ about, answer }) => `${ctx.say(about)} → ${ctx.say(answer)}`,
  );
  return [
    factRow(ctx, [
      [{ fr: 'Nouveaux', en: 'New' }, number(report.created)],
      [{ fr: 'Modifiés', en: 'Changed' }, number(report.updated)],
      [{ fr: 'Inchangés', en: 'Unchanged' }, number(report.unchanged)],
      [
        { fr: 'Retirés', en: 'Withdrawn' },
        report.withdrawn === undefined ? null : number(report.withdrawn),
      ],
      [{ fr: 'Rejetés', en: 'Rejected' }, number(report.rejected.length + (report.unlisted ?? 0))],
      ...totals,
    ]),
    factRow(ctx, [
      [REPORT_LABELS.ignoredColumns, report.ignoredColumns.join(', ')],
      [REPORT_LABELS.ignoredSheets, report.ignoredSheets?.join(', ')],
      [REPORT_LABELS.totalRows, report.totalRows && number(report.totalRows.length)],
      [REPORT_LABELS.answers, answers.join('\n')],
    ]),
    report.notWithdrawn ? note(report.notWithdrawn, 'wait') : null,
  ];
}

export function remarksSection(ctx: DeskContext, dropped: ImportRow): Markup {
  const remarks = remarksIn(dropped.report);
  if (remarks.length === 0) return null;
  const more = {
    fr: `Seules les ${MAX_SHOWN} premières sont affichées.`,
    en: `Only the first ${MAX_SHOWN} are shown.`,
  };
  return section(
    ctx,
    REMARKS,
    table(ctx, remarks.slice(0, MAX_SHOWN), { columns: remarkColumns(dropped.report) }),
    row(
      exportButton(ctx, `${importPath(dropped)}/remarks.xlsx`),
      remarks.length > MAX_SHOWN ? hint(ctx, more) : null,
    ),
  );
}

export async function exportRemarks(ctx: DeskContext): Promise<Content> {
  const { report } = (await ownImport(ctx)).dropped;
  const remarks = remarksIn(report);
  async function read(_: DeskContext, { cursor = '0', size }: Slice): Promise<Page<Remark>> {
    const end = Number(cursor) + size;
    return {
      items: remarks.slice(Number(cursor), end),
      nextCursor: end < remarks.length ? String(end) : null,
    };
  }
  return exportList(ctx, REMARKS, remarkColumns(report), read);
}
