import { z } from 'zod';

const percent = z.number().min(0).max(200).multipleOf(0.01);
const minutes = z
  .int()
  .min(0)
  .max(7 * 24 * 60);

export const payRulesSchema = z.object({
  /** A week's minutes at the plain rate. */
  normalMinutes: minutes,
  firstBandMinutes: minutes,
  firstBandPercent: percent,
  secondBandPercent: percent,
  /** The end-of-assignment allowance. Zero where it is not due. */
  ifmPercent: percent,
  /** The paid-leave allowance. */
  iccpPercent: percent,
  maxDayMinutes: minutes,
  maxWeekMinutes: minutes,
});
export type PayRules = z.infer<typeof payRulesSchema>;

/** The Code du travail's figures, which the agency can override for an assignment. */
export const LEGAL_PAY_RULES: PayRules = {
  normalMinutes: 35 * 60, // L3121-27
  firstBandMinutes: 8 * 60, // L3121-36
  firstBandPercent: 25,
  secondBandPercent: 50,
  ifmPercent: 10, // L1251-32
  iccpPercent: 10, // L1251-19
  maxDayMinutes: 10 * 60, // L3121-18
  maxWeekMinutes: 48 * 60, // L3121-20
};
