import { lookup } from './lookup';
import { allPlaces, type Place } from './places';

const INDEXED_LENGTHS = [1, 2, 3, 4];

// Thousands of places have a word in S. With these bounds, no text costs much more than another.
const MAX_EXAMINED = 1000;
const MAX_FOUND = 100;

const spelled = new Map<Place, string>();

/** Every word that finds a place, each after a space. */
function wordsOf(place: Place): string {
  if (!spelled.has(place)) {
    const { names, formerNames, department, numbers } = place;
    const words = ['', ...names, ...formerNames, department.toLowerCase(), ...numbers];
    spelled.set(place, words.join(' ').replace(/ saint(e?)\b/g, '$& st$1'));
  }
  return spelled.get(place)!;
}

const withWordStarting = lookup(allPlaces, (place) =>
  wordsOf(place)
    .trim()
    .split(' ')
    .flatMap((word) => INDEXED_LENGTHS.map((length) => word.slice(0, length))),
);

/** Whether each typed word starts a word of the place's names, its department or a postcode. */
export function hasWordsStarting(words: string[]): (place: Place) => boolean {
  const starts = [...new Set(words)].map((word) => ` ${word}`);
  return (place) => starts.every((start) => wordsOf(place).includes(start));
}

/** The best known of the places that `hasWordsStarting` accepts. */
export function withWordsStarting(words: string[]): Place[] {
  return words
    .map((word) => withWordStarting(word.slice(0, INDEXED_LENGTHS.length)))
    .reduce((fewest, places) => (places.length < fewest.length ? places : fewest))
    .slice(0, MAX_EXAMINED)
    .filter(hasWordsStarting(words))
    .slice(0, MAX_FOUND);
}
