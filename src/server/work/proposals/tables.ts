import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import { CONTRACT_TYPES } from '@shared/hiring/offers/offer';
import { PROPOSAL_STATUSES, type ProposalInput } from '@shared/work/proposals/proposal';
import type { Premium } from '@shared/work/wages/premiums';
import type { PayRules } from '@shared/work/wages/rules';
import type { PlannedShift } from '@shared/work/wages/shifts';
import { day, instant } from '../../platform/db/columns';
import { workerRecordColumns, workerRecordIndexes } from '../workers/tables';
import type { CallSite } from './site';

/** One proposal that the desk sent to several workers, for a number of places. */
export const proposalCalls = pgTable(
  'proposal_calls',
  {
    /** Each worker's proposal has it too. */
    ref: text().primaryKey(),
    places: integer().notNull(),
    proposal: jsonb().$type<ProposalInput>().notNull(),
    site: jsonb().$type<CallSite>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.createdAt, table.ref)],
);
export type CallRow = typeof proposalCalls.$inferSelect;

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
    callRef: text().references(() => proposalCalls.ref),
    /** An assignment was seen to name it, so the queue need not look at it again. */
    settled: boolean().notNull().default(false),
  },
  (table) => [
    ...workerRecordIndexes(table),
    index().on(table.callRef),
    index('proposals_waiting')
      .on(table.updatedAt, table.id)
      .where(sql`status = 'accepted' and not settled`),
    index().on(table.workerRef, table.respondBy, table.id),
  ],
);
export type ProposalRow = typeof proposals.$inferSelect;
