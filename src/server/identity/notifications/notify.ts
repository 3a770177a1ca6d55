import { formatFor, type Format } from '@shared/format';
import type { Wording } from '@shared/identity/notifications/notification';
import type { Topic } from '@shared/identity/notifications/topics';
import type { Translated } from '@shared/language';
import type { Link } from '@shared/links';
import type { Context } from '../../platform/context';
import { only } from '../../platform/db/rows';
import { enqueue, type Priority } from '../../platform/jobs/job';
import { preparedFor, signal, type Audience } from '../live/signal';
import { profiles } from '../profiles/tables';
import { mailNotificationJob, textNotificationJob } from './delivery';
import { notifications } from './tables';

/** It may be read on a lock screen or in a shared mailbox, so it holds no pay figure. */
export interface Notice {
  topic: Topic;
  /** The screen that it opens. */
  link: Link;
  wording(format: Format): Translated<Wording>;
  /** Urgent enough to go by SMS too. */
  sms?: true;
  /** Lowered for what goes to thousands at once, so that other mail does not wait behind it. */
  priority?: Priority;
}

/** The lock waits out a deletion that is under way, which then leaves nobody to tell. */
const addressee = preparedFor((db, isTheirs) =>
  db
    .select({ id: profiles.id, timeZone: profiles.timeZone })
    .from(profiles)
    .where(isTheirs)
    .for('key share'),
);

/** Tells someone, if the transaction commits. A worker with no account yet is told nothing. */
export async function notify(ctx: Context, audience: Audience, notice: Notice): Promise<void> {
  const [profile] = await addressee(ctx.db, audience);
  if (!profile) return;
  const wording = {
    fr: notice.wording(formatFor('fr', profile.timeZone)).fr,
    en: notice.wording(formatFor('en', profile.timeZone)).en,
  };
  const { topic, link } = notice;
  const delivery = only(
    await ctx.db
      .insert(notifications)
      .values({ profileId: profile.id, topic, link, wording, createdAt: ctx.now })
      .returning({ notificationId: notifications.id }),
  );
  await enqueue(ctx, mailNotificationJob, delivery, notice.priority);
  if (notice.sms) await enqueue(ctx, textNotificationJob, delivery);
  await signal(ctx, audience);
}
