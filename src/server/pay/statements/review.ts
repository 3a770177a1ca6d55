import { and, between, eq, gte, inArray, lte, or } from 'drizzle-orm';
import { engagementsOf, rulesWithin, type Engagement } from '@shared/pay/account/engagements';
import { holidayDoubtsOf } from '@shared/pay/account/holidayDoubts';
import type { DiaryEntry } from '@shared/pay/diary/entry';
import { premiumsLacking } from '@shared/pay/statements/lacks';
import { differencesWith } from '@shared/pay/statements/rules';
import type { Lack, ReviewedStatement } from '@shared/pay/statements/statement';
import {
  dayIn,
  daysBetween,
  isWithin,
  monthOf,
  shiftDay,
  type Day,
  type DayRange,
} from '@shared/time';
import { lastDayOf } from '@shared/work/assignments/schedule';
import { dailyTotals, earningsOf } from '@shared/work/wages/calculation';
import { rateOn } from '@shared/work/wages/rates';
import type { WorkerContext } from '../../identity/access/callers';
import { todayOf } from '../../identity/access/today';
import { only } from '../../platform/db/rows';
import { assignments, type AssignmentRow } from '../../work/assignments/tables';
import { notedForAgency } from '../diary/entries';
import { postingsOf } from './postings';
import { statements, type StatementRow } from './tables';

/** What else is known of a statement's week. */
interface Week {
  posts: (AssignmentRow & DayRange)[];
  engagements: Engagement[];
  others: StatementRow[];
  noted: DiaryEntry[];
  timeZone: string;
  today: Day;
}

/** Adds what each statement earns, and where the contract or the worker's diary disagrees with it. */
export async function reviewStatements(
  ctx: WorkerContext,
  rows: StatementRow[],
): Promise<ReviewedStatement[]> {
  const { db, workerRef, profile } = ctx;
  const mondays = rows.map((row) => row.weekStart).sort();
  const [from] = mondays;
  if (!from) return [];
  const to = shiftDay(mondays.at(-1) ?? from, 6);

  const named = inArray(
    assignments.id,
    rows.map((row) => row.assignmentId),
  );
  const concurrent = and(gte(assignments.endAt, from), lte(assignments.startAt, shiftDay(to, 2)));
  const held = await db
    .select()
    .from(assignments)
    .where(and(eq(assignments.workerRef, workerRef), or(named, concurrent)));
  const stated = await db
    .select()
    .from(statements)
    .where(and(eq(statements.workerRef, workerRef), between(statements.weekStart, from, to)));
  const noted = await notedForAgency(ctx, { from, to });

  const { timeZone } = profile;
  const posts = held.map((one) => ({
    ...one,
    from: dayIn(timeZone, one.startAt),
    to: lastDayOf(one),
  }));
  const all = [...rows, ...stated.filter(({ id }) => !rows.some((row) => row.id === id))];
  const engagements = engagementsOf(postingsOf(held, all));
  return rows.map((row) => {
    const week = { from: row.weekStart, to: shiftDay(row.weekStart, 6) };
    return review(row, {
      posts,
      engagements,
      others: all.filter((other) => other.weekStart === row.weekStart && other !== row),
      noted: noted.filter(({ date }) => isWithin(week, date)),
      timeZone,
      today: todayOf(ctx),
    });
  });
}

export async function reviewStatement(
  ctx: WorkerContext,
  row: StatementRow,
): Promise<ReviewedStatement> {
  return only(await reviewStatements(ctx, [row]));
}

function review(row: StatementRow, around: Week): ReviewedStatement {
  const { posts, engagements, others, noted } = around;
  const { ref, title, client, shifts, rates, hourlyRateCents } = only(
    posts.filter(({ id }) => id === row.assignmentId),
  );
  const engagement = only(
    engagements.filter(({ postings }) => postings.some((one) => one.ref === ref)),
  );
  const { terms, weeks } = only(engagement.postings.filter((one) => one.ref === ref));
  const wholeWeek = weeks.filter(({ weekStart }) => weekStart === row.weekStart);
  const own = only(wholeWeek.filter(({ days }) => days === row.days));
  const lines = engagement.lines.filter(({ week }) => week === own);

  const unnoted = shifts.filter(({ date }) => !noted.some((shift) => shift.date === date));
  // A statement sent in the middle of its week, at a month's end, says nothing of the days after.
  const inItsMonth = (date: Day): boolean =>
    row.days.some((day) => monthOf(day.date) >= monthOf(date));
  const hadCome = (date: Day): boolean =>
    date <= dayIn(around.timeZone, row.createdAt) || row.days.some((day) => day.date >= date);
  const holidays = holidayDoubtsOf(engagement)
    .filter(
      ({ code, date }) =>
        code === 'holiday_unpaid' &&
        (hadCome(date) || inItsMonth(date)) &&
        answersFor(row, around, date),
    )
    .map(({ date, cents }): Lack => ({ kind: 'holiday', label: null, date, cents }));
  return {
    ...row,
    title,
    client,
    assignmentRateCents: rateOn(rates, lines[0]?.date ?? row.weekStart) ?? hourlyRateCents,
    maxima: terms.rules,
    earnings: earningsOf(lines, rulesWithin(engagement, terms.rules)),
    differences: differencesWith(dailyTotals(noted), row, {
      statedElsewhere: others.flatMap((other) => other.days),
      answersFor: (date) =>
        (hadCome(date) || (inItsMonth(date) && date <= around.today)) &&
        answersFor(row, around, date),
    }),
    lacks: [...holidays, ...premiumsLacking(own, wholeWeek, [...noted, ...unnoted])],
  };
}

/** Whether a day that the statement leaves empty belongs on it, as far as anyone can tell. */
function answersFor(row: StatementRow, { posts, others }: Week, date: Day): boolean {
  if (!isWithin({ from: row.weekStart, to: shiftDay(row.weekStart, 6) }, date)) return false;
  const hasStatement = ({ id }: AssignmentRow): boolean =>
    [row, ...others].some(({ assignmentId }) => assignmentId === id);
  if (posts.some((post) => isWithin(post, date) && !hasStatement(post))) return false;
  const parts = [row, ...others].filter(({ assignmentId }) => assignmentId === row.assignmentId);
  if (nearestTo(date, parts) !== row) return false;
  // Work goes on past a planned end, so a day outside every assignment goes to the nearest.
  const distance = ({ from, to }: DayRange): number =>
    Math.max(0, daysBetween(date, from), daysBetween(to, date));
  const least = Math.min(...posts.filter(hasStatement).map(distance));
  return posts.some((post) => post.id === row.assignmentId && distance(post) === least);
}

/** Of the statements that a week was cut into, the one with the nearest day, in that month first. */
function nearestTo(date: Day, parts: StatementRow[]): StatementRow | undefined {
  const distance = ({ days }: StatementRow): number =>
    Math.min(
      ...days.map(
        (day) =>
          Math.abs(daysBetween(day.date, date)) + (monthOf(day.date) === monthOf(date) ? 0 : 7),
      ),
    );
  return parts.toSorted((a, b) => distance(a) - distance(b) || a.ref.localeCompare(b.ref))[0];
}
