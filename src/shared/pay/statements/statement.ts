import { z } from 'zod';
import { centsField, dayField, idField, instantField, refField, text } from '../../api/fields';
import { earningsSchema } from '../../work/wages/calculation';
import { extrasField } from '../../work/wages/premiums';
import { hourlyRateField } from '../../work/wages/rates';
import { payRulesSchema } from '../../work/wages/rules';
import { workerRecordSchema } from '../../work/workers/record';

export const STATEMENT_STATUSES = ['toSign', 'disputed', 'signed'] as const;
export type StatementStatus = (typeof STATEMENT_STATUSES)[number];

export const MAX_COMMENT_LENGTH = 1000;

const dayMinutesField = z
  .int()
  .min(0)
  .max(24 * 60);

const workedDaySchema = z.object({ date: dayField, minutes: dayMinutesField });
export type WorkedDay = z.infer<typeof workedDaySchema>;

const statedDaySchema = workedDaySchema.extend({
  nightMinutes: dayMinutesField.nullish().describe('Among `minutes`.'),
  holidayMinutes: dayMinutesField.nullish().describe('A public holiday, paid and not worked.'),
  rateCents: hourlyRateField
    .nullish()
    .describe("The hourly rate, where it is not the statement's."),
});
export type StatedDay = z.infer<typeof statedDaySchema>;

const daysField = z.array(statedDaySchema).max(7);

export const statementInputSchema = z.object({
  assignmentRef: refField,
  weekStart: dayField.describe('A Monday.'),
  days: daysField,
  extras: extrasField,
  hourlyRateCents: hourlyRateField
    .nullish()
    .describe(
      "By default, the assignment's `rates` day by day, or else the rate that it had when the week was first sent.",
    ),
});
export type StatementInput = z.infer<typeof statementInputSchema>;

/** A signature or a dispute names the version that was on the screen. */
export const shownVersionSchema = z.object({ version: z.int().min(1) });

export const disputeInputSchema = shownVersionSchema.extend({
  /** The disputed days, with the time that the worker says they worked. */
  days: z.array(workedDaySchema).max(7),
  comment: text(MAX_COMMENT_LENGTH).min(1),
});
export type DisputeInput = z.infer<typeof disputeInputSchema>;

const disputeSchema = disputeInputSchema.extend({
  status: z.enum(['open', 'corrected', 'refused']),
  reason: z.string().nullable(),
  createdAt: instantField,
});
export type Dispute = z.infer<typeof disputeSchema>;

const versionSchema = shownVersionSchema.extend({
  days: daysField,
  extras: extrasField,
  hourlyRateCents: centsField,
  signedAt: instantField.nullable(),
});
export type StatementVersion = z.infer<typeof versionSchema>;

export const statementSchema = workerRecordSchema.extend({
  ...versionSchema.shape,
  assignmentId: idField,
  assignmentRef: refField,
  weekStart: dayField,
  status: z.enum(STATEMENT_STATUSES),
  /** The latest one. */
  dispute: disputeSchema.nullable(),
  earlierVersions: z.array(versionSchema),
});
export type Statement = z.infer<typeof statementSchema>;

const differenceSchema = z.object({
  date: dayField,
  statedMinutes: z.int(),
  notedMinutes: z.int(),
});
export type Difference = z.infer<typeof differenceSchema>;

/**
 * What the contract gives and a statement lacks: a public holiday, part of a premium, or the night
 * hours that would earn one. An `unlisted` premium is not on it, and is counted all the same.
 */
const lackSchema = z.object({
  kind: z.enum(['holiday', 'premium', 'nightHours', 'unlisted']),
  label: z.string().nullable(),
  date: dayField.nullable(),
  cents: z.int(),
});
export type Lack = z.infer<typeof lackSchema>;

/** A statement as its worker sees it. It draws on the diary, so it never goes to the agency. */
export const reviewedStatementSchema = statementSchema.extend({
  title: z.string(),
  client: z.string(),
  assignmentRateCents: centsField,
  maxima: payRulesSchema.pick({ maxDayMinutes: true, maxWeekMinutes: true }),
  earnings: earningsSchema,
  differences: z.array(differenceSchema),
  lacks: z.array(lackSchema).default([]),
});
export type ReviewedStatement = z.infer<typeof reviewedStatementSchema>;
