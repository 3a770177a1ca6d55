import { sql } from 'drizzle-orm';
import { slotName, type Slot } from '@shared/hiring/documents/document';
import { plainWords } from '@shared/plainWords';
import { CERTIFICATE_KEY, IS_CERTIFICATE } from '../../hiring/documents/tables';
import type { Visit } from '../kit/route';

/** A trade certificate as some workers spell it, or the driving licence, or the medical check. */
export interface Certificate {
  key: string;
  name: string;
}

/** All that the agency has validated. It steps through their index from one spelling to the next. */
export async function knownCertificates({ db, language }: Visit): Promise<Certificate[]> {
  const first = sql`select ${CERTIFICATE_KEY} as key, type, label from documents where ${IS_CERTIFICATE}`;
  const { rows } = await db.execute<Slot & { key: string }>(sql`
    with recursive known as (
      (${first} order by 1 limit 1)
      union all
      select next.* from known, lateral (${first} and ${CERTIFICATE_KEY} > known.key order by 1 limit 1) next
    ) select * from known`);
  return rows.map((row) => ({ key: row.key, name: slotName(row, language) }));
}

/** "caces 3" finds "CACES R489 cat. 3" and "Caces3", and not "CACES R389 cat. 1". */
export function answersTo({ name }: Certificate, typed: string): boolean {
  const held = wordsOf(name);
  return wordsOf(typed).every((word) =>
    held.some((one) => (/\d/.test(word) ? one === word : one.startsWith(word))),
  );
}

function wordsOf(text: string): string[] {
  return plainWords(text).match(/\d+|[^\d ]+/g) ?? [];
}
