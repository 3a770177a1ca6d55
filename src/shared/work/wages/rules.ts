import { z } from 'zod';
import type { ContractType } from '../../hiring/offers/offer';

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

/** Open-ended and training contracts end with neither IFM nor ICCP (L1251-58-4, L1243-10). */
const WITHOUT_ALLOWANCES: readonly ContractType[] = [
  'CDI',
  'CDI_INT',
  'ALTERNANCE',
  'APPRENTISSAGE',
];

/** The rules of an assignment or a proposal: the law's for its contract, then the agency's. */
export function payRulesOf(terms: {
  contractType: ContractType;
  payRules?: Partial<PayRules>;
}): PayRules {
  return {
    ...LEGAL_PAY_RULES,
    ...(WITHOUT_ALLOWANCES.includes(terms.contractType) && { ifmPercent: 0, iccpPercent: 0 }),
    ...terms.payRules,
  };
}
