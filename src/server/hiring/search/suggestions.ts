import type { Context } from '../../platform/context';
import { tradesBegunBy } from '../trades/suggest';
import { GENDER_NOTICE } from '../words/french';
import { stemsOf, termsOf } from '../words/terms';
import { titleKey } from './keys';
import { IS_SHOWN } from './plans';
import { statementFor } from './statement';
import { understand } from './understanding';

const SUGGESTIONS = 8;
/** How many offers are read to tell which trades are common, and which titles. */
const TRADE_SAMPLE = 1000;
const TITLE_SAMPLE = 100;

const COMMON_TRADES = `
  select main_trade, count(*)::int from (
    select main_trade from search_entries where ${IS_SHOWN}
    order by published_at desc limit ${TRADE_SAMPLE}
  ) sample group by 1`;

const COMMON_TITLES = `
  select (select title from offers where id = offer_id) as title from (
    select offer_id from search_entries where ${IS_SHOWN} and keys @@ (select :keys::tsquery)
    limit ${TITLE_SAMPLE}
  ) sample group by 1 order by count(*) desc, 1 limit ${2 * SUGGESTIONS}`;

type Suggest = (ctx: Context, text: string) => Promise<string[]>;

/** The trades that what has been typed so far may mean, those with most offers first. */
export const suggestTrades = orCorrected(tradeNames);

/** The same trades, then the commonest titles of open offers that hold these words. */
export const suggestTitles = orCorrected(async (ctx, text) => {
  if (termsOf(text).length === 0) return [];
  const byMeaning = new Map<string, string>();
  for (const title of [...(await tradeNames(ctx, text)), ...(await offerTitles(ctx, text))]) {
    const meaning = stemsOf(title).join();
    if (!byMeaning.has(meaning)) byMeaning.set(meaning, title);
  }
  return [...byMeaning.values()].slice(0, SUGGESTIONS);
});

/** Tries again with the text's typos corrected, if it suggests nothing as it is. */
function orCorrected(suggest: Suggest): Suggest {
  return async (ctx, text) => {
    const suggestions = await suggest(ctx, text);
    if (suggestions.length > 0) return suggestions;
    const [words] = await understand(ctx.db, [text]);
    const corrected = words!.understood.corrections.reduce(
      (result, { typed, meant }) => result.replace(typed, meant),
      text,
    );
    return corrected === text ? [] : suggest(ctx, corrected);
  };
}

async function tradeNames({ db, now }: Context, text: string): Promise<string[]> {
  const { rows } = await db.$client.query<[trade: number, count: number]>({
    ...statementFor('common trades', () => COMMON_TRADES, { now }),
    rowMode: 'array',
  });
  const counts = new Map(rows);
  const trades = tradesBegunBy(text).flatMap((group) =>
    group.toSorted((a, b) => (counts.get(b.number) ?? 0) - (counts.get(a.number) ?? 0)),
  );
  return [...new Set(trades)].slice(0, SUGGESTIONS).map(({ name }) => name);
}

async function offerTitles({ db, now }: Context, text: string): Promise<string[]> {
  // The last word may still be unfinished.
  const keys = `${stemsOf(text).map(titleKey).join('&')}:*`;
  const { rows } = await db.$client.query<{ title: string }>(
    statementFor('common titles', () => COMMON_TITLES, { now, keys }),
  );
  return rows.map(({ title }) => withoutGenderNotice(title));
}

/** Also drops the brackets and dashes that stood around it. */
function withoutGenderNotice(title: string): string {
  return title
    .replace(GENDER_NOTICE, '')
    .replace(/[([]\s*[)\]]|"/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^[ –-]+|[ ,–-]+$|(?<=-) -/g, '');
}
