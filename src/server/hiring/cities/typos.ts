import { distance } from 'fastest-levenshtein';
import { lookup } from './lookup';
import { allPlaces, type Place } from './places';

const ONE_SLIP_FROM = 4;
const TWO_SLIPS_FROM = 8;
/** A smaller place needs the right first letter and nearly the right length, to keep comparisons few. */
const WELL_KNOWN = 10_000;

function allNames(): { name: string; place: Place }[] {
  return allPlaces().flatMap((place) => place.names.map((name) => ({ name, place })));
}

const withShape = lookup(allNames, ({ name, place }) => [
  `${place.renown < WELL_KNOWN ? name[0] : ''}:${name.length}`,
]);

function lettersOf(text: string): string {
  return [...text].sort().join('');
}

/** Two letters swapped are one slip. */
function slipsBetween(typed: string, name: string): number {
  const edits = distance(typed, name);
  return edits === 2 && lettersOf(typed) === lettersOf(name) ? 1 : edits;
}

/** The places whose name is a slip or two away from a `nameKey`. */
export function misspeltAs(typed: string): { place: Place; slips: number }[] {
  if (typed.length < ONE_SLIP_FROM) return [];
  const allowed = typed.length < TWO_SLIPS_FROM ? 1 : 2;
  const lengths = (slips: number): number[] =>
    Array.from({ length: 2 * slips + 1 }, (_, index) => typed.length - slips + index);
  return [
    ...lengths(allowed).map((length) => `:${length}`),
    ...lengths(1).map((length) => `${typed[0]}:${length}`),
  ]
    .flatMap((shape) => withShape(shape).filter(({ name }) => slipsBetween(typed, name) <= allowed))
    .map(({ name, place }) => ({ place, slips: slipsBetween(typed, name) }));
}
