import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { FREQUENCIES } from '@shared/hiring/alerts/alert';
import { CONTRACT_TYPES, SCHEDULES, SECTORS, WORKING_TIMES } from '@shared/hiring/offers/offer';
import type { RadiusKm } from '@shared/hiring/search/routes';
import { ownerProfile } from '../../identity/profiles/tables';
import { instant, randomId } from '../../platform/db/columns';

export const alerts = pgTable(
  'alerts',
  {
    id: randomId(),
    /** Stands for the id where thousands are listed. */
    number: integer().notNull().unique().generatedAlwaysAsIdentity(),
    userId: ownerProfile(),
    name: text().notNull(),
    keywords: text().notNull(),
    trades: text().array().notNull().default([]),
    location: text().notNull(),
    area: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    radiusKm: integer().$type<RadiusKm>().notNull(),
    contractTypes: text({ enum: CONTRACT_TYPES }).array().notNull(),
    sectors: text({ enum: SECTORS }).array().notNull(),
    workingTime: text({ enum: WORKING_TIMES }),
    minHourlyCents: integer(),
    schedules: text({ enum: SCHEDULES }).array().notNull().default([]),
    startsSoon: boolean().notNull().default(false),
    beginners: boolean().notNull().default(false),
    noLicence: boolean().notNull().default(false),
    frequency: text({ enum: FREQUENCIES }).notNull(),
    active: boolean().notNull(),
    /** When it was last switched on. An older offer is no news. */
    activeSince: instant().notNull(),
    lastSentAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
export type AlertRow = typeof alerts.$inferSelect;

/** Offers that the alerts have yet to look at. A cursor could miss a transaction that commits late. */
export const offersToMatch = pgTable('offers_to_match', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  offerId: text().notNull(),
});

/** The alerts that have found an offer, so that none finds it again when it is edited. */
export const offerMatches = pgTable('offer_matches', {
  offerId: text().primaryKey(),
  alertNumbers: integer().array().notNull(),
  /** By then the offer is too old to be news to any alert. */
  expiresAt: instant().notNull(),
});

/** What an alert has found and not announced yet. */
export const alertFinds = pgTable(
  'alert_finds',
  {
    alertId: uuid()
      .notNull()
      .references(() => alerts.id, { onDelete: 'cascade' }),
    offerIds: text().array().notNull(),
    foundAt: instant().notNull(),
    /** When to look at it next. */
    dueAt: instant().notNull(),
    /** Daily alerts all fall due at 08:00, so instant ones are looked at before them. */
    daily: boolean().notNull(),
  },
  (table) => [index().on(table.alertId), index().on(table.daily, table.dueAt)],
);
export type FindRow = typeof alertFinds.$inferSelect;

/** The offers that one message announced. It outlives its alert, as the message does. */
export const alertNotices = pgTable(
  'alert_notices',
  {
    id: randomId(),
    userId: ownerProfile(),
    alertId: uuid().notNull(),
    offerIds: text().array().notNull(),
    sentAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
