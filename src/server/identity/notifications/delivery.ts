import { eq } from 'drizzle-orm';
import type { Toggles } from '@shared/identity/notifications/notification';
import type { Context } from '../../platform/context';
import type { Job } from '../../platform/jobs/job';
import { noticesAtOnce, sendMail } from '../../platform/mail/sending';
import { profiles, type ProfileRow } from '../profiles/tables';
import { appLinkUrl, unsubscribeUrlOf } from './links';
import { notifications, type NotificationRow } from './tables';
import { readToggles } from './toggles';
import { WORDS } from './words';

interface Delivery {
  notificationId: string;
}

/** Read when it is sent, so a retry follows a new address, a toggle or a deleted account. */
async function readDelivery(
  ctx: Context,
  { notificationId }: Delivery,
): Promise<(NotificationRow & { profile: ProfileRow; toggles: Toggles }) | null> {
  const [row] = await ctx.db
    .select({ notification: notifications, profile: profiles })
    .from(notifications)
    .innerJoin(profiles, eq(profiles.id, notifications.profileId))
    .where(eq(notifications.id, notificationId));
  if (!row) return null;
  const { notification, profile } = row;
  return { ...notification, profile, toggles: await readToggles(ctx, profile) };
}

export const mailNotificationJob: Job<Delivery> = {
  name: 'mail-notification',
  atOnce: noticesAtOnce,
  async run(ctx, data) {
    const delivery = await readDelivery(ctx, data);
    if (!delivery?.toggles[delivery.topic]) return;
    const { profile, topic, link, wording } = delivery;
    const { title, body } = wording[profile.language];
    const words = WORDS[profile.language];
    const unsubscribeUrl = unsubscribeUrlOf(ctx, profile, topic);
    return sendMail(ctx, {
      id: data.notificationId,
      kind: 'notice',
      to: profile.email,
      subject: title,
      text: [
        body,
        `${words.open}\n${appLinkUrl(ctx, link)}`,
        `${words.stop(words.topics[topic])}\n${unsubscribeUrl}`,
      ].join('\n\n'),
      unsubscribeUrl,
    });
  },
};

export const textNotificationJob: Job<Delivery> = {
  name: 'text-notification',
  async run(ctx, data) {
    if (!ctx.sms) return;
    const delivery = await readDelivery(ctx, data);
    if (!delivery?.toggles.sms || delivery.profile.phone === null) return;
    const { title, body } = delivery.wording[delivery.profile.language];
    await ctx.sms.send({
      to: delivery.profile.phone,
      text: [`Jalon - ${title}`, body, appLinkUrl(ctx, delivery.link)].join('\n'),
    });
  },
};
