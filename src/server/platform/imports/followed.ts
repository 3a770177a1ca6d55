import type { Translated } from '@shared/language';
import type { Columns } from './columns';
import { headingsOf, type Headings } from './headers';
import { interviewWith, plainId, type Followed, type Interview } from './questions';

const READ = { fr: 'Lue', en: 'Read' };
const IGNORED = { fr: 'Ignorée', en: 'Ignored' };

/** The answers that bore on a file which has been read. Those about its columns come first. */
export function answersFollowed(
  columns: Columns,
  headings: Headings,
  headers: string[],
  interview: Interview,
): Followed[] {
  const unanswered = headingsOf(columns, interviewWith({}));

  function fateOf(header: string): Translated {
    const name = headings.nameOf(header);
    if (!name) return IGNORED;
    const {
      offeredAs,
      aliases: [usual = name],
    } = columns[name]!;
    if (offeredAs) return offeredAs;
    if (name === unanswered.nameOf(header)) return READ;
    return { fr: `Lue comme la colonne "${usual}"`, en: `Read as the column "${usual}"` };
  }

  // A column that has its answer seldom raises its question again, so it is worded here.
  const ofQuestions = interview.followed();
  const ofColumns = headers
    .filter((header) => interview.answerTo(header) && !ofQuestions.has(plainId(header)))
    .map((header) => ({
      about: { fr: `Colonne "${header}"`, en: `Column "${header}"` },
      answer: fateOf(header),
    }));
  return [...ofColumns, ...ofQuestions.values()];
}
