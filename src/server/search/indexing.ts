import type { Offer } from '@shared/offers/offer';
import type { Database } from '../db/client';

import { withBothForms } from './abbreviations';
import { stemOf, wordsOf } from './french';
import { learn } from './lexicon';
import { pointAt } from './sphere';
import { traitsOf } from './traits';

/** Makes search find these offers as they now read. Call it in the transaction that wrote them. */
export async function indexOffers(db: Database, offers: Offer[]): Promise<void> {
  if (offers.length === 0) return;
  const words = new Map<string, { word: string; stem: string; uses: number }>();
  function stemsOf(text: string): string[] {
    return withBothForms(
      wordsOf(text).map((word) => {
        const known = words.get(word) ?? { word, stem: stemOf(word), uses: 0 };
        if (known.uses++ === 0) words.set(word, known);
        return known.stem;
      }),
    );
  }
  const texts = offers.map(({ title, company, city, description }) => ({
    title: stemsOf(title),
    rest: stemsOf([company, city, description].join('\n')),
  }));
  const stems = new Set(texts.flatMap(({ title, rest }) => [...title, ...rest]));
  const ids = await learn(db, [...stems], [...words.values()]);

  const entries = offers.map((offer, at) => {
    const title = texts[at]!.title.map((stem) => ids.get(stem)!);
    const rest = texts[at]!.rest.map((stem) => ids.get(stem)!);
    return {
      offer_id: offer.id,
      published: Date.parse(offer.publishedAt),
      expires: offer.expiresAt ? Date.parse(offer.expiresAt) : 'Infinity',
      ...pointAt(offer),
      traits: traitsOf(offer),
      keys: `{${[...new Set([...title.map((id) => -id), ...title, ...rest])]}}`,
    };
  });
  await unindexOffers(
    db,
    offers.map(({ id }) => id),
  );
  await db.$client.query(
    'insert into search_entries select * from json_populate_recordset(null::search_entries, $1)',
    [JSON.stringify(entries)],
  );
}

export async function unindexOffers(db: Database, ids: string[]): Promise<void> {
  await db.$client.query('delete from search_entries where offer_id = any($1)', [ids]);
}
