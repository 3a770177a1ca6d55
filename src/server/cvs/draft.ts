import { and, desc, eq, isNull, lte, max, min } from 'drizzle-orm';
import { fullName } from '@shared/accounts/profile';
import { MAX_JOBS, type CvContent } from '@shared/cvs/builder';
import { slotName } from '@shared/documents/document';
import { formatFor } from '@shared/format';
import { dayIn } from '@shared/time';
import { assignments } from '../assignments/tables';
import { listDocuments } from '../documents/documents';
import type { AccountContext } from '../http/access';

export async function draftCv(ctx: AccountContext): Promise<CvContent> {
  const { email, phone, city, workerRef, language } = ctx.profile;
  const jobs = workerRef === null ? [] : await pastJobs(ctx, workerRef);
  const certificates = (await listDocuments(ctx))
    .filter(({ type }) => type === 'certificate' || type === 'drivingLicence')
    .filter(({ status }) => status === 'uploaded' || status === 'validated')
    .map((document) => slotName(document, language));
  return {
    name: fullName(ctx.profile),
    email,
    phone,
    city: city ?? '',
    headline: jobs[0]?.title ?? '',
    jobs,
    certificates: certificates.join('\n'),
    education: '',
    skills: '',
  };
}

/** Assignments are renewed week after week, so those with one title and client make one job. */
async function pastJobs(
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
