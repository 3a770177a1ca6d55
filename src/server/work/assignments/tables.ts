import { doublePrecision, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { CONTRACT_TYPES } from '@shared/hiring/offers/offer';
import type { Cancellation, ChecklistItem } from '@shared/work/assignments/assignment';
import type { ShiftPattern } from '@shared/work/shifts/pattern';
import type { Premium } from '@shared/work/wages/premiums';
import type { DatedRate } from '@shared/work/wages/rates';
import type { PayRules } from '@shared/work/wages/rules';
import type { PlannedShift } from '@shared/work/wages/shifts';
import { day, instant } from '../../platform/db/columns';
import { workerRecordColumns, workerRecordIndexes } from '../workers/tables';

export const assignments = pgTable(
  'assignments',
  {
    ...workerRecordColumns(),
    proposalRef: text(),
    renews: text(),
    title: text().notNull(),
    client: text().notNull(),
    address: text().notNull(),
    city: text(),
    postcode: text(),
    /** It says which public holidays the site has. */
    department: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    startAt: instant().notNull(),
    endAt: day().notNull(),
    contactRole: text().notNull(),
    sitePhone: text(),
    contractType: text({ enum: CONTRACT_TYPES }).notNull(),
    hourlyRateCents: integer().notNull(),
    payRules: jsonb().$type<Partial<PayRules>>().notNull(),
    rates: jsonb().$type<DatedRate[]>().notNull().default([]),
    premiums: jsonb().$type<Premium[]>().notNull().default([]),
    shifts: jsonb().$type<PlannedShift[]>().notNull().default([]),
    shiftPattern: jsonb().$type<ShiftPattern>(),
    equipment: text().array().notNull(),
    documentsToBring: text().array().notNull(),
    checklist: jsonb().$type<ChecklistItem[]>().notNull(),
    cancelledAt: instant(),
    cancellation: jsonb().$type<Cancellation>(),
  },
  (table) => [
    ...workerRecordIndexes(table),
    index().on(table.workerRef, table.startAt, table.id),
    index().on(table.workerRef, table.endAt),
  ],
);
export type AssignmentRow = typeof assignments.$inferSelect;
