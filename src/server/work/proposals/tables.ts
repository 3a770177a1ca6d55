import { doublePrecision, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { CONTRACT_TYPES } from '@shared/hiring/offers/offer';
import { PROPOSAL_STATUSES } from '@shared/work/proposals/proposal';
import type { Premium } from '@shared/work/wages/premiums';
import type { PayRules } from '@shared/work/wages/rules';
import type { PlannedShift } from '@shared/work/wages/shifts';
import { day, instant } from '../../platform/db/columns';
import { workerRecordColumns, workerRecordIndexes } from '../workers/tables';

export const proposals = pgTable(
  'proposals',
  {
    ...workerRecordColumns(),
    offerId: text(),
    title: text().notNull(),
    description: text(),
    client: text().notNull(),
    city: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    contractType: text({ enum: CONTRACT_TYPES }).notNull(),
    startDate: day().notNull(),
    endDate: day(),
    weeklyMinutes: integer().notNull(),
    hourlyRateCents: integer().notNull(),
    payRules: jsonb().$type<Partial<PayRules>>().notNull(),
    premiums: jsonb().$type<Premium[]>().notNull().default([]),
    shifts: jsonb().$type<PlannedShift[]>().notNull().default([]),
    respondBy: instant().notNull(),
    /** Stays `pending` past the deadline: read it through `proposalStatusAt`. */
    status: text({ enum: PROPOSAL_STATUSES }).notNull().default('pending'),
    declineReason: text(),
    answeredAt: instant(),
  },
  (table) => [
    ...workerRecordIndexes(table),
    index().on(table.workerRef, table.respondBy, table.id),
  ],
);
export type ProposalRow = typeof proposals.$inferSelect;
