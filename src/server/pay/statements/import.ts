import { parseOrRefuse } from '@shared/api/refusals';
import { statementInputSchema } from '@shared/pay/statements/statement';
import { mondayOf, monthOf, monthRange, type Day } from '@shared/time';
import { minutesOf } from '@shared/work/wages/calculation';
import { workerRecordParams } from '@shared/work/workers/record';
import { cells, defineImport, optional, required, RowError } from '../../platform/imports';
import { RECORD_COLUMNS } from '../../work/workers/importColumns';
import { putStatement } from './versions';

/**
 * A file with no references gets one statement for each assignment and week. A week is cut at a
 * month's end, so that one month's file does not replace the days sent in the previous one's.
 */
function refOf(row: { ref: string | null; assignmentRef: string; date: Day }): string {
  const monday = mondayOf(row.date);
  const { from } = monthRange(monthOf(row.date));
  return row.ref ?? `${row.assignmentRef}-${monday > from ? monday : from}`;
}

/** One row for each worked day. */
export const statementImport = defineImport({
  columns: {
    workerRef: RECORD_COLUMNS.workerRef,
    ref: optional(cells.text, 'référence', 'relevé', 'statement'),
    assignmentRef: required(cells.text, 'mission', 'référence mission', 'assignment'),
    date: required(cells.day, 'jour', 'day'),
    minutes: required(cells.duration, 'heures', 'durée', 'heures travaillées', 'hours'),
    hourlyRateCents: optional(cells.money, 'taux horaire', 'taux', 'rate'),
  },
  key: ['workerRef', refOf],
  fromRows(rows) {
    const [first] = rows;
    const [hourlyRateCents, otherRate] = new Set(rows.flatMap((row) => row.hourlyRateCents ?? []));
    if (otherRate !== undefined || rows.some((row) => row.assignmentRef !== first.assignmentRef)) {
      throw new RowError(
        'A statement has one assignment and one rate. Give each its own reference.',
      );
    }
    return {
      key: parseOrRefuse(workerRecordParams, { workerRef: first.workerRef, ref: refOf(first) }),
      sent: parseOrRefuse(statementInputSchema, {
        assignmentRef: first.assignmentRef,
        weekStart: mondayOf(first.date),
        days: rows.toSorted((a, b) => a.date.localeCompare(b.date)),
        hourlyRateCents,
      }),
    };
  },
  write: (ctx, { key, sent }) => putStatement(ctx, key, sent),
  totals: { minutes: ({ sent }) => minutesOf(sent.days) },
});
