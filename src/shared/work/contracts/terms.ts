import type { z } from 'zod';
import { plainWords } from '../../plainWords';
import { assignmentSchema } from '../assignments/assignment';
import type { Premium } from '../wages/premiums';
import type { PlannedShift } from '../wages/shifts';

/** What a contract keeps of its assignment, as it was when the contract was sent. */
export const keptTermsSchema = assignmentSchema.pick({
  proposalRef: true,
  renews: true,
  title: true,
  client: true,
  contractType: true,
  address: true,
  city: true,
  lat: true,
  lng: true,
  startAt: true,
  endAt: true,
  hourlyRateCents: true,
  rates: true,
  premiums: true,
  shifts: true,
  payRules: true,
});
export type KeptTerms = z.infer<typeof keptTermsSchema>;

/** The type is optional because a phone may hold a contract that was stored without it. */
export const termsSchema = keptTermsSchema
  .omit({ proposalRef: true, lat: true, lng: true })
  .partial({ contractType: true });
export type Terms = z.infer<typeof termsSchema>;

const premiumKey = ({ label, kind, per, cents, percent }: Premium): string =>
  [plainWords(label), kind, per, cents, percent].join();

const shiftKey = ({ date, start, end, breakMinutes }: PlannedShift): string =>
  [date, start, end, breakMinutes].join();

/** What each term comes down to, whatever order its lists were sent in. */
const SUBSTANCE = {
  job: ({ title, client }) => [title, client],
  contractType: ({ contractType }) => contractType,
  start: ({ startAt }) => startAt,
  end: ({ endAt }) => endAt,
  rate: ({ hourlyRateCents }) => hourlyRateCents,
  raises: ({ rates }) => rates.map(({ from, hourlyRateCents }) => [from, hourlyRateCents]).sort(),
  premiums: ({ premiums }) => premiums.map(premiumKey).sort(),
  place: (terms) => plainWords(placeOf(terms)),
  payRules: ({ payRules }) => Object.entries(payRules).sort(),
  renews: ({ renews }) => renews,
} satisfies Record<string, (terms: Terms) => unknown>;

export type Term = keyof typeof SUBSTANCE | 'shifts';

export function changedTerms(sent: Terms, now: Terms): Term[] {
  const changed = Object.entries(SUBSTANCE)
    .filter(([, of]) => JSON.stringify(of(sent)) !== JSON.stringify(of(now)))
    .map(([term]) => term as Term);
  // Shifts are planned week by week, so only one that was moved or dropped is a change.
  const planned = new Set(now.shifts.map(shiftKey));
  return sent.shifts.every((shift) => planned.has(shiftKey(shift)))
    ? changed
    : [...changed, 'shifts'];
}

export function keepsPremiums(promised: Premium[], given: Premium[]): boolean {
  const keys = given.map(premiumKey);
  return promised.every((premium) => keys.includes(premiumKey(premium)));
}

/** The address, with its city where the agency gave that apart. One with a postcode is whole. */
export function placeOf({ address, city }: Pick<Terms, 'address' | 'city'>): string {
  return !city || /\b\d{5}\b/.test(address) || namesCity(address, city)
    ? address
    : `${address}, ${city}`;
}

export function namesCity(address: string, city: string): boolean {
  const spaced = (text: string): string =>
    ` ${plainWords(text)} `.replace(/ st(e?) /g, ' saint$1 ');
  return spaced(address).includes(spaced(city));
}
