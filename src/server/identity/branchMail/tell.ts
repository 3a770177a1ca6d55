import { and, eq } from 'drizzle-orm';
import { pgTable, text } from 'drizzle-orm/pg-core';
import { fullName } from '@shared/identity/accounts/profile';
import type { AgencyEvents } from '@shared/identity/events/event';
import type { Translated } from '@shared/language';
import type { Context } from '../../platform/context';
import { only } from '../../platform/db/rows';
import { enqueue } from '../../platform/jobs/job';
import { profiles } from '../profiles/tables';
import { BRANCH_NEWS } from './news';
import { branchMailJob, isDue } from './sending';
import { branchNews } from './tables';

/** What the mail needs of the workers' table, which is the work area's. */
const workers = pgTable('workers', {
  workerRef: text().primaryKey(),
  firstName: text().notNull(),
  lastName: text().notNull(),
  branchEmail: text(),
});

/** Has the sender's branch mailed, if the event is one that waits for its answer. */
export async function tellBranch(
  ctx: Context,
  type: keyof AgencyEvents,
  { profileId, workerRef = '' }: { profileId?: string; workerRef?: string },
  what?: Translated,
): Promise<void> {
  const { db, settings } = ctx;
  const news = BRANCH_NEWS[type];
  if (!news || settings.BRANCH_MAIL === 'off') return;

  const [sender] = await db
    .select({ account: profiles, worker: workers })
    .from(profiles)
    .leftJoin(workers, eq(workers.workerRef, profiles.workerRef))
    .where(profileId ? eq(profiles.id, profileId) : eq(profiles.workerRef, workerRef));
  const address = sender?.worker?.branchEmail ?? settings.AGENCY_EMAIL;
  if (!sender || !address) return;

  const senderName = fullName(sender.worker ?? sender.account).trim() || sender.account.email;
  const { id } = only(
    await db
      .insert(branchNews)
      .values({ atOnce: false, ...news, what: what ?? news.what, address, profileId, senderName })
      .returning(),
  );
  const goesNow = await db.$count(branchNews, and(eq(branchNews.id, id), isDue(ctx)));
  if (goesNow) await enqueue(ctx, branchMailJob, {});
}
