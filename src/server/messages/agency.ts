import { and, eq, getTableColumns } from 'drizzle-orm';
import type { ChangesQuery } from '@shared/api/agencyRoutes';
import type { Page } from '@shared/api/list';
import { linkTo } from '@shared/links';
import type { ReceivedMessage } from '@shared/messages/agencyRoutes';
import { messageRefusals } from '@shared/messages/refusals';
import { signal } from '../identity/live/signal';
import { notify, type Notice } from '../identity/notifications/notify';
import { lockProfile } from '../identity/profiles/lock';
import { profiles } from '../identity/profiles/tables';
import type { Context } from '../platform/context';
import { readChanges } from '../platform/db/page';
import { changeRow, found, only } from '../platform/db/rows';
import { messages } from './tables';

/** The answer itself may speak of pay or of health, so it is only read in the app. */
const ANSWERED: Notice = {
  topic: 'messages',
  link: linkTo('Messages'),
  wording: () => ({
    fr: { title: 'L’agence vous a répondu', body: 'Son message vous attend dans Jalon.' },
    en: { title: 'The agency has answered you', body: 'Its message is waiting in Jalon.' },
  }),
};

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
function withAccounts({ db }: Context) {
  return db
    .select({ ...getTableColumns(messages), account: profiles })
    .from(messages)
    .innerJoin(profiles, eq(profiles.id, messages.profileId))
    .$dynamic();
}

export function listMessageChanges(
  ctx: Context,
  query: ChangesQuery,
): Promise<Page<ReceivedMessage>> {
  return readChanges(withAccounts(ctx), messages, query);
}

export async function readMessage(ctx: Context, id: string): Promise<ReceivedMessage> {
  return found(await withAccounts(ctx).where(eq(messages.id, id)));
}

/** A message can be answered several times. The same words again add nothing. */
export async function answerMessage(
  ctx: Context,
  id: string,
  text: string,
): Promise<ReceivedMessage> {
  const { db, now } = ctx;
  const asked = await readMessage(ctx, id);
  const account = await lockProfile(ctx, asked.account.id);
  const { id: profileId, workerRef } = account;
  // What follows an answer belongs to the first message too, which decides who may read it.
  const answersId = asked.answersId ?? id;
  const [repeat] = await withAccounts(ctx).where(
    and(
      eq(messages.profileId, profileId),
      eq(messages.answersId, answersId),
      eq(messages.text, text),
    ),
  );
  if (repeat) return repeat;
  if (asked.workerRef !== null && asked.workerRef !== workerRef)
    throw messageRefusals.sender_unlinked();

  const written = { profileId, workerRef, text, about: asked.about, answersId };
  const answer = only(
    await db
      .insert(messages)
      .values({ ...written, author: 'agency', status: 'closed', createdAt: now, updatedAt: now })
      .returning(),
  );
  if (asked.author === 'user') await changeRow(ctx, messages, id, { status: 'answered' });
  await notify(ctx, { profileId }, ANSWERED);
  return { ...answer, account };
}

export async function closeMessage(ctx: Context, id: string): Promise<ReceivedMessage> {
  const { id: profileId } = await lockProfile(ctx, (await readMessage(ctx, id)).account.id);
  const message = await readMessage(ctx, id);
  if (message.status !== 'open') return message;
  await signal(ctx, { profileId });
  return { ...message, ...(await changeRow(ctx, messages, id, { status: 'closed' })) };
}
