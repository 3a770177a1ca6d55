import { formatFor } from '@shared/format';
import { sumOf } from '@shared/lists';
import { shiftDay, type Day } from '@shared/time';
import {
  cells,
  defineImport,
  optional,
  required,
  RowError,
  type RowOf,
} from '../../platform/imports';
import { parseWeek } from '../../platform/imports/dates';
import { extrasIn, hoursCell, refuseRepeats, WEEK_COLUMNS, WEEK_MADE_FROM } from './columns';
import { PAY_CODE_COLUMNS, payCodeOf, shareOf, studyPayCodes, type Meanings } from './payCodes';
import { statementsFrom, statementWriting, type DayEntry } from './week';

const DAY_COLUMNS = {
  monday: { ...optional(hoursCell, 'lundi', 'lun', 'lu', 'mon'), or: [] },
  tuesday: { ...optional(hoursCell, 'mardi', 'mar', 'ma', 'tue'), or: [] },
  wednesday: { ...optional(hoursCell, 'mercredi', 'mer', 'me', 'wed'), or: [] },
  thursday: { ...optional(hoursCell, 'jeudi', 'jeu', 'je', 'thu'), or: [] },
  friday: { ...optional(hoursCell, 'vendredi', 'ven', 've', 'fri'), or: [] },
  saturday: optional(hoursCell, 'samedi', 'sam', 'sa', 'sat'),
  sunday: optional(hoursCell, 'dimanche', 'dim', 'di', 'sun'),
};
const WEEKDAYS = Object.keys(DAY_COLUMNS) as (keyof typeof DAY_COLUMNS)[];

const COLUMNS = {
  ...WEEK_COLUMNS,
  weekStart: required(cells.line, 'semaine', 'n° semaine', 'sem', 'semaine du', 'week'),
  year: optional(cells.integer, 'année'),
  ...DAY_COLUMNS,
  total: optional(cells.duration, 'total heures', 'total semaine'),
  ...PAY_CODE_COLUMNS,
};
type Row = RowOf<typeof COLUMNS>;

/** Each day in hundredths is rounded to the minute, and so is their total. */
const ROUNDING_MINUTES = 4;

function mondayIn({ weekStart, year }: Row): Day | null {
  return parseWeek(weekStart) ?? parseWeek(`${weekStart} ${year}`);
}

/** Blank days are left out, since they may be in another month's file. A row of blanks empties its week. */
function daysIn(row: Row): { date: Day; minutes: number }[] {
  const monday =
    mondayIn(row) ??
    cells.rejectDate(
      row.weekStart,
      cells.isNot({ fr: 'une semaine', en: 'a week' }, '2026-S52', '21/12/2026'),
    );
  const days = WEEKDAYS.map((name, index) => ({
    date: shiftDay(monday, index),
    minutes: row[name] ?? 0,
  }));
  const sum = sumOf(days, ({ minutes }) => minutes);
  if (row.total !== null && Math.abs(row.total - sum) > ROUNDING_MINUTES) {
    const [found, stated] = [sum, row.total].map(formatFor('fr').duration);
    throw new RowError({
      fr: `Les jours font ${found}, et le total dit ${stated}.`,
      en: `The days add up to ${found}, and the total says ${stated}.`,
    });
  }
  const stated = days.filter((_, index) => row[WEEKDAYS[index]!] !== null);
  return stated.length > 0 ? stated : days;
}

function entriesOf(row: Row, meanings: Meanings): (DayEntry & { payCode: string | null })[] {
  const { workerRef, ref, assignmentRef, hourlyRateCents: readRate } = row;
  const payCode = payCodeOf(row);
  return daysIn(row).map(({ date, minutes }, index) => {
    const share =
      minutes === 0 ? { extras: [] } : shareOf({ code: payCode, minutes, readRate }, meanings);
    const extras = index === 0 ? [...share.extras, ...extrasIn(row)] : share.extras;
    return { workerRef, ref, assignmentRef, date, payCode, ...share, extras };
  });
}

/** One row for each week, with a column for each day. */
export const grid = defineImport({
  columns: COLUMNS,
  madeFrom: { ...WEEK_MADE_FROM, minutes: WEEKDAYS },
  key: ['workerRef', (row) => row.ref ?? `${row.assignmentRef} ${mondayIn(row)}`],
  study: studyPayCodes,
  fromRows(rows, meanings) {
    const entries = rows.flatMap((row) => entriesOf(row, meanings));
    refuseRepeats(entries);
    return statementsFrom(entries);
  },
  ...statementWriting,
});
