import type { z } from 'zod';
import type { Format } from '../format';
import type { Translated } from '../language';

/** What a value should have been. The first ones bear the name of a zod type or format. */
const EXPECTED = {
  string: { fr: 'Il faut du texte.', en: 'This must be text.' },
  number: { fr: 'Il faut un nombre.', en: 'This must be a number.' },
  int: { fr: 'Il faut un nombre sans virgule.', en: 'This must be a whole number.' },
  boolean: { fr: 'Il faut vrai ou faux.', en: 'This must be true or false.' },
  array: { fr: 'Il faut une liste.', en: 'This must be a list.' },
  object: { fr: 'Il faut un objet JSON.', en: 'This must be a JSON object.' },
  uuid: { fr: 'Cet identifiant est incomplet ou abîmé.', en: 'This id is incomplete or damaged.' },
  date: {
    fr: 'Il faut une date qui existe, comme 2027-01-31.',
    en: 'This must be a real date, such as 2027-01-31.',
  },
  datetime: {
    fr: 'Il faut une date, une heure et un fuseau, comme 2027-01-31T08:00:00+01:00.',
    en: 'This must be a date, a time and an offset, such as 2027-01-31T08:00:00+01:00.',
  },
  month: { fr: 'Il faut un mois, comme 2027-01.', en: 'This must be a month, such as 2027-01.' },
  time: { fr: 'Il faut une heure, comme 08:30.', en: 'This must be a time, such as 08:30.' },
  year: { fr: 'L’année doit aller de 1900 à 2199.', en: 'The year must be from 1900 to 2199.' },
  timeZone: {
    fr: 'Il faut un fuseau horaire, comme Europe/Paris.',
    en: 'This must be a time zone, such as Europe/Paris.',
  },
  postcode: { fr: 'Un code postal a 5 chiffres.', en: 'A postcode has 5 digits.' },
  place: { fr: 'Aucun lieu n’a ce code.', en: 'No place has this code.' },
  trade: { fr: 'Ce métier n’est pas dans notre liste.', en: 'This trade is not in our list.' },
  romeCode: {
    fr: 'Il faut un code ROME, comme N1101.',
    en: 'This must be a ROME code, such as N1101.',
  },
  centsOrPercent: { fr: 'Donnez soit cents, soit percent.', en: 'Give either cents or percent.' },
  anotherRecord: {
    fr: 'Un élément ne peut pas se désigner lui-même.',
    en: 'A record cannot name itself.',
  },
  interviewStatus: {
    fr: 'Un entretien ne va qu’avec le statut interview.',
    en: 'An interview only goes with the status interview.',
  },
  nothing: { fr: 'Ce champ doit rester vide ici.', en: 'This field must be left empty here.' },
  cursor: {
    fr: 'Il faut le nextCursor de la page précédente.',
    en: 'This must be the nextCursor of the page before.',
  },
  oneLine: { fr: 'Écrivez sur une seule ligne.', en: 'Write this on a single line.' },
  storable: {
    fr: 'Ce texte contient un caractère illisible. Tapez-le au lieu de le coller.',
    en: 'This text holds an unreadable character. Type it instead of pasting it.',
  },
  smallerNumber: { fr: 'Un nombre est trop grand.', en: 'A number is too large.' },
  shorterText: { fr: 'Un texte est trop long.', en: 'A text is too long.' },
  wellFormed: {
    fr: 'Un identifiant, un nombre ou une date est mal écrit.',
    en: 'An id, a number or a date is not written correctly.',
  },
} satisfies Record<string, Translated>;
export type Expected = keyof typeof EXPECTED;

/** Why a value is not valid. It travels in the refusal, so that the app can word it too. */
export type Cause =
  | { expected: Expected }
  | { oneOf: string[] }
  | { bound: 'min' | 'max'; limit: number; of: keyof typeof MEASURES };

const MEASURES = {
  number: { fr: 'La valeur', en: 'The value' },
  string: { fr: 'Le nombre de caractères', en: 'The number of characters' },
  array: { fr: 'Le nombre d’éléments', en: 'The number of items' },
};

/** The last argument of a `refine` or a `regex`, which would otherwise name no cause. */
export function expecting(expected: Expected): { error: string } {
  return { error: expected };
}

export function causeOf(issue: z.core.$ZodIssue): Cause | undefined {
  switch (issue.code) {
    case 'invalid_type':
      return named(issue.expected);
    case 'invalid_format':
      return named(issue.message) ?? named(issue.format);
    case 'invalid_value':
      return { oneOf: issue.values.map(String) };
    case 'invalid_union':
      return issue.errors.flat().map(causeOf).find(Boolean);
    case 'too_small':
      return { bound: 'min', limit: Number(issue.minimum), of: measureOf(issue.origin) };
    case 'too_big':
      return { bound: 'max', limit: Number(issue.maximum), of: measureOf(issue.origin) };
    default:
      return named(issue.message);
  }
}

/** Gives nothing for a cause that only a later server knows. */
export function wordCause(cause: Cause, format: Format): Translated | undefined {
  if ('oneOf' in cause) {
    const choices = cause.oneOf.join(', ');
    return { fr: `Choisissez parmi\u00a0: ${choices}.`, en: `Choose one of: ${choices}.` };
  }
  if (!('bound' in cause)) return EXPECTED[cause.expected];
  const { fr, en } = MEASURES[cause.of];
  const limit = format.number(cause.limit);
  return cause.bound === 'min'
    ? { fr: `${fr} doit être de ${limit} au moins.`, en: `${en} must be at least ${limit}.` }
    : { fr: `${fr} doit être de ${limit} au plus.`, en: `${en} must be at most ${limit}.` };
}

function named(name: string): Cause | undefined {
  return Object.hasOwn(EXPECTED, name) ? { expected: name as Expected } : undefined;
}

function measureOf(origin: string): keyof typeof MEASURES {
  return origin === 'string' || origin === 'array' ? origin : 'number';
}
