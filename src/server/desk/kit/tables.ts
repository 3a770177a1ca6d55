import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Translated } from '@shared/language';
import { profiles } from '../../identity/profiles/tables';
import { instant } from '../../platform/db/columns';

/** Who opened or decided what. It outlives the colleague, and holds no user's name. */
export const deskLog = pgTable(
  'desk_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    at: instant().notNull(),
    staffEmail: text().notNull(),
    what: jsonb().$type<Translated>().notNull(),
    workerRef: text(),
    profileId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    /** The item of the queue, for a decision. */
    decidedId: uuid(),
  },
  (table) => [
    index().on(table.workerRef),
    index().on(table.staffEmail, table.id),
    index().on(table.profileId),
    index().on(table.decidedId),
  ],
);
