import { eq } from 'drizzle-orm';
import { parseOrRefuse } from '@shared/api/refusals';
import { workerParams } from '@shared/work/workers/record';
import { workerInputSchema } from '@shared/work/workers/worker';
import {
  cells,
  defineImport,
  filledIn,
  optional,
  required,
  RowError,
  type ImportContext,
  type Importer,
} from '../../platform/imports';
import { WORKER_COLUMNS } from './importColumns';
import { workers } from './tables';
import { putWorker } from './workers';

const rowSchema = workerParams.extend(workerInputSchema.shape);

const workerRows = defineImport({
  columns: {
    workerRef: WORKER_COLUMNS.workerRef,
    firstName: required(cells.line, 'prénom'),
    lastName: required(cells.line, 'nom', 'nom de famille'),
    email: optional(cells.text, 'courriel', 'mail', 'adresse e-mail', 'adresse mail'),
    phone: optional(cells.phone, 'téléphone', 'tél'),
    mobile: optional(cells.phone, 'portable', 'téléphone portable', 'tél portable'),
    advanceCeilingCents: optional(
      cells.money,
      'plafond d’acompte',
      'plafond acompte',
      'plafond',
      'ceiling',
    ),
    branchName: optional(cells.line, 'agence', 'branch'),
    branchPhone: optional(cells.phone, 'téléphone agence', 'téléphone de l’agence', 'tél agence'),
    branchEmail: optional(cells.text, 'e-mail agence', 'e-mail de l’agence', 'courriel agence'),
  },
  madeFrom: { phone: ['phone', 'mobile'] },
  key: ['workerRef'],
  // A file of new ceilings alone must not erase everyone's branch.
  fromRow: (row) => parseOrRefuse(rowSchema, filledIn({ ...row, phone: row.mobile ?? row.phone })),
  async write(ctx, { workerRef, ...worker }) {
    if (ctx.options.keepAddresses && worker.email)
      await refuseNewAddress(ctx, workerRef, worker.email);
    return { outcome: await putWorker(ctx, workerRef, worker) };
  },
  totals: {
    advanceCeilingCents: {
      label: { fr: 'des plafonds d’acompte', en: 'advance ceiling' },
      of: (worker) => worker.advanceCeilingCents ?? 0,
    },
  },
});

/** At the desk, only an admin changes a worker's address, by a file as by a form. */
async function refuseNewAddress(
  { db }: ImportContext,
  workerRef: string,
  email: string,
): Promise<void> {
  const [held] = await db.select().from(workers).where(eq(workers.workerRef, workerRef));
  if (!held || held.email === email) return;
  throw new RowError({
    fr: 'Seul un administrateur peut changer l’adresse e-mail d’un intérimaire.',
    en: 'Only an admin can change a worker’s e-mail address.',
  });
}

export const workerImport: Importer = {
  name: 'workers',
  title: { fr: 'Intérimaires', en: 'Workers' },
  // A worker's address decides who may open their payslips.
  job: 'payroll',
  kinds: [workerRows],
};
