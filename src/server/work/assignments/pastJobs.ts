import { and, desc, eq, isNull, lte, min, or, sql } from 'drizzle-orm';
import { formatFor } from '@shared/format';
import { MAX_JOBS } from '@shared/hiring/cvBuilder/builder';
import type { CvContent } from '@shared/hiring/cvs/content';
import { dayIn, type Day } from '@shared/time';
import type { AccountContext } from '../../identity/access/callers';
import { CANCELLED_AFTER } from './find';
import { assignments } from './tables';

/** Assignments are renewed week after week, so those with one title and client make one job. */
export async function pastJobs(
  { db, now, profile }: AccountContext,
  workerRef: string,
): Promise<CvContent['jobs']> {
  const { title, client, startAt, endAt, cancelledAt } = assignments;
  const format = formatFor(profile.language, profile.timeZone);
  const today = dayIn(profile.timeZone, now);
  const lastDay = sql<Day>`max(least(${endAt}, ${CANCELLED_AFTER}))::text`;
  // One that is cancelled on its first day may never have begun.
  const endedEarly = sql`${CANCELLED_AFTER} > (${startAt} at time zone ${profile.timeZone})::date`;
  const wasWorked = and(lte(startAt, now), or(isNull(cancelledAt), endedEarly));
  const jobs = await db
    .select({ title, employer: client, from: min(startAt), to: lastDay })
    .from(assignments)
    .where(and(eq(assignments.workerRef, workerRef), wasWorked))
    .groupBy(title, client)
    .orderBy(desc(lastDay))
    .limit(MAX_JOBS);
  return jobs.map(({ from, to, ...job }) => {
    const months = [from!, to < today ? to : today].map((bound) => format.pattern(bound, 'LLL y'));
    return { ...job, dates: [...new Set(months)].join(' – '), tasks: '' };
  });
}
