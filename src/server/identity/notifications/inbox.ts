import { and, count, desc, eq, isNull, lte, sql, type SQL } from 'drizzle-orm';
import type { Page } from '@shared/api/list';
import type { ParsedInput, RouteOutput } from '@shared/api/route';
import type { notificationRoutes } from '@shared/identity/notifications/routes';
import { sumOf } from '@shared/lists';
import { DAY_MS, shiftInstant } from '@shared/time';
import { readPage } from '../../platform/db/page';
import { found } from '../../platform/db/rows';
import type { Job } from '../../platform/jobs/job';
import type { AccountContext } from '../access/callers';
import { signal } from '../live/signal';
import { notifications, type NotificationRow } from './tables';

export const NOTIFICATION_KEPT_MS = 365 * DAY_MS;

export const sweepNotificationsJob: Job = {
  name: 'sweep-notifications',
  cron: '47 2 * * *',
  async run({ db, now }) {
    await db
      .delete(notifications)
      .where(lte(notifications.createdAt, shiftInstant(now, -NOTIFICATION_KEPT_MS)));
  },
};

function isUnreadBy(profileId: string): SQL | undefined {
  return and(eq(notifications.profileId, profileId), isNull(notifications.readAt));
}

export function listNotifications(
  { db, profile }: AccountContext,
  cursor: string | undefined,
): Promise<Page<NotificationRow>> {
  return readPage(db.select().from(notifications).$dynamic(), {
    where: eq(notifications.profileId, profile.id),
    by: { createdAt: notifications.createdAt, id: notifications.id },
    cursor,
  });
}

export async function countUnread({
  db,
  profile,
}: AccountContext): Promise<RouteOutput<typeof notificationRoutes.unread>> {
  const topics = await db
    .select({ topic: notifications.topic, unread: count() })
    .from(notifications)
    .where(isUnreadBy(profile.id))
    .groupBy(notifications.topic);
  return {
    count: sumOf(topics, ({ unread }) => unread),
    byTopic: Object.fromEntries(topics.map(({ topic, unread }) => [topic, unread])),
  };
}

export async function markRead(
  ctx: AccountContext,
  { body: { until, topic } }: ParsedInput<typeof notificationRoutes.markRead>,
): Promise<void> {
  const profileId = ctx.profile.id;
  await ctx.db
    .update(notifications)
    .set({ readAt: ctx.now })
    .where(
      and(
        isUnreadBy(profileId),
        lte(notifications.createdAt, until),
        topic && eq(notifications.topic, topic),
      ),
    );
  await signal(ctx, { profileId });
}

export async function markOneRead(ctx: AccountContext, id: string): Promise<NotificationRow> {
  const profileId = ctx.profile.id;
  const read = found(
    await ctx.db
      .update(notifications)
      .set({ readAt: sql`coalesce(${notifications.readAt}, ${ctx.now})` })
      .where(and(eq(notifications.profileId, profileId), eq(notifications.id, id)))
      .returning(),
  );
  await signal(ctx, { profileId });
  return read;
}

export async function exportNotifications({ db, profile }: AccountContext): Promise<object[]> {
  const rows = await db
    .select()
    .from(notifications)
    .where(eq(notifications.profileId, profile.id))
    .orderBy(desc(notifications.createdAt));
  return rows.map(({ topic, wording, createdAt, readAt }) => ({
    topic,
    ...wording[profile.language],
    createdAt,
    readAt,
  }));
}
