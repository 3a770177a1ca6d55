import { z } from 'zod';
import { monthField } from '../../api/fields';
import { monthOf, shiftMonth, type Day, type Month } from '../../time';

/** France Travail takes a month's update until the 15th of the next. */
const LAST_DAY_TO_DECLARE = 15;

export const declarationSchema = z.object({
  period: monthField,
  /** `final` once the figures all come from salary summaries. */
  status: z.enum(['estimated', 'final']),
  minutes: z.int(),
  /** With premiums and ICCP. */
  grossCents: z.int(),
  /** Given apart: it is paid for a contract's end, and is not part of the pay to declare. */
  ifmCents: z.int(),
  /** In the diary, on days that neither a statement nor a salary covers. They are not counted. */
  unstatedMinutes: z.int(),
});
export type Declaration = z.infer<typeof declarationSchema>;

export function monthToDeclare(today: Day): Month {
  return shiftMonth(monthOf(today), Number(today.slice(8)) <= LAST_DAY_TO_DECLARE ? -1 : 0);
}

/** Bare figures for a French form, whatever the app's language: whole hours, and a decimal comma. */
export function figuresToCopy({
  minutes,
  grossCents,
}: Declaration): Record<'hours' | 'gross', string> {
  return {
    hours: String(Math.floor(minutes / 60)),
    gross: (grossCents / 100).toFixed(2).replace('.', ','),
  };
}
