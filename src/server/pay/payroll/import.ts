import { and, eq } from 'drizzle-orm';
import { sumOf } from '@shared/lists';
import { salaryInputSchema, type SalaryInput } from '@shared/pay/salaries/salary';
import { monthRange } from '@shared/time';
import type { WorkerRecordKey } from '@shared/work/workers/record';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/db/prepared';
import {
  defineImport,
  questionOf,
  RowError,
  type Importer,
  type RowOf,
  type Study,
} from '../../platform/imports';
import { recordFrom, TOTAL_LABELS } from '../../work/workers/importColumns';
import { salaries } from '../salaries/tables';
import { SALARY_COLUMNS } from './importColumns';
import { shortfallsOf } from './shortfalls';
import { putSalary } from './summaries';

type Row = RowOf<typeof SALARY_COLUMNS>;

interface SentSalary {
  key: WorkerRecordKey;
  sent: SalaryInput;
  hasRef: boolean;
}

function refOf(row: Row): string {
  return row.ref ?? `salary-${row.periodFrom ?? row.period}`;
}

const SAVINGS = questionOf(
  'savings-in-gross',
  {
    fr: 'La somme mise en épargne (CET) est-elle retirée du brut total ?',
    en: 'Is the sum moved to savings taken off the total gross?',
  },
  {
    deducted: {
      fr: 'Oui : il vaut les heures, les primes et les indemnités du fichier, moins l’épargne',
      en: 'Yes: it is the file’s hours, premiums and allowances, less the savings',
    },
    'not-deducted': {
      fr: 'Non : il vaut les heures, les primes et les indemnités du fichier',
      en: 'No: it is the file’s hours, premiums and allowances',
    },
  },
);

async function deductsSavings({ rows, interview, headerOf }: Study<Row>): Promise<boolean> {
  if (!headerOf('totalGrossCents') || !headerOf('savingsCents')) return false;
  for await (const { savingsCents, grossCents } of rows) {
    if (savingsCents && grossCents === null) return interview.ask(SAVINGS) === 'deducted';
  }
  return false;
}

/** A payslip's gross holds the premiums and both allowances, which would hide missing hours. */
function grossForHours(row: Row, savingsDeducted: boolean): number | null {
  if (row.grossCents !== null) return row.grossCents + (row.addedGrossCents ?? 0);
  if (row.totalGrossCents === null) return null;
  const others = sumOf([row.premiumsCents, row.ifmCents, row.iccpCents], (cents) => cents ?? 0);
  const total = row.totalGrossCents + (savingsDeducted ? (row.savingsCents ?? 0) : 0);
  if (others <= total) return total - others;
  throw new RowError({
    fr: 'Le brut total est inférieur aux primes et aux indemnités qu’il comprend.',
    en: 'The total gross is less than the premiums and allowances that it includes.',
  });
}

const refsForPeriod = prepared(['workerRef', 'periodFrom', 'periodTo'], (db, wanted) =>
  db
    .select({ ref: salaries.ref })
    .from(salaries)
    .where(
      and(
        eq(salaries.workerRef, wanted.workerRef),
        eq(salaries.periodFrom, wanted.periodFrom),
        eq(salaries.periodTo, wanted.periodTo),
      ),
    ),
);

/** A row with no reference corrects the worker's salary for those days, however that one was sent. */
async function keyOf({ db }: Context, { key, sent, hasRef }: SentSalary): Promise<WorkerRecordKey> {
  if (hasRef) return key;
  const { workerRef, ref } = key;
  const { periodFrom, periodTo } = sent;
  const held = await refsForPeriod(db, { workerRef, periodFrom, periodTo });
  if (held.length === 0 || held.some((salary) => salary.ref === ref)) return key;
  if (held.length === 1) return { workerRef, ref: held[0]!.ref };
  throw new RowError({
    fr: 'Cet intérimaire a plusieurs paies sur cette période. Donnez la référence de celle-ci.',
    en: 'This worker has several salaries for that period. Give this one its reference.',
  });
}

const salaryRows = defineImport({
  columns: SALARY_COLUMNS,
  madeFrom: { grossCents: ['totalGrossCents'], periodFrom: ['period'] },
  key: ['workerRef', refOf],
  study: deductsSavings,
  fromRow(row, savingsDeducted) {
    const month = row.period && !row.periodFrom && !row.periodTo ? monthRange(row.period) : null;
    const salary = recordFrom(salaryInputSchema, {
      ...row,
      ...(month && { periodFrom: month.from, periodTo: month.to }),
      ref: refOf(row),
      minutes: row.minutes + (row.addedMinutes ?? 0),
      grossCents: grossForHours(row, savingsDeducted),
      // A payslip shows a deduction with or without its sign.
      advancesCents: Math.abs(row.advancesCents ?? 0),
    });
    return { ...salary, hasRef: row.ref !== null };
  },
  write: async (ctx, salary) => putSalary(ctx, await keyOf(ctx, salary), salary.sent),
  review: async (ctx, salary) => shortfallsOf(ctx, await keyOf(ctx, salary)),
  totals: {
    minutes: { label: TOTAL_LABELS.hours, of: ({ sent }) => sent.minutes },
    grossCents: {
      label: { fr: 'du brut des heures', en: 'gross' },
      of: ({ sent }) => sent.grossCents,
    },
    netCents: { label: { fr: 'du net', en: 'net' }, of: ({ sent }) => sent.netCents },
  },
});

export const salaryImport: Importer = {
  name: 'salaries',
  title: { fr: 'Paies', en: 'Salary summaries' },
  job: 'payroll',
  kinds: [salaryRows],
};
