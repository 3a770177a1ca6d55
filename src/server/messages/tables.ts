import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { AUTHORS, MESSAGE_STATUSES } from '@shared/messages/message';
import type { Subject } from '@shared/messages/subject';
import { files } from '../identity/files/tables';
import { ownerProfile } from '../identity/profiles/tables';
import { randomId, timestamps } from '../platform/db/columns';

/** A conversation belongs to an account, and goes with it. */
export const messages = pgTable(
  'messages',
  {
    id: randomId(),
    profileId: ownerProfile(),
    /**
     * The worker that the account was linked to. The message shows only while that link stands.
     * It is no foreign key, since a message must not keep a worker made by mistake from being deleted.
     */
    workerRef: text(),
    author: text({ enum: AUTHORS }).notNull(),
    answersId: uuid(),
    text: text().notNull(),
    attachmentKey: uuid().references(() => files.storageKey, { onDelete: 'set null' }),
    attachmentName: text(),
    about: jsonb().$type<Subject>(),
    status: text({ enum: MESSAGE_STATUSES }).notNull(),
    ...timestamps(),
  },
  (table) => [
    index().on(table.profileId, table.createdAt, table.id),
    index('messages_waiting')
      .on(table.createdAt, table.id)
      .where(sql`status = 'open'`),
    index().on(table.updatedAt, table.id),
    index().on(table.workerRef),
    index().on(table.attachmentKey),
  ],
);
export type MessageRow = typeof messages.$inferSelect;
