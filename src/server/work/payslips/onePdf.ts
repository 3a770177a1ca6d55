import { stat } from 'node:fs/promises';
import {
  cells,
  FileError,
  RowError,
  type ImportContext,
  type Written,
} from '../../platform/imports';
import { attempt, type Entry } from '../../platform/imports/entry';
import type { Named } from '../pdfs/named';
import { checkBundleSize, openBundle, refuseTwoPeople, type Bundle } from './bundle';
import { depositPayslip, type Payslip } from './deposit';

type Part = Payslip & { bundle: Bundle; pages: number[] };

/** Each worker gets one file, of the pages that print their reference and nobody else's. */
export const onePdf = {
  async read(ctx: ImportContext): Promise<Entry<Part>[]> {
    const period = periodIn(ctx);
    checkBundleSize((await stat(ctx.file)).size);
    const bundle = await openBundle(ctx, ctx.file);
    const entries: Entry<Part>[] = [];
    const pagesOf = new Map<string, number[]>();
    for (const [index, named] of bundle.pages.entries()) {
      const page = index + 1;
      const owner = attempt(() => ownerOf(named, page));
      if (typeof owner === 'string') pagesOf.set(owner, [...(pagesOf.get(owner) ?? []), page]);
      else entries.push({ rows: [page], ...owner });
    }
    for (const [workerRef, pages] of pagesOf) {
      const record = { workerRef, period, ref: null, title: null, bundle, pages };
      entries.push({ rows: pages, owner: workerRef, characters: 0, record });
    }
    return entries;
  },

  async write(ctx: ImportContext, { bundle, pages, ...payslip }: Part): Promise<Written> {
    return depositPayslip(ctx, payslip, await bundle.extract(pages));
  },
};

function periodIn({ options: { period } }: ImportContext): string {
  if (typeof period === 'string') return cells.month(period);
  throw new FileError({
    fr: 'Indiquez le mois de ces bulletins (--period 2027-01).',
    en: 'Give the month of these payslips (--period 2027-01).',
  });
}

function ownerOf(named: Named, page: number): string {
  refuseTwoPeople(named, page);
  if (named.workers[0]) return named.workers[0];
  const printed = named.others[0]?.printed;
  throw new RowError(
    printed
      ? {
          fr: `Aucun intérimaire n’a le matricule ${printed} : elle ne va à personne.`,
          en: `No worker has the reference ${printed}, so nobody gets it.`,
        }
      : {
          fr: 'Elle ne porte aucun matricule et ne va donc à personne.',
          en: 'It names no worker, so nobody gets it.',
        },
  );
}
