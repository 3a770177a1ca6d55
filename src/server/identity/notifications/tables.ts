import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { Toggles, Wording } from '@shared/identity/notifications/notification';
import { TOPICS } from '@shared/identity/notifications/topics';
import type { Translated } from '@shared/language';
import type { Link } from '@shared/links';
import { instant, randomId } from '../../platform/db/columns';
import { ownerProfile } from '../profiles/tables';

export const notifications = pgTable(
  'notifications',
  {
    id: randomId(),
    profileId: ownerProfile(),
    topic: text({ enum: TOPICS }).notNull(),
    link: text().$type<Link>().notNull(),
    wording: jsonb().$type<Translated<Wording>>().notNull(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    index().on(table.profileId, table.createdAt, table.id),
    index('notifications_unread')
      .on(table.profileId)
      .where(sql`${table.readAt} is null`),
  ],
);
export type NotificationRow = typeof notifications.$inferSelect;

export const notificationToggles = pgTable('notification_toggles', {
  profileId: ownerProfile().primaryKey(),
  /** Only those that the user has touched. */
  chosen: jsonb().$type<Partial<Toggles>>().notNull(),
});
