import { parseOrRefuse } from '@shared/api/refusals';
import { allowanceInputSchema } from '@shared/pay/allowances/allowance';
import { workerRecordParams } from '@shared/work/workers/record';
import { cells, defineImport, required } from '../../platform/imports';
import { RECORD_COLUMNS } from '../../work/workers/importColumns';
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
