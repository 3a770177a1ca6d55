import { parseOrRefuse } from '@shared/api/refusals';
import { movementInputSchema } from '@shared/pay/savings/movement';
import { workerRecordParams } from '@shared/work/workers/record';
import { cells, defineImport, required } from '../../platform/imports';
import { RECORD_COLUMNS } from '../../work/workers/importColumns';
import { putMovement } from './movements';

export const movementImport = defineImport({
  columns: {
    ...RECORD_COLUMNS,
    date: required(cells.day, 'jour'),
    minutes: required(cells.duration, 'heures', 'hours'),
    amountCents: required(cells.money, 'montant'),
    label: required(cells.line, 'libellé'),
  },
  key: ['workerRef', 'ref'],
  fromRow: (row) => ({
    key: parseOrRefuse(workerRecordParams, row),
    sent: parseOrRefuse(movementInputSchema, row),
  }),
  write: (ctx, { key, sent }) => putMovement(ctx, key, sent),
  totals: { minutes: ({ sent }) => sent.minutes, amountCents: ({ sent }) => sent.amountCents },
});
