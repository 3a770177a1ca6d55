/** What is left of a euro of gross, for staff who are not managers and pay no health cover. */
const NET_SHARE = 0.7916;
/** Overtime pay is spared the pension contributions. */
const OVERTIME_RELIEF = 0.1131;

interface Pay {
  /** All of it: hours, overtime, premiums and allowances. */
  grossCents: number;
  overtimeCents: number;
  expensesCents: number;
}

/** About what reaches the bank, before income tax. */
export function netOf({ grossCents, overtimeCents, expensesCents }: Pay): number {
  return Math.round(NET_SHARE * grossCents + OVERTIME_RELIEF * overtimeCents) + expensesCents;
}

/** An estimate is shown in whole euros, so that it does not look exact. */
export function roughly(cents: number): number {
  return Math.round(cents / 100) * 100;
}
