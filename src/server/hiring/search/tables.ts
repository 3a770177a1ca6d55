import { sql } from 'drizzle-orm';
import {
  bigint,
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import { day, instant } from '../../platform/db/columns';

/** Sorted by code point, so the words that share a prefix are one range of an index. */
const spelling = customType<{ data: string }>({ dataType: () => 'text collate "C"' });
const keySet = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** Every word that an offer has held: what a prefix or a typo is compared with. */
export const searchWords = pgTable(
  'search_words',
  {
    word: spelling().primaryKey(),
    stem: spelling().notNull(),
    uses: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.stem), index('search_words_ending_index').on(sql`reverse(stem)`)],
);

/** What search needs of each offer that is not withdrawn. `0010_search.sql` adds four indexes. */
export const searchEntries = pgTable(
  'search_entries',
  {
    publishedAt: instant().notNull(),
    /** Its publication, or later while another copy of the offer is shown in its place. */
    shownFrom: instant().notNull(),
    /** Infinity for an offer that never expires. */
    expiresAt: instant().notNull(),
    x: doublePrecision().notNull(),
    y: doublePrecision().notNull(),
    z: doublePrecision().notNull(),
    cell: integer().notNull(),
    traits: integer().notNull(),
    hourlyCents: integer(),
    startsOn: day(),
    mainTrade: integer(),
    offerId: text().primaryKey(),
    cityCode: text().notNull(),
    /** The same for the copies of one offer under several ids. */
    fingerprint: text().notNull(),
    keys: keySet().notNull(),
  },
  // GIN keeps new keys in a list that every search reads through, so the list is kept to 256 kB.
  (table) => [
    index().using('gin', table.keys).with({ gin_pending_list_limit: 256 }),
    index('search_entries_copies_index').on(table.fingerprint, sql`(shown_from < expires_at)`),
  ],
);

/** What a list of results shows of each entry, ready to send. */
export const searchCards = pgTable('search_cards', {
  offerId: text()
    .primaryKey()
    .references(() => searchEntries.offerId, { onDelete: 'cascade' }),
  fields: text().notNull(),
});

/** One row: the `indexKind` of the release that built the tables above. */
export const searchIndexKind = pgTable('search_index_kind', { kind: text().primaryKey() });
