import { groupBy, sumOf } from '../../lists';
import { allowancesOn } from '../../work/wages/calculation';
import type { Doubt } from '../account/doubt';
import { unpaidOf, type Entry } from '../account/entries';
import { roundingCents } from '../account/rounding';
import type { Settlement } from '../account/settlement';
import type { Note } from './figures';

const DATED: readonly Doubt['code'][] = ['holiday_unpaid', 'ended_early'];

/** `held` are the allowances, not due yet, of the engagements that ended with this run. */
export function notesOf({ run, spare }: Settlement, held: readonly Entry[]): Note[] {
  const rounding = roundingCents(run.paid.minutes);
  const open = run.doubts.filter(isOpen);
  const unchecked = [spare.premiumsCents, spare.expensesCents].filter(
    (cents) => cents > 2 * rounding,
  );
  const notes: Note[] = [
    ...[...groupBy(open, ({ code }) => code)].map(([code, doubts]) => ({
      code,
      cents: withAllowances(doubts),
      dates: DATED.includes(code) ? [...new Set(doubts.map(({ date }) => date))].sort() : [],
    })),
    {
      code: 'allowance_waiting',
      cents: unpaidOf(held) > rounding ? waitingCents(held) : 0,
      dates: [],
    },
    { code: 'premiums_unchecked', cents: sumOf(unchecked, (cents) => cents), dates: [] },
  ];
  return notes.filter(({ cents }) => cents > 0);
}

/** The length of a day off is a guess, so a holiday that got most of it was paid. */
function isOpen({ code, cents, unpaidCents }: Doubt): boolean {
  if (unpaidCents === cents) return true;
  return unpaidCents > (code === 'holiday_unpaid' ? cents / 2 : 100);
}

function withAllowances(doubts: readonly Doubt[]): number {
  const byRules = groupBy(doubts, ({ rules }) => `${rules.ifmPercent} ${rules.iccpPercent}`);
  return sumOf([...byRules.values()], (same) => {
    const { ifmCents, iccpCents } = allowancesOn(unpaidOf(same), same[0].rules);
    return unpaidOf(same) + ifmCents + iccpCents;
  });
}

function waitingCents(held: readonly Entry[]): number {
  const undecided = held.filter(
    ({ heldBy, unpaidCents }) => heldBy === 'pending' && unpaidCents > 0,
  );
  const offers = [...new Set(undecided.map(({ engagement }) => engagement))]
    .flatMap(({ postings }) => postings.flatMap(({ allowances }) => allowances))
    .filter(({ choice }) => choice === 'pending');
  return (
    sumOf(offers, ({ amountCents }) => amountCents) +
    unpaidOf(held.filter(({ heldBy }) => heldBy === null || heldBy === 'sequel'))
  );
}
