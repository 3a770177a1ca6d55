import { z } from 'zod';
import { idField } from '../../api/fields';
import type { Month } from '../../time';
import { DOUBT_CODES } from '../account/doubt';
import { payFiguresSchema } from '../salaries/payLines';

const NOTE_CODES = [...DOUBT_CODES, 'allowance_waiting', 'premiums_unchecked'] as const;

/** Something to check, or with `premiums_unchecked`, something paid that Jalon has no terms for. */
const noteSchema = z.object({
  code: z.enum(NOTE_CODES),
  /** With the allowances that it would earn. */
  cents: z.int(),
  /** The days that it is about, where its sentence names them. */
  dates: z.array(z.iso.date()),
});
export type Note = z.infer<typeof noteSchema>;

/** A pay query keeps one for good, so a new field needs a default. */
export const salaryCheckSchema = z.object({
  /** `madeUp`: it was short, and later salaries paid the rest. `partial`: nothing is missing on it, but not all of it could be approved. */
  verdict: z.enum(['right', 'short', 'madeUp', 'partial']),
  /** How many summaries share these days. `paid` is their sum. */
  summaries: z.int(),
  /** The one among them that shows what was found, if it is not this one. */
  shownOn: idField.nullable().default(null),
  expected: payFiguresSchema,
  paid: payFiguresSchema,
  /** What is still owed. */
  missing: payFiguresSchema,
  shortfallCents: z.int(),
  notes: z.array(noteSchema).default([]),
  /** Paid hours that no statement shows. */
  uncheckedMinutes: z.int().default(0),
  uncheckedCents: z.int().default(0),
  /** In `paid`: what makes up for earlier salaries. */
  backPayCents: z.int().default(0),
  /** In `expected`: days from before the period, or negative if the previous salary paid ahead. */
  broughtForwardCents: z.int(),
  /** Not in `expected`: the part of a week cut by the period's end that the next salary must pay. */
  deferredCents: z.int(),
  /** Not in `expected`: IFM and ICCP that are saved, or that wait for the worker's choice. */
  setAsideCents: z.int(),
});
export type SalaryCheck = z.infer<typeof salaryCheckSchema>;

export interface Shortfall {
  salaryId: string;
  period: Month;
  shortfallCents: number;
}
