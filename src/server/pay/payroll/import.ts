import { parseOrRefuse } from '@shared/api/refusals';
import { salaryInputSchema } from '@shared/pay/salaries/salary';
import { workerRecordParams } from '@shared/work/workers/record';
import { cells, defineImport, optional, required } from '../../platform/imports';
import { RECORD_COLUMNS } from '../../work/workers/importColumns';
import { putSalary } from './summaries';

export const salaryImport = defineImport({
  columns: {
    ...RECORD_COLUMNS,
    period: optional(cells.month, 'mois', 'période', 'month'),
    periodFrom: required(cells.day, 'du', 'début', 'début de période', 'from'),
    periodTo: required(cells.day, 'au', 'fin', 'fin de période', 'to'),
    minutes: required(cells.duration, 'heures', 'heures payées', 'hours'),
    // Not "brut" alone, which on a payslip includes premiums and would hide missing hours.
    grossCents: required(cells.money, 'brut des heures', 'brut heures'),
    premiumsCents: optional(cells.money, 'primes'),
    ifmCents: optional(cells.money, 'indemnité de fin de mission'),
    iccpCents: optional(cells.money, 'congés payés', 'icp'),
    savingsCents: optional(cells.money, 'cet', 'épargne'),
    advancesCents: optional(cells.money, 'acomptes', 'acompte'),
    advanceIds: optional((cell) => cell.split(/[\s,;|]+/)),
    netCents: required(cells.money, 'net à payer', 'net payé'),
    paidOn: required(cells.day, 'date de paiement', 'payé le', 'payment date'),
  },
  key: ['workerRef', 'ref'],
  fromRow(row) {
    const filled = Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null));
    return {
      key: parseOrRefuse(workerRecordParams, row),
      sent: parseOrRefuse(salaryInputSchema, filled),
    };
  },
  write: (ctx, { key, sent }) => putSalary(ctx, key, sent),
  totals: {
    minutes: ({ sent }) => sent.minutes,
    grossCents: ({ sent }) => sent.grossCents,
    netCents: ({ sent }) => sent.netCents,
  },
});
