import { doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { CONTRACT_TYPES, SALARY_PERIODS, SECTORS, WORKING_TIMES } from '@shared/offers/offer';
import { day, instant, timestamps } from '../db/columns';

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
    withdrawnAt: instant(),
    ...timestamps(),
  },
  (table) => [index().on(table.updatedAt, table.id)],
);
export type OfferRow = typeof offers.$inferSelect;
