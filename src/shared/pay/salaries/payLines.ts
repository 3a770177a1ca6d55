import { z } from 'zod';
import { sumOf } from '../../lists';

export const EXTRA_LINES = ['premiumsCents', 'expensesCents'] as const;
export type ExtraLine = (typeof EXTRA_LINES)[number];

export const ALLOWANCE_LINES = ['ifmCents', 'iccpCents'] as const;
export type AllowanceLine = (typeof ALLOWANCE_LINES)[number];

/** The lines that are compared. Too much on one never hides too little on another. */
export const PAY_LINES = [
  'grossCents',
  'premiumsCents',
  ...ALLOWANCE_LINES,
  'expensesCents',
] as const;
export type PayLine = (typeof PAY_LINES)[number];

export const payFiguresSchema = z.object({
  minutes: z.int(),
  grossCents: z.int(),
  premiumsCents: z.int().default(0),
  ifmCents: z.int(),
  iccpCents: z.int(),
  expensesCents: z.int().default(0),
});
export type PayFigures = z.infer<typeof payFiguresSchema>;

export function figuresBy(figure: (name: keyof PayFigures) => number): PayFigures {
  return {
    minutes: figure('minutes'),
    grossCents: figure('grossCents'),
    premiumsCents: figure('premiumsCents'),
    ifmCents: figure('ifmCents'),
    iccpCents: figure('iccpCents'),
    expensesCents: figure('expensesCents'),
  };
}

export function totalCentsOf(figures: PayFigures): number {
  return sumOf(PAY_LINES, (line) => figures[line]);
}

export function isAllowance(line: PayLine): boolean {
  return line === 'ifmCents' || line === 'iccpCents';
}
