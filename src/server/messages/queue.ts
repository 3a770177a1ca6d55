import { and, desc, eq, lt, not, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { parseOrRefuse } from '@shared/api/refusals';
import type { Format } from '@shared/format';
import type { Translated } from '@shared/language';
import { agencyMessageRoutes } from '@shared/messages/agencyRoutes';
import { subjectTitle } from '@shared/messages/subject';
import { answering, noting } from '../identity/queue/choices';
import { defineQueueKind, type QueueKind } from '../identity/queue/kind';
import type { Context } from '../platform/context';
import { answerMessage, closeMessage } from './agency';
import { messages, type MessageRow } from './tables';

const EARLIER_SHOWN = 4;

export const AUTHOR_NAMES: Record<MessageRow['author'], Translated> = {
  user: { fr: 'Reçu', en: 'Received' },
  agency: { fr: 'Répondu', en: 'Answered' },
};

const asked = alias(messages, 'asked');

function hasWorkersFile({ workerRef, attachmentName }: typeof messages | typeof asked): SQL {
  return sql`(${workerRef} is not null and ${attachmentName} is not null)`;
}

/**
 * Closed to recruiters: what is said of a salary, what a worker sends with a file, which may be
 * a sick note or bank details, and the answers to it.
 */
export const isForPayroll = sql`(
  ${messages.about} ->> 'kind' is not distinct from 'salary'
  or ${hasWorkersFile(messages)}
  or exists (
    select from ${messages} ${asked}
    where ${asked.id} = ${messages.answersId} and ${hasWorkersFile(asked)}
  )
)`;

async function earlierExchange(
  { db }: Context,
  message: MessageRow,
  format: Format,
  readable: SQL | undefined,
): Promise<string> {
  const earlier = await db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.profileId, message.profileId),
        lt(messages.createdAt, message.createdAt),
        readable,
      ),
    )
    .orderBy(desc(messages.createdAt))
    .limit(EARLIER_SHOWN);
  return earlier
    .reverse()
    .map(({ author, createdAt, text }) =>
      [AUTHOR_NAMES[author][format.language], format.shortDate(createdAt), text].join(' · '),
    )
    .join('\n');
}

/** A message's card, with those of the earlier ones that its reader may see. */
function describing(readable?: SQL): QueueKind<typeof messages>['describe'] {
  return async (message, format, reader) => {
    const { id, about } = message;
    return {
      summary: about ? subjectTitle(about, format) : 'Message',
      facts: [
        ['Message', message.text],
        [{ fr: 'Fichier', en: 'File' }, message.attachmentName],
        [
          { fr: 'Avant ce message', en: 'Before this message' },
          await earlierExchange(reader, message, format, readable),
        ],
      ],
      fileKey: message.attachmentKey,
      choices: [
        answering((ctx, typed) =>
          answerMessage(ctx, id, parseOrRefuse(agencyMessageRoutes.answer.body, typed).answer),
        ),
        noting((ctx) => closeMessage(ctx, id)),
      ],
    };
  };
}

const general = defineQueueKind({
  name: 'messages',
  title: { fr: 'Message', en: 'Message' },
  role: 'recruiter',
  rank: 'normal',
  table: messages,
  waiting: () => and(eq(messages.status, 'open'), not(isForPayroll)),
  since: messages.createdAt,
  sender: { profileId: messages.profileId },
  describe: describing(not(isForPayroll)),
});

export const messageQueue = [
  general,
  defineQueueKind({
    ...general,
    name: 'pay-messages',
    title: { fr: 'Message pour la paie', en: 'Message for payroll' },
    role: 'payroll',
    table: messages,
    waiting: () => and(eq(messages.status, 'open'), isForPayroll),
    describe: describing(),
  }),
];
