import { and, eq, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Page } from '@shared/api/list';
import { messageSchema, type Message } from '@shared/messages/message';
import type { Subject } from '@shared/messages/subject';
import type { AccountContext } from '../identity/access/callers';
import type { ProfileRow } from '../identity/profiles/tables';
import { payQueries } from '../pay/check/tables';
import { mapPage, readPage } from '../platform/db/page';
import { messages } from './tables';

/** What was said while an account was linked is about that worker, so unlinking hides it. */
export function isShownTo({ id, workerRef }: ProfileRow): SQL | undefined {
  const ofThisWorker = workerRef === null ? undefined : eq(messages.workerRef, workerRef);
  return and(eq(messages.profileId, id), or(isNull(messages.workerRef), ofThisWorker));
}

// A union pairs its columns by position, so these three keep the same order.
const MESSAGE = {
  id: messages.id,
  author: messages.author,
  text: messages.text,
  attachmentKey: messages.attachmentKey,
  attachmentName: messages.attachmentName,
  about: messages.about,
  status: messages.status,
  createdAt: messages.createdAt,
  answersId: messages.answersId,
};
const PAY_QUERY = {
  id: payQueries.id,
  author: sql<Message['author']>`'user'`,
  text: payQueries.message,
  attachmentKey: sql<string | null>`null::uuid`,
  attachmentName: sql<string | null>`null::text`,
  about: sql<Subject | null>`jsonb_build_object('kind', 'salary', 'id', ${payQueries.salaryId}, 'name', ${payQueries.period})`,
  status: sql<Message['status']>`${payQueries.status}`,
  createdAt: payQueries.createdAt,
  answersId: sql<string | null>`null::uuid`,
};
const PAY_ANSWER = {
  ...PAY_QUERY,
  author: sql<Message['author']>`'agency'`,
  text: sql<string>`${payQueries.answer}`,
  status: sql<Message['status']>`'closed'`,
  createdAt: sql<string>`${payQueries.answeredAt}`,
  answersId: sql<string | null>`${payQueries.id}`,
};

/** Pay queries stay in their own table, and are read here as a message and its answer. */
export async function readConversation(
  { db, profile }: AccountContext,
  cursor: string | undefined,
): Promise<Page<Message>> {
  const isOwnQuery = sql`${payQueries.workerRef} = ${profile.workerRef}`;
  const said = unionAll(
    db.select(MESSAGE).from(messages).where(isShownTo(profile)),
    db.select(PAY_QUERY).from(payQueries).where(isOwnQuery),
    db
      .select(PAY_ANSWER)
      .from(payQueries)
      .where(and(isOwnQuery, isNotNull(payQueries.answer))),
  ).as('said');
  const page = await readPage(db.select().from(said).$dynamic(), {
    by: { createdAt: said.createdAt, id: said.id, author: said.author },
    cursor,
  });
  // A pay query and its answer are one row, and each needs an id of its own.
  return mapPage(page, (one) =>
    one.id === one.answersId ? { ...one, id: `${one.id}-answer` } : one,
  );
}

/** People's own words are theirs, so the export keeps those that unlinking hides from the app. */
export async function exportMessages({ db, profile }: AccountContext): Promise<Message[]> {
  const isOwnWords = and(eq(messages.profileId, profile.id), eq(messages.author, 'user'));
  const rows = await db
    .select()
    .from(messages)
    .where(or(isShownTo(profile), isOwnWords))
    .orderBy(messages.createdAt);
  return messageSchema.array().parse(rows);
}
