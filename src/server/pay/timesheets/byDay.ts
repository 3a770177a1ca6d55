import { formatFor } from '@shared/format';
import { daysBetween, mondayOf, type Day } from '@shared/time';
import {
  cells,
  defineImport,
  optional,
  questionOf,
  required,
  RowError,
  type RowOf,
  type Study,
} from '../../platform/imports';
import { isPublicHoliday } from '../../work/wages/holidays';
import { extrasIn, hoursCell, refuseRepeats, WEEK_COLUMNS, WEEK_MADE_FROM } from './columns';
import { refOf, statementsFrom, statementWriting, type DayEntry } from './week';

export const HOURS_HEADERS = [
  'heures',
  'durée',
  'heures travaillées',
  'nb heures',
  'nombre d’heures',
  'hours',
];

const COLUMNS = {
  ...WEEK_COLUMNS,
  date: required(cells.day, 'jour', 'day'),
  minutes: { ...optional(hoursCell, ...HOURS_HEADERS), or: ['addedMinutes'] },
  addedMinutes: {
    ...optional(hoursCell),
    offeredAs: {
      fr: 'Des heures travaillées, à ajouter aux autres',
      en: 'Hours worked, to add to the others',
    },
  },
  nightMinutes: {
    ...optional(hoursCell, 'heures de nuit', 'heures nuit', 'h nuit', 'night hours'),
    offeredAs: { fr: 'Des heures de nuit', en: 'Night hours' },
  },
  holidayMinutes: {
    ...optional(hoursCell, 'heures fériées', 'holiday hours'),
    offeredAs: { fr: 'Les heures d’un jour férié', en: 'The hours of a public holiday' },
  },
};
type Row = RowOf<typeof COLUMNS>;

const NIGHT_HOURS = questionOf(
  'night-hours',
  {
    fr: 'Les heures de nuit sont-elles comprises dans les heures, ou en plus ?',
    en: 'Are the night hours among the hours, or on top of them?',
  },
  {
    among: {
      fr: 'Comprises : 7 h dont 5 h de nuit font 7 h',
      en: 'Among them: 7 h with 5 h at night is 7 h',
    },
    'on-top': {
      fr: 'En plus : 7 h et 5 h de nuit font 12 h',
      en: 'On top: 7 h and 5 h at night is 12 h',
    },
  },
);

const HOLIDAY_HOURS = questionOf(
  'holiday-hours',
  {
    fr: 'Certains jours ont à la fois des heures et des heures fériées. Que sont ces heures fériées ?',
    en: 'Some days have both hours and holiday hours. What are those holiday hours?',
  },
  {
    worked: { fr: 'Comprises dans les heures, et travaillées', en: 'Among the hours, and worked' },
    'not-worked': {
      fr: 'Comprises dans les heures, payées sans être travaillées',
      en: 'Among the hours, paid and not worked',
    },
    'on-top': {
      fr: 'En plus des heures, payées sans être travaillées',
      en: 'On top of the hours, paid and not worked',
    },
  },
);

type Habits = Record<'night' | 'holiday', string | undefined>;

/** Night hours that always exceed the hours cannot be among them, so that file needs no question. */
async function habitsOf({ rows, interview, headerOf }: Study<Row>): Promise<Habits> {
  // Under the API's own names, the columns mean what they mean there.
  const asInApi = (name: keyof Row): boolean => headerOf(name) === name;
  const habits: Habits = {
    night: asInApi('nightMinutes') ? 'among' : undefined,
    holiday: asInApi('holidayMinutes') ? 'on-top' : undefined,
  };
  if (!headerOf('nightMinutes') && !headerOf('holidayMinutes')) return habits;
  for await (const row of rows) {
    const hours = hoursIn(row);
    if (row.nightMinutes && row.nightMinutes <= hours) habits.night ??= interview.ask(NIGHT_HOURS);
    if (row.holidayMinutes && hours > 0) habits.holiday ??= interview.ask(HOLIDAY_HOURS);
  }
  return { ...habits, night: habits.night ?? interview.recall(NIGHT_HOURS) };
}

function hoursIn({ minutes, addedMinutes }: Partial<Row>): number {
  return (minutes ?? 0) + (addedMinutes ?? 0);
}

function entryOf(row: Row, habits: Habits): DayEntry {
  const { workerRef, ref, assignmentRef, date, nightMinutes } = row;
  const entry = {
    workerRef,
    ref,
    assignmentRef,
    date,
    rateCents: row.hourlyRateCents,
    extras: extrasIn(row),
  };
  if (
    [row.minutes, row.addedMinutes, nightMinutes, row.holidayMinutes].every((cell) => cell === null)
  ) {
    if (isDayOff(date)) return entry;
    throw new RowError({
      fr: `Les heures du ${formatFor('fr').date(date)} sont vides. Mettez 0 s’il n’y en a pas.`,
      en: `The hours of ${formatFor('en').date(date)} are empty. Write 0 if there are none.`,
    });
  }
  const hours = hoursIn(row);
  const holiday = hours > 0 ? habits.holiday : 'on-top';
  const nightOnTop = habits.night === 'among' ? 0 : (nightMinutes ?? 0);
  const notWorked = holiday === 'not-worked' ? (row.holidayMinutes ?? 0) : 0;
  return {
    ...entry,
    minutes: hours + nightOnTop - notWorked,
    nightMinutes,
    holidayMinutes: holiday === 'worked' ? null : row.holidayMinutes,
  };
}

/** On any other day, a blank is more likely a figure that was forgotten. */
function isDayOff(date: Day): boolean {
  return daysBetween(mondayOf(date), date) >= 5 || isPublicHoliday(null, date);
}

/** One row for each day. */
export const byDay = defineImport({
  columns: COLUMNS,
  madeFrom: { ...WEEK_MADE_FROM, minutes: ['minutes', 'addedMinutes', 'nightMinutes'] },
  key: ['workerRef', refOf],
  study: habitsOf,
  fromRows(rows, habits) {
    refuseRepeats(rows);
    return statementsFrom(rows.map((row) => entryOf(row, habits)));
  },
  ...statementWriting,
});
