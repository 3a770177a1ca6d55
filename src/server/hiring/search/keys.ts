import type { ContractType, Schedule, Sector, WorkingTime } from '@shared/hiring/offers/offer';
import { plainWords } from '@shared/plainWords';
import { DAY_MS, HOUR_MS, type Instant } from '@shared/time';
import type { Trade } from '../trades/trades';

// An entry's keys are the stems of its offer, and these. No stem starts with a sign.

export function titleKey(stem: string): string {
  return `^${stem}`;
}

export function companyKey(stem: string): string {
  return `=${stem}`;
}

const LEGAL_FORMS = new Set(['sa', 'sas', 'sasu', 'sarl', 'eurl']);
const MAX_NAME_LENGTH = 100;

/** A company's whole name, small words included. One word has none: "Boulanger" is a trade first. */
export function companyNameKey(name: string): string | null {
  const words = plainWords(name)
    .split(' ')
    .filter((word) => !LEGAL_FORMS.has(word));
  return words.length > 1 ? `==${words.join('_').slice(0, MAX_NAME_LENGTH)}` : null;
}

export function tradeKey({ number }: Trade): string {
  return `$${number}`;
}

export function mainTradeKey({ number }: Trade): string {
  return `$$${number}`;
}

/** A word of a title that does not name the offer's trade, and so must be able to find it. */
export function unexplainedKey(stem: string): string {
  return `?${stem}`;
}

export type Fact = ContractType | WorkingTime | Sector | Schedule | 'beginners' | 'noLicence';

export function factKey(fact: Fact): string {
  return `%${fact}`;
}

/** All the pay from this many euros an hour up shares one key. */
const TOP_EUROS = 25;

function eurosOf(hourlyCents: number): number {
  return Math.min(Math.floor(hourlyCents / 100), TOP_EUROS);
}

export function payKey(hourlyCents: number): string {
  return `+${eurosOf(hourlyCents)}`;
}

/** The keys of this pay and of any higher one. */
export function payKeysFrom(hourlyCents: number): string[] {
  const first = eurosOf(hourlyCents);
  return Array.from({ length: TOP_EUROS - first + 1 }, (_, euros) => `+${first + euros}`);
}

/** By the code of a commune or of a department. */
export function placeKey(code: string): string {
  return `~${code}`;
}

export function cellKey(cell: number): string {
  return `@${cell}`;
}

/** Days start at midnight in a French summer, so today's keys take in little of yesterday. */
function dayOf(instant: Instant): number {
  return Math.floor((Date.parse(instant) + 2 * HOUR_MS) / DAY_MS);
}

export function dayKey(instant: Instant): string {
  return `#${dayOf(instant)}`;
}

/** The keys of every day that a span touches. */
export function dayKeys(from: Instant, until: Instant): string[] {
  const first = dayOf(from);
  return Array.from({ length: dayOf(until) - first + 1 }, (_, days) => `#${first + days}`);
}
