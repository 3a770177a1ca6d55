import { groupBy } from '@shared/lists';
import { stemOf, wordsOf } from '../words/french';
import { PHRASES, TRADES, type Trade } from './trades';

const OWN_NAMES = TRADES.map((trade) => ({ words: wordsOf(trade.name), trades: [trade] }));
const OTHER_NAMES_BY_INITIAL = groupBy(
  PHRASES.map(({ words, nameOf, activityOf }) => ({ words, trades: [...nameOf, ...activityOf] })),
  ({ words }) => words[0]![0],
);

/**
 * The trades that someone who has typed this much may mean, in three groups: those whose name
 * starts so, those with another name that starts so, and those whose name holds these words.
 */
export function tradesBegunBy(text: string): Trade[][] {
  const typed = wordsOf(text).map((word) => ({ word, stem: stemOf(word) }));
  const [first] = typed;
  if (!first) return [TRADES];

  const begins = ({ word, stem }: typeof first, whole: string): boolean =>
    whole.startsWith(word) || whole.startsWith(stem);
  const holdsAll = ({ words }: { words: string[] }): boolean =>
    typed.every((term) => words.some((word) => begins(term, word)));
  const startsSo = (name: { words: string[] }): boolean =>
    begins(first, name.words[0]!) && holdsAll(name);

  const others = OTHER_NAMES_BY_INITIAL.get(first.word[0]) ?? [];
  return [OWN_NAMES.filter(startsSo), others.filter(startsSo), OWN_NAMES.filter(holdsAll)].map(
    (names) => names.flatMap(({ trades }) => trades),
  );
}
