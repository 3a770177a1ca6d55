import { distance } from 'fastest-levenshtein';
import { lookup } from './lookup';
import { allPlaces, type Place } from './places';

const ONE_SLIP_FROM = 4;
const TWO_SLIPS_FROM = 8;
/** A smaller place needs its first letter right, which keeps the comparisons few. */
const WELL_KNOWN = 10_000;

const withShape = lookup(allPlaces, ({ names, renown }) =>
  names.map((name) => `${renown < WELL_KNOWN ? name[0] : ''}:${name.length}`),
);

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
  const shapes = [-2, -1, 0, 1, 2]
    .filter((extra) => Math.abs(extra) <= allowed)
    .flatMap((extra) => [`:${typed.length + extra}`, `${typed[0]}:${typed.length + extra}`]);

  const found = new Map<Place, number>();
  for (const shape of shapes) {
    for (const place of withShape(shape)) {
      const name = place.names.find((each) => slipsBetween(typed, each) <= allowed);
      if (name) found.set(place, slipsBetween(typed, name));
    }
  }
  return [...found].map(([place, slips]) => ({ place, slips }));
}
