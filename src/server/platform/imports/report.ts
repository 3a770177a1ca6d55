import { Refusal } from '@shared/api/refusal';
import { formatFor } from '@shared/format';
import type { PutOutcome } from '../db/rows';
import { RowError } from './rows';

export interface Rejected {
  reason: string;
}

/** It counts records, and lists rejections by row. */
export interface ImportReport extends Record<PutOutcome, number> {
  rejected: ({ row: number } & Rejected)[];
  totals?: Record<string, number>;
  withdrawn?: number;
}

export function acceptedIn({ created, updated, unchanged }: ImportReport): number {
  return created + updated + unchanged;
}

/** What is the row's fault becomes its rejection. Anything else stops the import. */
export function rejectionFor(error: unknown): Rejected {
  if (error instanceof RowError) return { reason: error.message };
  if (!(error instanceof Refusal)) throw error;
  return { reason: error.field ? `${error.field}: ${error.message}` : error.message };
}

export function attempt<Result>(work: () => Result): Result | Rejected {
  try {
    return work();
  } catch (error) {
    return rejectionFor(error);
  }
}

export function describeReport(report: ImportReport): string {
  const { created, updated, unchanged, withdrawn, rejected, totals = {} } = report;
  const format = formatFor('en');
  const counts = Object.entries({
    created,
    updated,
    unchanged,
    withdrawn,
    rejected: rejected.length,
  });
  return [
    ...rejected.map(({ row, reason }) => `Row ${row}: ${reason}`),
    counts
      .flatMap(([what, count]) => (count === undefined ? [] : [`${format.number(count)} ${what}`]))
      .join(', '),
    ...Object.entries(totals).map(([name, total]) => {
      const label = name
        .replace(/Cents$/, '')
        .replace(/[A-Z]/g, ' $&')
        .toLowerCase()
        .replace('minutes', 'hours');
      return `Total ${label}: ${name.endsWith('Cents') ? format.exactMoney(total) : format.duration(total)}`;
    }),
  ].join('\n');
}
