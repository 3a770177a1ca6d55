import { formatFor } from '@shared/format';
import type { Language } from '@shared/language';
import { groupBy, sumOf } from '@shared/lists';
import {
  statementInputSchema,
  type StatedDay,
  type StatementInput,
} from '@shared/pay/statements/statement';
import { mondayOf, monthOf, type Day } from '@shared/time';
import type { Extra } from '@shared/work/wages/premiums';
import type { WorkerRecordKey } from '@shared/work/workers/record';
import { RowError, type ImportContext, type Written } from '../../platform/imports';
import { namedAssignment } from '../../work/assignments/find';
import { recordFrom, TOTAL_LABELS } from '../../work/workers/importColumns';
import { hasKey } from '../../work/workers/records';
import { statements, type StatementRow } from '../statements/tables';
import { putStatement } from '../statements/versions';
import { labelledAs } from './contractLabels';

interface Heading {
  workerRef: string;
  ref: string | null;
  assignmentRef: string;
  date: Day;
}

/** What a row, or one cell of a grid, says of a day. With no `minutes`, it only brings sums. */
export type DayEntry = Heading & Partial<StatedDay> & { extras: Extra[] };

type SentStatement = { key: WorkerRecordKey; sent: StatementInput };

/**
 * A file with no references gets one statement for each assignment and week. A week is cut at a
 * month's end, so that one month's file does not replace the days sent in the previous one's.
 */
export function refOf(row: Omit<Heading, 'workerRef'>): string {
  if (row.ref) return row.ref;
  const [monday, firstOfMonth] = [mondayOf(row.date), `${monthOf(row.date)}-01`];
  return `${row.assignmentRef}-${monday > firstOfMonth ? monday : firstOfMonth}`;
}

/** Entries for the same day add up. */
export function statementsFrom(entries: DayEntry[]): SentStatement[] {
  const inOrder = entries.toSorted((a, b) => a.date.localeCompare(b.date));
  return Array.from(groupBy(inOrder, refOf), ([ref, week]) => {
    const [{ workerRef, assignmentRef, date }] = week;
    if (week.some((entry) => entry.assignmentRef !== assignmentRef)) {
      throw new RowError({
        fr: 'Un relevé ne porte que sur une mission. Donnez à chacune sa référence.',
        en: 'A statement has one assignment. Give each its own reference.',
      });
    }
    const timed = week.filter(({ minutes }) => minutes !== undefined);
    const hourlyRateCents = openingRate(timed);
    return recordFrom(statementInputSchema, {
      workerRef,
      ref,
      assignmentRef,
      hourlyRateCents,
      weekStart: mondayOf(date),
      days: daysFrom(timed, hourlyRateCents),
      extras: summedByLabel(week.flatMap(({ extras }) => extras)),
    });
  });
}

/** A rate first given later in the week is a raise: the days before it keep the assignment's. */
function openingRate(entries: DayEntry[]): number | null | undefined {
  const firstWorked = entries.find(({ minutes }) => minutes)?.date;
  const opening = entries.filter(({ date }) => !firstWorked || date <= firstWorked);
  return opening.find(({ rateCents }) => rateCents != null)?.rateCents;
}

function daysFrom(entries: DayEntry[], weekRate: number | null | undefined): StatedDay[] {
  let rate = weekRate;
  return Array.from(
    groupBy(entries, ({ date }) => date),
    ([date, ofDay]) => {
      const [given, another] = new Set(ofDay.flatMap(({ rateCents }) => rateCents ?? []));
      if (another !== undefined) {
        throw new RowError({
          fr: 'Une journée n’a qu’un taux horaire.',
          en: 'A day has one hourly rate.',
        });
      }
      // A raise lasts through the days that give no rate.
      rate = given ?? rate;
      return {
        date,
        minutes: sumOf(ofDay, (entry) => entry.minutes ?? 0),
        nightMinutes: sumOf(ofDay, (entry) => entry.nightMinutes ?? 0) || undefined,
        holidayMinutes: sumOf(ofDay, (entry) => entry.holidayMinutes ?? 0) || undefined,
        rateCents: rate === weekRate ? undefined : rate,
      };
    },
  );
}

function summedByLabel(extras: Extra[]): Extra[] {
  return [...groupBy(extras, ({ label }) => label).values()]
    .map((same) => ({ ...same[0], cents: sumOf(same, ({ cents }) => cents) }))
    .filter(({ cents }) => cents !== 0);
}

export const statementWriting = {
  async write(ctx: ImportContext, weeks: SentStatement[]): Promise<Written[]> {
    const written: Written[] = [];
    for (const { key, sent } of weeks) {
      // An empty week is only worth writing if it corrects one.
      const isEmpty = sent.days.length + sent.extras.length === 0;
      if (isEmpty && (await ctx.db.$count(statements, hasKey(statements, key))) === 0) continue;
      const extras = await extrasOf(ctx, { key, sent });
      const { outcome, previous } = await putStatement(ctx, key, { ...sent, extras });
      if (previous && !ctx.options.force) refuseDroppedDays(previous, sent);
      written.push({ outcome });
    }
    return written;
  },
  totals: {
    minutes: {
      label: TOTAL_LABELS.hours,
      of: (weeks: SentStatement[]) =>
        sumOf(
          weeks.flatMap(({ sent }) => sent.days),
          (day) => day.minutes + (day.holidayMinutes ?? 0),
        ),
    },
  },
};

async function extrasOf(ctx: ImportContext, { key, sent }: SentStatement): Promise<Extra[]> {
  if (sent.extras.length === 0) return [];
  const { premiums } = await namedAssignment(ctx, key.workerRef, sent.assignmentRef);
  return labelledAs(premiums, sent.extras);
}

/** A file replaces a whole week, and whoever sends one corrected day rarely means that. */
function refuseDroppedDays(held: StatementRow, sent: StatementInput): void {
  if (![held, ...held.earlierVersions].some(({ signedAt }) => signedAt)) return;
  const dropped = held.days.filter(
    (day) =>
      (day.minutes || day.holidayMinutes) && !sent.days.some(({ date }) => date === day.date),
  );
  if (dropped.length === 0) return;
  const days = (language: Language): string =>
    dropped.map(({ date }) => formatFor(language).date(date)).join(', ');
  throw new RowError({
    fr: `Ces jours disparaîtraient d’une semaine signée : ${days('fr')}. Envoyez toute la semaine, ou ajoutez --force si c’est voulu.`,
    en: `It would drop these days from a signed week: ${days('en')}. Send the whole week, or add --force if that is meant.`,
  });
}
