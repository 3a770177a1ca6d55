import { DAY_MINUTES, parseClock } from '../../work/shifts/clock';

/** What a typed duration can mean, in minutes. "8,50" is 8 h 30 on a payslip, and 8 h 50 to many. */
export function readingsOf(typed: string): number[] {
  const isDecimal = /^\d{1,2}[.,]\d{1,2}$/.test(typed.trim());
  const decimal = isDecimal ? Math.round(60 * Number(typed.replace(',', '.'))) : null;
  return [...new Set([decimal, parseClock(typed)])].flatMap((minutes) =>
    minutes !== null && minutes <= DAY_MINUTES ? minutes : [],
  );
}
