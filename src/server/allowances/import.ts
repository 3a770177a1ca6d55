import { allowanceInputSchema } from '@shared/allowances/allowance';
import { parseOrRefuse } from '@shared/api/refusals';
import { workerRecordParams } from '@shared/workers/record';
import { cells, defineImport, required } from '../imports';
import { RECORD_COLUMNS } from '../workers/importColumns';
import { putAllowance } from './allowances';

export const allowanceImport = defineImport({
  columns: {
    ...RECORD_COLUMNS,
    assignmentRef: required(cells.text, 'mission', 'assignment'),
    amountCents: required(cells.money, 'montant', 'ifm'),
  },
  key: ['workerRef', 'ref'],
  fromRow: (row) => ({
    key: parseOrRefuse(workerRecordParams, row),
    sent: parseOrRefuse(allowanceInputSchema, row),
  }),
  write: (ctx, { key, sent }) => putAllowance(ctx, key, sent),
  totals: { amountCents: ({ sent }) => sent.amountCents },
});
