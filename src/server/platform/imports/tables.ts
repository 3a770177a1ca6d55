import { jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** What the operator has said of an importer's files that have these headers. */
export const importAnswers = pgTable(
  'import_answers',
  {
    importer: text().notNull(),
    headersHash: text().notNull(),
    answers: jsonb().$type<Record<string, string>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.importer, table.headersHash] })],
);
