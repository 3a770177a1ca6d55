import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { Translated } from '@shared/language';
import { TOPICS } from '@shared/notifications/topics';
import { ownerProfile } from '../accounts/tables';
import { instant, randomId } from '../db/columns';

export interface Wording {
  title: string;
  body: string;
}

export const notifications = pgTable(
  'notifications',
  {
    id: randomId(),
    profileId: ownerProfile(),
    topic: text({ enum: TOPICS }).notNull(),
    link: text().notNull(),
    wording: jsonb().$type<Translated<Wording>>().notNull(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [index().on(table.profileId, table.createdAt, table.id)],
);
