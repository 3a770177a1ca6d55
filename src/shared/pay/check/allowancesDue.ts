import { sumOf } from '../../lists';
import { isWithin, shiftDay, type Day } from '../../time';
import { minutesOf } from '../../work/wages/calculation';
import { ALLOWANCE_LINES, type AllowanceAmounts } from './figures';
import { roundingCents } from './hoursDue';
import { earnedIn, payoutDay, totalOf, type PayRun, type Work } from './ledger';

/** What one run hands to the next. */
export interface AllowanceCarry {
  /** Paid ahead for assignments that still run. */
  onAccount: AllowanceAmounts;
  /** Payouts that the worker chose after the assignment's last pay period. */
  postponed: (AllowanceAmounts & { dueOn: Day })[];
  /** Moved to savings by the worker, and shown by no summary yet. */
  unreportedSavingsCents: number;
}

export const NO_CARRY: AllowanceCarry = {
  onAccount: { ifmCents: 0, iccpCents: 0 },
  postponed: [],
  unreportedSavingsCents: 0,
};

export interface AllowancesDue {
  expected: AllowanceAmounts;
  toleranceCents: number;
  setAsideCents: number;
  carry: AllowanceCarry;
}

interface Before {
  carry: AllowanceCarry;
  expected: AllowanceAmounts;
  surplus: AllowanceAmounts;
}

/**
 * The IFM and ICCP that a run owes: those of the assignments that end within it. They are reckoned
 * on the hours alone, which is their floor, since only some premiums count towards them.
 */
export function allowancesDue(work: readonly Work[], run: PayRun, before: Before): AllowancesDue {
  const ended = work.filter((one) => isWithin(run, one.to));
  const released = before.carry.postponed.filter(({ dueOn }) => isWithin(run, dueOn));
  const owed = [...ended.map((one) => earnedIn([one], one)), ...released];
  const toleranceCents = sumOf(ended, toleranceOf);

  const paid = totalOf(run.salaries);
  const ahead = paidAhead(work, run, before);
  const balance = amounts((line) => sumOf(owed, (one) => one[line]) - ahead[line]);
  const due = amounts((line) => Math.max(0, balance[line]));
  const { held, unreportedSavingsCents } = heldBack(ended, run, before.carry);

  // A payslip may list an allowance and then move that same money, which must not count twice.
  const heldCents = sumOf(held, (one) => one.cents);
  const listedToo =
    [paid.ifmCents, both(paid)].includes(heldCents) &&
    Math.abs(both(due) - both(paid) - heldCents) > toleranceCents;

  const expected = { ...due };
  const postponed = before.carry.postponed.filter(({ dueOn }) => dueOn > run.to);
  for (const { cents, dueOn } of listedToo ? [] : held) {
    const covered = amounts(() => 0);
    for (const line of ALLOWANCE_LINES) {
      covered[line] = Math.min(cents - both(covered), Math.max(0, expected[line] - paid[line]));
      expected[line] -= covered[line];
    }
    if (dueOn) postponed.push({ ...covered, dueOn });
  }

  const onAccount = amounts((line) => Math.max(0, -balance[line]));
  return {
    expected,
    toleranceCents,
    setAsideCents: both(due) - both(expected),
    carry: { onAccount, postponed, unreportedSavingsCents },
  };
}

/** What the agency need not pay with this run, and the day, if any, from which it must. */
function heldBack(
  ended: readonly Work[],
  run: PayRun,
  carry: AllowanceCarry,
): { held: { cents: number; dueOn: Day | null }[]; unreportedSavingsCents: number } {
  const allowances = ended.flatMap((one) => one.allowances);
  const saved = sumOf(allowances, (one) => (one.choice === 'savings' ? one.amountCents : 0));
  const unreported =
    carry.unreportedSavingsCents + saved - sumOf(run.salaries, (one) => one.savingsCents);
  const held = allowances
    .map((allowance) => ({ cents: allowance.amountCents, dueOn: payoutDay(allowance) }))
    .filter(({ dueOn }) => dueOn === null || dueOn > run.to);
  return {
    held: [{ cents: Math.max(0, -unreported), dueOn: null }, ...held],
    unreportedSavingsCents: Math.max(0, unreported),
  };
}

/**
 * Some agencies pay IFM and ICCP month by month. An excess beside an assignment's own allowances
 * more likely comes from its premiums, unless it covers all that the running ones had earned.
 */
function paidAhead(
  work: readonly Work[],
  run: PayRun,
  { carry, expected, surplus }: Before,
): AllowanceAmounts {
  if (both(surplus) === 0) return carry.onAccount;
  const running = work.filter((one) => one.from < run.from && one.to >= run.from);
  const accrued = totalOf(
    running.map((one) => earnedIn([one], { from: one.from, to: shiftDay(run.from, -1) })),
  );
  const toleranceCents = sumOf(running, toleranceOf);
  return amounts((line) => {
    const spare = carry.onAccount[line] + surplus[line];
    const monthly =
      expected[line] === 0 || carry.onAccount[line] > 0 || spare + toleranceCents >= accrued[line];
    return monthly ? Math.min(spare, accrued[line]) : 0;
  });
}

/** The allowances inherit a little over a tenth of what rounding did to the hours. */
function toleranceOf({ stretches }: Work): number {
  return Math.ceil(roundingCents(minutesOf(stretches)) / 8);
}

function amounts(of: (line: keyof AllowanceAmounts) => number): AllowanceAmounts {
  return { ifmCents: of('ifmCents'), iccpCents: of('iccpCents') };
}

function both({ ifmCents, iccpCents }: AllowanceAmounts): number {
  return ifmCents + iccpCents;
}
