import type { PgColumn } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import { parseOrRefuse } from '@shared/api/refusals';
import { workerRecordParams, type WorkerRecordKey } from '@shared/work/workers/record';
import { cells, filledIn, optional, required } from '../../platform/imports';
import type { CellReader } from '../../platform/imports/cells';
import { reference, referenceIn } from '../../platform/imports/references';
import { workerFinder } from './droppedZeros';

/** The columns by which a file names a worker. The names only confirm a reference that lost its zeros. */
export const WORKER_COLUMNS = {
  workerRef: {
    ...required(
      reference,
      'matricule',
      'mat.',
      'n° matricule',
      'n° salarié',
      'code salarié',
      'intérimaire',
      'worker',
    ),
    findOwners: workerFinder,
  },
  firstName: optional(cells.line, 'prénom'),
  lastName: optional(
    cells.line,
    'nom',
    'nom de famille',
    'nom prénom',
    'prénom nom',
    'nom et prénom',
    'salarié',
    'name',
  ),
};

/** Reads the reference of one of the worker's records in that table. */
export function refIn(table: Record<'workerRef' | 'ref', PgColumn>): CellReader<string> {
  return referenceIn(table.ref, [table.workerRef, (workerRef) => workerRef]);
}

export const ASSIGNMENT_HEADERS = [
  'mission',
  'n° mission',
  'référence mission',
  'réf mission',
  'n° contrat',
  'assignment',
];

export const TOTAL_LABELS = {
  hours: { fr: 'des heures', en: 'hours' },
  amount: { fr: 'des montants', en: 'amount' },
};

/** Holds a row to the same rules as the API's `PUT`. */
export function recordFrom<Schema extends z.ZodType>(
  schema: Schema,
  row: Record<string, unknown>,
): { key: WorkerRecordKey; sent: z.output<Schema> } {
  return {
    key: parseOrRefuse(workerRecordParams, row),
    sent: parseOrRefuse(schema, filledIn(row)),
  };
}
