import { plainWords } from '@shared/plainWords';
import { FileError } from '../sheets/faults';
import type { Columns } from './columns';
import { IGNORE, interviewWith, type Interview } from './questions';

const IN_BRACKETS = /[([][^([]*[)\]]\s*$/;
/** "Paniers (nombre)" is not the amount that "Paniers (€)" is. */
export const SAYS_COUNT = /\b(nb|nbre?|nombre|qte|quantite|count)\b(?! (d |de )?(h|heures?)\b)/;

/** Tells which of an importer's columns each of a file's headers stands for. */
export interface Headings {
  nameOf(header: string): string | undefined;
  countKnown(headers: string[]): number;
  /** The required columns that these headers lack. */
  missing(headers: string[]): string[];
}

function keyOf(header: string): string {
  return plainWords(header)
    .replace(/^(n|no|num|numero)( de| du| d)? /, 'no')
    .replaceAll(' ', '');
}

export function headingsOf(columns: Columns, interview: Interview): Headings {
  const entries = Object.entries(columns);
  const names = new Map(
    entries.flatMap(([name, { aliases }]) =>
      [name, name.replace(/Cents$/, ''), ...aliases].map(
        (header) => [keyOf(header), name] as const,
      ),
    ),
  );
  // In JSON, every row brings its own headers.
  const met = new Map<string, string | undefined>();

  function lookUp(header: string): string | undefined {
    const chosen = interview.answerTo(header);
    if (chosen === IGNORE) return undefined;
    const bare = SAYS_COUNT.test(plainWords(header)) ? header : header.replace(IN_BRACKETS, '');
    return [chosen ?? header, header, bare].map((one) => names.get(keyOf(one))).find(Boolean);
  }

  function nameOf(header: string): string | undefined {
    if (!met.has(header)) met.set(header, lookUp(header));
    return met.get(header);
  }

  return {
    nameOf,
    countKnown: (headers) => headers.filter(nameOf).length,
    missing(headers) {
      const present = headers.flatMap((header) => nameOf(header) ?? []);
      return entries
        .filter(([, { required, or }]) =>
          or ? !or.some((other) => present.includes(other)) : required,
        )
        .map(([name]) => name)
        .filter((name) => !present.includes(name));
    },
  };
}

/** A mistyped answer would be remembered, and reported as followed. */
export function requireKnownChoices(columns: Columns, given: Interview, headers: string[]): void {
  const { nameOf } = headingsOf(columns, interviewWith({}));
  for (const header of headers) {
    const chosen = given.answerTo(header) ?? IGNORE;
    if (chosen === IGNORE || nameOf(chosen)) continue;
    throw new FileError({
      fr: `"${header}" est associée à "${chosen}", qui n’est ni "${IGNORE}" ni une colonne d’un tel fichier.`,
      en: `"${header}" is mapped to "${chosen}", which is neither "${IGNORE}" nor a column of such a file.`,
    });
  }
}

export function requireColumns(columns: Columns, headings: Headings, headers: string[]): void {
  const missing = headings.missing(headers);
  if (missing.length === 0) return;
  const usual = (name: string): string | undefined => columns[name]!.aliases[0];
  const fr = missing.map((name) => `"${usual(name) ?? name}"`).join(', ');
  const en = missing
    .map((name) => (usual(name) ? `${name} (or "${usual(name)}")` : name))
    .join(', ');
  throw new FileError(
    headings.countKnown(headers) === 0
      ? {
          fr: `Le fichier n’est ni du JSON, ni un CSV ou un classeur à ligne d’en-tête. Il lui faut ces colonnes : ${fr}.`,
          en: `The file is neither JSON nor CSV, nor a workbook, with a header row. It needs these columns: ${en}.`,
        }
      : {
          fr: `Il manque ces colonnes au fichier : ${fr}.`,
          en: `The file lacks these columns: ${en}.`,
        },
  );
}
