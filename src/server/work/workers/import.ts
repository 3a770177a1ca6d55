import { parseOrRefuse } from '@shared/api/refusals';
import { workerParams } from '@shared/work/workers/record';
import { workerInputSchema } from '@shared/work/workers/worker';
import { cells, defineImport, optional, required } from '../../platform/imports';
import { RECORD_COLUMNS } from './importColumns';
import { putWorker } from './workers';

const rowSchema = workerParams.extend(workerInputSchema.shape);

/** Puts back the leading zero that a spreadsheet drops. */
function phone(cell: string): string {
  return cell.replace(/^[1-9]\d{8}$/, '0$&');
}

export const workerImport = defineImport({
  columns: {
    workerRef: RECORD_COLUMNS.workerRef,
    firstName: required(cells.text, 'prénom'),
    lastName: required(cells.text, 'nom', 'nom de famille'),
    advanceCeilingCents: required(
      cells.money,
      'plafond d’acompte',
      'plafond acompte',
      'plafond',
      'ceiling',
    ),
    branchName: optional(cells.text, 'agence', 'branch'),
    branchPhone: optional(phone, 'téléphone agence', 'téléphone de l’agence', 'tél agence'),
    branchEmail: optional(cells.text, 'e-mail agence', 'e-mail de l’agence', 'courriel agence'),
  },
  key: ['workerRef'],
  // A file of new ceilings alone must not erase everyone's branch.
  fromRow: (row) =>
    parseOrRefuse(
      rowSchema,
      Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null)),
    ),
  write: async (ctx, { workerRef, ...worker }) => ({
    outcome: await putWorker(ctx, workerRef, worker),
  }),
  totals: { advanceCeilingCents: (worker) => worker.advanceCeilingCents ?? 0 },
});
