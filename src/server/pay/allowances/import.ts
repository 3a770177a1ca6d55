import { allowanceInputSchema } from '@shared/pay/allowances/allowance';
import { cells, defineImport, required, type Importer } from '../../platform/imports';
import { assignments } from '../../work/assignments/tables';
import {
  ASSIGNMENT_HEADERS,
  recordFrom,
  refIn,
  TOTAL_LABELS,
  WORKER_COLUMNS,
} from '../../work/workers/importColumns';
import { putAllowance } from './allowances';
import { allowances } from './tables';

const allowanceRows = defineImport({
  columns: {
    ...WORKER_COLUMNS,
    ref: required(refIn(allowances), 'référence', 'réf'),
    assignmentRef: required(refIn(assignments), ...ASSIGNMENT_HEADERS),
    amountCents: required(cells.money, 'montant', 'ifm'),
  },
  key: ['workerRef', 'ref'],
  fromRow: (row) => recordFrom(allowanceInputSchema, row),
  write: (ctx, { key, sent }) => putAllowance(ctx, key, sent),
  totals: { amountCents: { label: TOTAL_LABELS.amount, of: ({ sent }) => sent.amountCents } },
});

export const allowanceImport: Importer = {
  name: 'allowances',
  title: { fr: 'Primes de fin de mission (IFM)', en: 'End-of-assignment allowances' },
  job: 'payroll',
  kinds: [allowanceRows],
};
