import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import {
  OPEN_APPLICATION_STATUSES,
  type OpenApplication,
} from '@shared/hiring/openApplications/openApplication';
import { ownerProfile } from '../../identity/profiles/tables';
import { instant, randomId, timestamps } from '../../platform/db/columns';

export const openApplications = pgTable(
  'open_applications',
  {
    id: randomId(),
    userId: ownerProfile(),
    wishes: jsonb().$type<OpenApplication['wishes']>().notNull(),
    cv: jsonb().$type<OpenApplication['cv']>(),
    message: text(),
    status: text({ enum: OPEN_APPLICATION_STATUSES }).notNull(),
    reason: text(),
    consentedAt: instant().notNull(),
    ...timestamps(),
  },
  (table) => [
    uniqueIndex('open_applications_one_standing')
      .on(table.userId)
      .where(sql`status not in ('closed', 'withdrawn')`),
    index().on(table.userId, table.createdAt, table.id),
    index('open_applications_waiting')
      .on(table.createdAt, table.id)
      .where(sql`status in ('sent', 'viewed')`),
    index('open_applications_shortlisted')
      .on(table.createdAt, table.id)
      .where(sql`status = 'shortlisted'`),
    index().on(table.updatedAt, table.id),
  ],
);
