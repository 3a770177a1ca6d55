import { movementInputSchema } from '@shared/pay/savings/movement';
import { cells, defineImport, required, type Importer } from '../../platform/imports';
import { recordFrom, refIn, TOTAL_LABELS, WORKER_COLUMNS } from '../../work/workers/importColumns';
import { putMovement } from './movements';
import { movements } from './tables';

const movementRows = defineImport({
  columns: {
    ...WORKER_COLUMNS,
    ref: required(refIn(movements), 'référence', 'réf'),
    date: required(cells.day, 'jour'),
    minutes: required(cells.duration, 'heures', 'hours'),
    amountCents: required(cells.money, 'montant'),
    label: required(cells.line, 'libellé'),
  },
  key: ['workerRef', 'ref'],
  fromRow: (row) => recordFrom(movementInputSchema, row),
  write: (ctx, { key, sent }) => putMovement(ctx, key, sent),
  totals: {
    minutes: { label: TOTAL_LABELS.hours, of: ({ sent }) => sent.minutes },
    amountCents: { label: TOTAL_LABELS.amount, of: ({ sent }) => sent.amountCents },
  },
});

export const movementImport: Importer = {
  name: 'savings',
  title: { fr: 'Mouvements d’épargne (CET)', en: 'Time-savings movements' },
  job: 'payroll',
  kinds: [movementRows],
};
