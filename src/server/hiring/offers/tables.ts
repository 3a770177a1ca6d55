import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import {
  CONTRACT_TYPES,
  SALARY_PERIODS,
  SECTORS,
  WORKING_TIMES,
} from '@shared/hiring/offers/offer';
import { ownerProfile } from '../../identity/profiles/tables';
import { day, instant, timestamps } from '../../platform/db/columns';

export const offers = pgTable(
  'offers',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    description: text().notNull(),
    company: text(),
    contractType: text({ enum: CONTRACT_TYPES }).notNull(),
    workingTime: text({ enum: WORKING_TIMES }),
    hours: text(),
    sector: text({ enum: SECTORS }).notNull(),
    romeCode: text(),
    beginnersWelcome: boolean(),
    licenceRequired: boolean(),
    city: text().notNull(),
    cityCode: text().notNull(),
    postcode: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    salaryMinCents: integer(),
    salaryMaxCents: integer(),
    salaryPeriod: text({ enum: SALARY_PERIODS }),
    startDate: day(),
    publishedAt: instant().notNull(),
    expiresAt: instant(),
    /** The import that last wrote it, and whose `--replace` may withdraw it. */
    source: text(),
    withdrawnAt: instant(),
    ...timestamps(),
  },
  (table) => [index().on(table.updatedAt, table.id)],
);
export type OfferRow = typeof offers.$inferSelect;

export const savedOffers = pgTable(
  'saved_offers',
  {
    userId: ownerProfile(),
    offerId: text()
      .notNull()
      .references(() => offers.id),
    savedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.offerId] })],
);
