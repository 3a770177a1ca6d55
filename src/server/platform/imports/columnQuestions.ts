import { plainWords } from '@shared/plainWords';
import { isNameless } from '../sheets/rows';
import type { ColumnSurvey, Survey } from '../sheets/survey';
import type { Columns } from './columns';
import { SAYS_COUNT, type Headings } from './headers';
import { IGNORE, questionOf, type Question } from './questions';

/** Headers over figures that are neither hours nor money. */
const SAYS_IDENTIFIER =
  /^(n|no|num|numero|code|id|ref|reference|siret|siren|nir|badge|tel|telephone)\b|^(semaine|sem|week|annee|year|mois|month|agence|client|service|ligne|index|unnamed \d+)$/;
const SAYS_MEALS = /^(paniers?|repas|tickets?|titres?)\b/;
/** A day has no more meals than this, and no meal is paid so little. */
const MEALS_A_DAY = 2;

export function ignoredColumns({ columns }: Survey, headings: Headings): string[] {
  return [...columns]
    .filter(([header, { filled }]) => !headings.nameOf(header) && (filled || !isNameless(header)))
    .map(([header]) => header);
}

/** What must be settled before the rows can be read. */
export function columnQuestions(columns: Columns, headings: Headings, survey: Survey): Question[] {
  const offered = Object.entries(columns).flatMap(([name, { offeredAs }]) =>
    offeredAs ? [[name, offeredAs] as const] : [],
  );
  return [...survey.columns].flatMap(([header, found]) => {
    const name = headings.nameOf(header);
    if (name) return columns[name]!.read.doubt?.(header, found) ?? [];
    if (offered.length === 0 || !mayHoldHoursOrMoney(header, found)) return [];
    return questionOf(
      header,
      {
        fr: `La colonne "${header}" semble contenir des heures ou des montants (${found.figure}). Que contient-elle ?`,
        en: `The column "${header}" seems to hold hours or money (${found.figure}). What does it hold?`,
      },
      {
        ...Object.fromEntries(offered),
        [IGNORE]: {
          fr: 'L’ignorer : elle est déjà comptée, ou sans effet sur la paie',
          en: 'Ignore it: it is already counted, or has no bearing on pay',
        },
      },
    );
  });
}

function mayHoldHoursOrMoney(header: string, { figure, largestCount }: ColumnSurvey): boolean {
  if (!figure) return false;
  if (largestCount === Infinity) return true;
  const words = plainWords(header);
  if (SAYS_MEALS.test(words) && largestCount <= MEALS_A_DAY) return false;
  return (
    !SAYS_IDENTIFIER.test(words) && !(SAYS_COUNT.test(words) && !/\b(h|hs|heures?)\b/.test(words))
  );
}
