import { cityRefusals } from '@shared/hiring/cities/refusals';
import { lookup } from './lookup';
import { nameKey } from './nameKey';
import { allPlaces, type Place } from './places';
import { firstLabelsOf } from './resolve';
import { misspeltAs } from './typos';
import { hasWordsStarting, withWordsStarting } from './words';

const SUGGESTIONS = 10;

/** Of those who mean a place, the share who would type it this way. */
const FIT = {
  whole: 1,
  /** "Aix" for Aix-en-Provence. */
  firstWords: 1 / 5,
  firstLetters: 1 / 50,
  otherWords: 1 / 100,
  slip: 1 / 300,
};

/** La Rochelle is not put in doubt by a hamlet of that name. Valence is, by a small town. */
const BEYOND_DOUBT = 50;

/** A department or a postcode, beside a name or alone. */
const NUMBER = /^(\d+|2[ab])$/;

interface Guess {
  place: Place;
  fit: number;
}

export interface Suggestions {
  places: Place[];
  /** The text can only mean the first place, so it may be taken without asking. */
  certain: boolean;
}

const calledExactly = lookup(allPlaces, ({ names, numbers }) => [...names, ...numbers]);

/** The places that a text may mean, the likeliest first. All those of that very name are among them. */
export function suggestPlaces(typed: string): Suggestions {
  const key = nameKey(typed);
  const words = key.split(' ');
  const numbers = words.filter((word) => NUMBER.test(word));
  // The number of "Lyon 3" is part of its name.
  const name =
    calledExactly(key).length > 0 ? key : words.filter((word) => !NUMBER.test(word)).join(' ');

  const called = calledExactly(name).filter(hasWordsStarting(words));
  const fits = new Map<Place, number>();
  if (called.length === 0) {
    const isThere = hasWordsStarting(numbers);
    for (const { place, slips } of misspeltAs(name)) {
      if (isThere(place)) fits.set(place, FIT.slip ** slips);
    }
  }
  for (const place of withWordsStarting(words)) fits.set(place, partialFit(name, place));
  for (const place of called) fits.set(place, FIT.whole);

  const guesses = [...fits]
    .map(([place, fit]) => ({ place, fit }))
    .sort((a, b) => b.fit * b.place.renown - a.fit * a.place.renown);
  return {
    places: guesses
      .filter(({ fit }, rank) => rank < SUGGESTIONS || fit === FIT.whole)
      .map(({ place }) => place),
    certain: isCertain(name, guesses),
  };
}

function partialFit(typed: string, { names }: Place): number {
  if (names.some((name) => name.startsWith(`${typed} `))) return FIT.firstWords;
  return names.some((name) => name.startsWith(typed)) ? FIT.firstLetters : FIT.otherWords;
}

function isCertain(name: string, [first, ...others]: Guess[]): boolean {
  if (!first) return false;
  if (first.fit === FIT.whole) {
    return others.every(
      ({ place, fit }) => fit < FIT.whole || place.renown * BEYOND_DOUBT < first.place.renown,
    );
  }
  const inFull = first.fit === FIT.firstWords || first.place.formerNames.includes(name);
  return inFull && others.every(({ fit }) => fit <= FIT.slip);
}

/** The one place that a user's text means. It refuses rather than guess. */
export function resolvePlace(typed: string): Place {
  const { places, certain } = suggestPlaces(typed);
  if (certain) return places[0]!;
  if (places.length === 0) throw cityRefusals.place_unknown({ place: typed });
  const refusal = places.length > 1 ? cityRefusals.place_ambiguous : cityRefusals.place_unsure;
  throw refusal({ place: typed, among: firstLabelsOf(places) });
}
