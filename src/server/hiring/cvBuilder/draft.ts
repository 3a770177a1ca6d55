import type { CvContent } from '@shared/hiring/cvs/content';
import { slotName } from '@shared/hiring/documents/document';
import { fullName } from '@shared/identity/accounts/profile';
import type { AccountContext } from '../../identity/access/callers';
import { listDocuments } from '../documents/documents';

/** What a worker has done for the agency, latest first. */
export type PastJobs = (ctx: AccountContext, workerRef: string) => Promise<CvContent['jobs']>;

export async function draftCv(ctx: AccountContext, pastJobs: PastJobs): Promise<CvContent> {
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
