import { z } from 'zod';
import { monthField } from '../../api/fields';
import { monthOf, shiftMonth, type Day, type DayRange, type Month } from '../../time';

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
  /** In the diary, to be declared apart. */
  otherEmployerMinutes: z.int().default(0),
});
export type Declaration = z.infer<typeof declarationSchema>;

export function monthToDeclare(today: Day): Month {
  return shiftMonth(monthOf(today), Number(today.slice(8)) <= LAST_DAY_TO_DECLARE ? -1 : 0);
}

/** The days on which a month can be declared (service-public F1637). */
export function declarationDays(month: Month): DayRange {
  return {
    from: `${month}-${month.endsWith('-02') ? 26 : 28}`,
    to: `${shiftMonth(month, 1)}-${LAST_DAY_TO_DECLARE}`,
  };
}

export function lastOpenedMonth(today: Day): Month {
  const month = monthOf(today);
  return today >= declarationDays(month).from ? month : shiftMonth(month, -1);
}

export function amountToCopy(cents: number): string {
  return (cents / 100).toFixed(2).replace('.', ',');
}

/** Bare figures for a French form, whatever the app's language: whole hours, and a decimal comma. */
export function figuresToCopy({
  minutes,
  grossCents,
}: Declaration): Record<'hours' | 'gross', string> {
  return {
    hours: String(Math.floor(minutes / 60)),
    gross: amountToCopy(grossCents),
  };
}
