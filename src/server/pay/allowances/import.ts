import { allowanceInputSchema } from '@shared/pay/allowances/allowance';
import { cells, defineImport, required, type Importer } from '../../platform/imports';
import {
  ASSIGNMENT_HEADERS,
  RECORD_COLUMNS,
  recordFrom,
  TOTAL_LABELS,
} from '../../work/workers/importColumns';
import { putAllowance } from './allowances';

const allowanceRows = defineImport({
  columns: {
    ...RECORD_COLUMNS,
    assignmentRef: required(cells.text, ...ASSIGNMENT_HEADERS),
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
