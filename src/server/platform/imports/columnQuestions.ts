import type { Translated } from '@shared/language';
import { plainWords } from '@shared/plainWords';
import { isNameless, type Sheet } from '../sheets/rows';
import type { ColumnSurvey, Survey } from '../sheets/survey';
import type { Columns } from './columns';
import { SAYS_COUNT, type Headings } from './headers';
import { IGNORE, plainId, questionOf, type Question } from './questions';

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

type Choices = Record<string, Translated>;

/** What must be settled before the rows can be read. */
export function columnQuestions(
  columns: Columns,
  headings: Headings,
  { headers }: Sheet,
  survey: Survey,
): Question[] {
  const offered: Choices = Object.fromEntries(
    Object.entries(columns).flatMap(([name, { offeredAs }]) =>
      offeredAs ? [[name, offeredAs]] : [],
    ),
  );
  const filled = [...survey.columns].flatMap(([header, found]) => (found.filled ? header : []));
  // The objects of a JSON file may each have their own name for a column.
  const sideBySide = filled.filter((header) => headers.includes(header));
  return filled.flatMap((header) => {
    const [name, found] = [headings.nameOf(header), survey.columns.get(header)!];
    if (!name) {
      const bearsOnPay = Object.keys(offered).length > 0 && mayHoldHoursOrMoney(header, found);
      return bearsOnPay ? aboutFigures(header, found, offered) : [];
    }
    const { read, offeredAs } = columns[name]!;
    const rival =
      !offeredAs &&
      sideBySide.includes(header) &&
      sideBySide.find(
        (other) => headings.nameOf(other) === name && plainId(other) !== plainId(header),
      );
    return [
      rival ? aboutRivals(header, rival, name, found.figure ? offered : {}) : [],
      read.doubt?.(header, found) ?? [],
    ].flat();
  });
}

function aboutFigures(header: string, { figure }: ColumnSurvey, offered: Choices): Question {
  return questionOf(
    header,
    {
      fr: `La colonne "${header}" semble contenir des heures ou des montants (${figure}). Que contient-elle ?`,
      en: `The column "${header}" seems to hold hours or money (${figure}). What does it hold?`,
    },
    {
      ...offered,
      [IGNORE]: {
        fr: 'L’ignorer : elle est déjà comptée, ou sans effet sur la paie',
        en: 'Ignore it: it is already counted, or has no bearing on pay',
      },
    },
  );
}

/** "Jour" and "Date" both name the day, and "Heures (matin)" and "Heures (soir)" the hours. */
function aboutRivals(header: string, rival: string, name: string, offered: Choices): Question {
  return questionOf(
    header,
    {
      fr: `"${header}" et "${rival}" sont deux noms de la même colonne. Que faire de "${header}" ?`,
      en: `"${header}" and "${rival}" are two names for the same column. What should be done with "${header}"?`,
    },
    {
      [name]: { fr: 'La lire : c’est la bonne', en: 'Read it: it is the right one' },
      ...offered,
      [IGNORE]: { fr: 'L’ignorer', en: 'Ignore it' },
    },
  );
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
