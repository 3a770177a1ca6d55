import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { WAGE_ZONES } from '@shared/work/wages/minimumWage';
import { day } from '../../platform/db/columns';

/** Those that the operator has added to the bundled ones. */
export const minimumWages = pgTable(
  'minimum_wages',
  {
    zone: text({ enum: WAGE_ZONES }).notNull(),
    from: day().notNull(),
    hourlyRateCents: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.zone, table.from] })],
);
