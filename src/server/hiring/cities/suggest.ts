import { communesBy, type Commune } from './communes';
import { nameKey } from './nameKey';

const SUGGESTIONS = 10;
const INDEXED_LENGTHS = [1, 2, 3];

const spelled = new Map<Commune, string>();

/** Every word that finds a commune, each after a space. */
function wordsOf(commune: Commune): string {
  if (!spelled.has(commune)) {
    const words = ['', ...commune.keys, commune.department.toLowerCase(), ...commune.postcodes];
    spelled.set(commune, words.join(' ').replace(/ saint(e?)\b/g, '$& st$1'));
  }
  return spelled.get(commune)!;
}

const withWordStarting = communesBy((commune) =>
  wordsOf(commune)
    .trim()
    .split(' ')
    .flatMap((word) => INDEXED_LENGTHS.map((length) => word.slice(0, length))),
);

/**
 * The communes in which each typed word starts a word of the name, the department or a postcode.
 * All those of that very name come first, then those that start with it, the larger first.
 */
export function suggestCities(typed: string): Commune[] {
  const key = nameKey(typed);
  const words = key.split(' ');
  const starts = words.map((word) => ` ${word}`);
  const matches = words
    .map((word) => withWordStarting(word.slice(0, INDEXED_LENGTHS.length)))
    .reduce((fewest, communes) => (communes.length < fewest.length ? communes : fewest))
    .filter((commune) => starts.every((start) => wordsOf(commune).includes(start)));
  const named = matches.filter(({ keys }) => keys[0] === key);
  const begun = matches.filter(({ keys }) => startsName(key, keys[0]!)).slice(0, SUGGESTIONS);
  const ranked = new Set([...named, ...begun, ...matches.slice(0, SUGGESTIONS)]);
  return [...ranked].slice(0, Math.max(SUGGESTIONS, named.length));
}

/** People leave out the article of Le Havre and La Rochelle. */
function startsName(typed: string, name: string): boolean {
  return name.startsWith(typed) || name.replace(/^(l|le|la|les) /, '').startsWith(typed);
}
