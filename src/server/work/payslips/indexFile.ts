import { parseOrRefuse } from '@shared/api/refusals';
import {
  cells,
  defineImport,
  optional,
  required,
  RowError,
  type ImportContext,
  type Warning,
  type Written,
} from '../../platform/imports';
import { FILE_COLUMN, readWholePdf, rejectMissing } from '../pdfs/folder';
import { vaultItems } from '../vault/tables';
import { refIn, WORKER_COLUMNS } from '../workers/importColumns';
import { refuseTwoPeople, type Bundle } from './bundle';
import { depositPayslip, payslipSchema, type Payslip } from './deposit';
import { pagesCell, pagesOf } from './pageNumbers';
import { pageId, studyIndex, type Source } from './sources';

/** A table that says whose each PDF is, or each page of one. */
export const payslipIndex = defineImport({
  columns: {
    ...WORKER_COLUMNS,
    period: required(cells.month, 'période', 'mois', 'month'),
    file: FILE_COLUMN,
    pages: optional(
      pagesCell,
      'page',
      'n° page',
      'première page',
      'page début',
      'page de début',
      'first page',
    ),
    lastPage: optional(cells.integer, 'dernière page', 'page fin', 'page de fin'),
    ref: optional(refIn(vaultItems), 'référence'),
    title: optional(cells.text, 'titre', 'libellé'),
  },
  madeFrom: { fileKey: ['file'] },
  key: ['workerRef', 'file', 'pages'],
  study: ({ ctx, rows }) => studyIndex(ctx, rows),
  fromRow(row, { sources, claims }) {
    const source = sources.get(row.file) ?? rejectMissing(row.file);
    const pages = pagesOf(row);
    if (pages?.length === 0)
      cells.reject(String(row.lastPage), {
        fr: 'ne peut pas être la dernière page de ce bulletin',
        en: 'cannot be the last page of this payslip',
      });
    const name = JSON.stringify(row.file);
    if (!pages) claims.refuseShared(source.sha256, row.workerRef, { fr: name, en: name });
    for (const page of pages ?? []) {
      claims.refuseShared(pageId(source, page), row.workerRef, {
        fr: `La page ${page}`,
        en: `Page ${page}`,
      });
    }
    return { payslip: parseOrRefuse(payslipSchema, row), source, pages };
  },
  write: async (ctx, { payslip, source, pages }) =>
    pages
      ? depositPages(ctx, payslip, source, pages)
      : depositPayslip(ctx, payslip, await readWholePdf(source)),
});

async function depositPages(
  ctx: ImportContext,
  payslip: Payslip,
  source: Source,
  pages: number[],
): Promise<Written> {
  const bundle = await source.bundle!;
  for (const page of pages) {
    const named = bundle.pages[page - 1];
    if (!named)
      throw new RowError({
        fr: `Le PDF n’a pas de page ${page}.`,
        en: `The PDF has no page ${page}.`,
      });
    refuseTwoPeople(named, page);
  }
  const { outcome } = await depositPayslip(ctx, payslip, await bundle.extract(pages));
  const unlisted = [pages[0]! - 1, pages.at(-1)! + 1].filter(
    (page) => !source.listedPages.has(page),
  );
  return {
    outcome,
    warnings: unlisted.flatMap((page) => leftOut(bundle, page, payslip.workerRef)),
  };
}

/** A page that touches a payslip, is on no row and names nobody else may well be part of it. */
function leftOut({ pages }: Bundle, page: number, workerRef: string): Warning[] {
  const named = pages[page - 1];
  if (!named || named.others.length > 0 || named.workers.some((ref) => ref !== workerRef))
    return [];
  const text = {
    fr: `La page ${page} n’est sur aucune ligne. Fait-elle partie du bulletin de ${workerRef} ?`,
    en: `Page ${page} is on no row. Is it part of the payslip of ${workerRef}?`,
  };
  return [{ code: 'page_left_out', workerRef, text: () => text }];
}
