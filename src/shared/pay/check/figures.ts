import { z } from 'zod';
import { idField, monthField } from '../../api/fields';

export const ALLOWANCE_LINES = ['ifmCents', 'iccpCents'] as const;
export type AllowanceAmounts = Record<(typeof ALLOWANCE_LINES)[number], number>;

/** Each is compared on its own, so that too much on one never hides too little on another. */
export const PAY_LINES = ['grossCents', ...ALLOWANCE_LINES] as const;
export type PayLine = (typeof PAY_LINES)[number];

export const payFiguresSchema = z.object({
  minutes: z.int(),
  grossCents: z.int(),
  ifmCents: z.int(),
  iccpCents: z.int(),
});
export type PayFigures = z.infer<typeof payFiguresSchema>;

export const NO_PAY: Readonly<PayFigures> = {
  minutes: 0,
  grossCents: 0,
  ifmCents: 0,
  iccpCents: 0,
};

export function centsOf({ grossCents, ifmCents, iccpCents }: PayFigures): number {
  return grossCents + ifmCents + iccpCents;
}

export const salaryCheckSchema = z.object({
  /** `madeUp`: it was short, and a later salary paid the rest. `partial`: it pays hours that no statement shows. */
  verdict: z.enum(['right', 'short', 'madeUp', 'partial']),
  /** How many summaries share these days. `paid` is their sum. */
  summaries: z.int(),
  expected: payFiguresSchema,
  paid: payFiguresSchema,
  /** What is still owed. */
  missing: payFiguresSchema,
  shortfallCents: z.int(),
  /** In `expected`: left over by the previous salary, or negative if that one paid ahead. */
  broughtForwardCents: z.int(),
  /** Not in `expected`: the part of a week cut by the period's end that the next salary must pay. */
  deferredCents: z.int(),
  /** Not in `expected`: IFM and ICCP that are saved, or that wait for the worker's choice. */
  setAsideCents: z.int(),
});
export type SalaryCheck = z.infer<typeof salaryCheckSchema>;

export const shortfallSchema = z.object({
  salaryId: idField,
  period: monthField,
  shortfallCents: z.int(),
});
export type Shortfall = z.infer<typeof shortfallSchema>;
