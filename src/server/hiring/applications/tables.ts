import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { APPLICATION_STATUSES, type Application } from '@shared/hiring/applications/application';
import type { Interview } from '@shared/hiring/applications/interview';
import type { Offer } from '@shared/hiring/offers/offer';
import { storedFileColumns } from '../../identity/files/tables';
import { ownerProfile } from '../../identity/profiles/tables';
import { instant, randomId, timestamps } from '../../platform/db/columns';

/** It outlives its offer and its CV, so neither is a foreign key. Its file is the CV as it was sent. */
export const applications = pgTable(
  'applications',
  {
    id: randomId(),
    userId: ownerProfile(),
    offerId: text().notNull(),
    cvId: uuid().notNull(),
    ...storedFileColumns(),
    message: text(),
    status: text({ enum: APPLICATION_STATUSES }).notNull(),
    reason: text(),
    interview: jsonb().$type<Interview>(),
    history: jsonb().$type<Application['history']>().notNull(),
    offerSnapshot: jsonb().$type<Offer>().notNull(),
    consentedAt: instant().notNull(),
    ...timestamps(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.offerId),
    index().on(table.userId, table.createdAt, table.id),
    index('applications_waiting')
      .on(table.createdAt, table.id)
      .where(sql`status in ('sent', 'viewed')`),
    index('applications_at_interview')
      .on(table.createdAt, table.id)
      .where(sql`status = 'interview'`),
    index('applications_interview_to_move')
      .on(table.updatedAt, table.id)
      .where(sql`status = 'interview' and interview ->> 'answer' = 'changeRequested'`),
    index().on(table.updatedAt, table.id),
    index().on(table.storageKey),
  ],
);
export type ApplicationRow = typeof applications.$inferSelect;
