import { and, desc, eq, isNull, lte, max, min } from 'drizzle-orm';
import { formatFor } from '@shared/format';
import { MAX_JOBS } from '@shared/hiring/cvBuilder/builder';
import type { CvContent } from '@shared/hiring/cvs/content';
import { dayIn } from '@shared/time';
import type { AccountContext } from '../../identity/access/callers';
import { assignments } from './tables';

/** Assignments are renewed week after week, so those with one title and client make one job. */
export async function pastJobs(
  { db, now, profile }: AccountContext,
  workerRef: string,
): Promise<CvContent['jobs']> {
  const { title, client, startAt, endAt, cancelledAt } = assignments;
  const format = formatFor(profile.language, profile.timeZone);
  const today = dayIn(profile.timeZone, now);
  const jobs = await db
    .select({ title, employer: client, from: min(startAt), to: max(endAt) })
    .from(assignments)
    .where(and(eq(assignments.workerRef, workerRef), isNull(cancelledAt), lte(startAt, now)))
    .groupBy(title, client)
    .orderBy(desc(max(endAt)))
    .limit(MAX_JOBS);
  return jobs.map(({ from, to, ...job }) => {
    const months = [from!, to! < today ? to! : today].map((bound) =>
      format.pattern(bound, 'LLL y'),
    );
    return { ...job, dates: [...new Set(months)].join(' – '), tasks: '' };
  });
}
