import type { Language, Translated } from '@shared/language';
import type { Sheet } from '../sheets/rows';
import type { Survey } from '../sheets/survey';
import type { Fit } from './recognise';

/** What a file calls a field of the API, if any of its columns stands for it. */
export type Blame = (field: string) => Translated | undefined;

export function blameIn({ kind, headings }: Fit, { headersVary }: Sheet, survey: Survey): Blame {
  const { columns, madeFrom = {} } = kind;
  const headersOf = (names: string[]): string[] =>
    [...survey.columns.keys()].filter((header) => names.includes(headings.nameOf(header) ?? ''));

  return (field) => {
    // A field may be a path, such as `premiums.0.cents` or `days.2.minutes`.
    const name = [field, ...field.split('.')].find((part) => part in columns || part in madeFrom);
    if (!name) return undefined;
    const own = headersOf([name]);
    const others = madeFrom[name] ?? [];
    const suspects = own.length === 0 || others.includes(name) ? headersOf(others) : own;
    if (suspects.length > 0) return { fr: suspects.join(' ou '), en: suspects.join(' or ') };
    const column = columns[name];
    if (!column) return undefined;
    const usual = headersVary ? name : (column.aliases[0] ?? name);
    return { fr: `Colonne "${usual}" absente`, en: `Missing column "${usual}"` };
  };
}

/** Puts the column at fault before a reason. */
export function blaming(column: string | Translated | undefined, reason: Translated): Translated {
  if (!column) return reason;
  const named = (language: Language): string =>
    typeof column === 'string' ? column : column[language];
  return { fr: `${named('fr')} : ${reason.fr}`, en: `${named('en')}: ${reason.en}` };
}
