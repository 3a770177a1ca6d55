import { allowancesDue, NO_CARRY, type AllowancesDue } from './allowancesDue';
import {
  centsOf,
  NO_PAY,
  PAY_LINES,
  type PayFigures,
  type PayLine,
  type SalaryCheck,
} from './figures';
import { hoursDue, type HoursDue } from './hoursDue';
import { totalOf, type Ledger, type PayRun, type Work } from './ledger';

interface Audit {
  run: PayRun;
  hours: HoursDue;
  allowances: AllowancesDue;
  expected: PayFigures;
  paid: PayFigures;
  /** These two shrink as a later excess is matched with an earlier shortfall. */
  missing: PayFigures;
  surplus: PayFigures;
  wasShort: boolean;
}

export interface CheckedRun extends PayRun {
  check: SalaryCheck;
}

/** Compares each run with the statements that it covers. One run's leftovers bear on the next. */
export function checkRuns({ work, runs }: Ledger): CheckedRun[] {
  const audits: Audit[] = [];
  for (const run of runs) {
    const audit = auditRun(work, run, audits.at(-1));
    for (const earlier of audits) if (earlier.wasShort) makeUp(earlier, audit);
    audits.push(audit);
  }
  return audits.map((audit) => ({ ...audit.run, check: checkOf(audit) }));
}

function auditRun(work: readonly Work[], run: PayRun, previous: Audit | undefined): Audit {
  const before = {
    deferred: previous?.hours.deferred ?? NO_PAY,
    carry: previous?.allowances.carry ?? NO_CARRY,
    expected: previous?.expected ?? NO_PAY,
    surplus: previous?.surplus ?? NO_PAY,
  };
  const dues = { hours: hoursDue(work, run, before), allowances: allowancesDue(work, run, before) };
  const expected = { ...dues.hours.expected, ...dues.allowances.expected };
  const paid = totalOf(run.salaries);

  function excess(more: PayFigures, less: PayFigures): PayFigures {
    const over = (line: PayLine): number =>
      more[line] - less[line] > toleranceOf(dues, line) ? more[line] - less[line] : 0;
    const grossCents = over('grossCents');
    const minutes = grossCents > 0 ? Math.max(0, more.minutes - less.minutes) : 0;
    return { minutes, grossCents, ifmCents: over('ifmCents'), iccpCents: over('iccpCents') };
  }

  const missing = excess(expected, paid);
  const surplus = excess(paid, expected);
  return { run, ...dues, expected, paid, missing, surplus, wasShort: centsOf(missing) > 0 };
}

/** Back pay. Premiums also swell the allowances that fall due, so there it must match exactly. */
function makeUp(earlier: Audit, later: Audit): void {
  const { missing } = earlier;
  const { surplus } = later;
  for (const line of PAY_LINES) {
    if (missing[line] === 0 || surplus[line] === 0) continue;
    const tolerance = toleranceOf(earlier, line) + toleranceOf(later, line);
    const left = surplus[line] - missing[line];
    const mayBePremiums = line !== 'grossCents' && later.expected[line] > 0;
    if (left < -tolerance || (mayBePremiums && left > tolerance)) continue;
    surplus[line] = left > tolerance ? left : 0;
    missing[line] = 0;
    if (line === 'grossCents') {
      surplus.minutes = Math.max(0, surplus.minutes - missing.minutes);
      missing.minutes = 0;
    }
  }
}

function toleranceOf(
  { hours, allowances }: Pick<Audit, 'hours' | 'allowances'>,
  line: PayLine,
): number {
  return (line === 'grossCents' ? hours : allowances).toleranceCents;
}

function checkOf(audit: Audit): SalaryCheck {
  const { run, hours, allowances, expected, paid, missing } = audit;
  return {
    verdict: verdictOf(audit),
    summaries: run.salaries.length,
    expected,
    paid,
    missing,
    shortfallCents: centsOf(missing),
    broughtForwardCents: hours.broughtForwardCents,
    deferredCents: hours.deferred.grossCents,
    setAsideCents: allowances.setAsideCents,
  };
}

function verdictOf({ missing, surplus, wasShort }: Audit): SalaryCheck['verdict'] {
  if (centsOf(missing) > 0) return 'short';
  if (wasShort) return 'madeUp';
  return surplus.minutes > 0 ? 'partial' : 'right';
}
