import { bigint, doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

/** Every stem that an offer has held, numbered. */
export const searchTerms = pgTable('search_terms', {
  stem: text().primaryKey(),
  id: integer().notNull().generatedAlwaysAsIdentity(),
});

/** Every spelling that an offer has held: what a prefix or a typo is compared with. */
export const searchWords = pgTable(
  'search_words',
  {
    word: text().primaryKey(),
    termId: integer().notNull(),
    uses: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.word.op('text_pattern_ops'))],
);

/** One narrow row for each offer that is not withdrawn. Times are in milliseconds since 1970. */
export const searchEntries = pgTable(
  'search_entries',
  {
    published: doublePrecision().notNull(),
    expires: doublePrecision().notNull(),
    x: doublePrecision().notNull(),
    y: doublePrecision().notNull(),
    z: doublePrecision().notNull(),
    traits: integer().notNull(),
    offerId: text().primaryKey(),
    keys: integer().array().notNull(),
  },
  (table) => [index().using('gin', table.keys).with({ gin_pending_list_limit: 512 })],
);
export type SearchEntry = typeof searchEntries.$inferSelect;
