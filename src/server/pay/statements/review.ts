import { and, between, eq, gte, inArray, lte, or } from 'drizzle-orm';
import { groupBy } from '@shared/lists';
import { differencesWith, minutesOn } from '@shared/pay/statements/rules';
import type { ReviewedStatement, WorkedDay } from '@shared/pay/statements/statement';
import { dayIn, isWithin, mondayOf, shiftDay, type Day, type DayRange } from '@shared/time';
import { priceStretches, stretchesOf } from '@shared/work/wages/calculation';
import { payRulesOf } from '@shared/work/wages/rules';
import type { WorkerContext } from '../../identity/access/callers';
import { only } from '../../platform/db/rows';
import { assignments, type AssignmentRow } from '../../work/assignments/tables';
import { notedDays } from '../diary/entries';
import { statements, type StatementRow } from './tables';

/** What else is known of a statement's week. */
interface Week {
  posts: (AssignmentRow & DayRange)[];
  others: StatementRow[];
  noted: WorkedDay[];
}

/** Adds what each statement earns, and where the worker's diary disagrees with it. */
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
  const noted = groupBy(await notedDays(ctx, { from, to }), ({ date }) => mondayOf(date));

  const posts = held.map((one) => ({
    ...one,
    from: dayIn(profile.timeZone, one.startAt),
    to: one.endAt,
  }));
  return rows.map((row) =>
    review(row, {
      posts,
      others: stated.filter((other) => other.weekStart === row.weekStart && other.id !== row.id),
      noted: noted.get(row.weekStart) ?? [],
    }),
  );
}

export async function reviewStatement(
  ctx: WorkerContext,
  row: StatementRow,
): Promise<ReviewedStatement> {
  return only(await reviewStatements(ctx, [row]));
}

function review(row: StatementRow, { posts, others, noted }: Week): ReviewedStatement {
  const assignment = only(posts.filter(({ id }) => id === row.assignmentId));
  const rules = payRulesOf(assignment);
  const wholeWeek = [row, ...others.filter((other) => other.assignmentId === row.assignmentId)];
  const own = stretchesOf(wholeWeek, rules).filter(({ date }) => minutesOn(row.days, date) > 0);

  function answersFor(date: Day): boolean {
    // A statement sent in the middle of its week, at a month's end, says nothing of the days after.
    const known = date < row.createdAt.slice(0, 10) || row.days.some((day) => day.date >= date);
    const open = posts.filter((post) => !post.cancelledAt && isWithin(post, date));
    return known && open.length === 1 && open[0] === assignment;
  }

  return {
    ...row,
    title: assignment.title,
    client: assignment.client,
    assignmentRateCents: assignment.hourlyRateCents,
    maxima: rules,
    earnings: priceStretches(own, rules),
    differences: differencesWith(noted, row, {
      statedElsewhere: others.flatMap((other) => other.days),
      answersFor,
    }),
  };
}
