import { and, desc, eq, lt, not, sql } from 'drizzle-orm';
import { parseOrRefuse } from '@shared/api/refusals';
import type { Format } from '@shared/format';
import type { Translated } from '@shared/language';
import { agencyMessageRoutes } from '@shared/messages/agencyRoutes';
import { subjectTitle } from '@shared/messages/subject';
import { answering, noting } from '../identity/queue/choices';
import { defineQueueKind } from '../identity/queue/kind';
import type { Context } from '../platform/context';
import { answerMessage, closeMessage } from './agency';
import { messages, type MessageRow } from './tables';

const EARLIER_SHOWN = 4;

export const AUTHOR_NAMES: Record<MessageRow['author'], Translated> = {
  user: { fr: 'Reçu', en: 'Received' },
  agency: { fr: 'Répondu', en: 'Answered' },
};

/** Like the salary itself, what is said of it is closed to recruiters. */
export const isAboutPay = sql`(${messages.about} ->> 'kind' is not distinct from 'salary')`;

async function earlierExchange(
  { db }: Context,
  message: MessageRow,
  format: Format,
): Promise<string> {
  const earlier = await db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.profileId, message.profileId),
        lt(messages.createdAt, message.createdAt),
        message.about?.kind === 'salary' ? undefined : not(isAboutPay),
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

const general = defineQueueKind({
  name: 'messages',
  title: { fr: 'Message', en: 'Message' },
  role: 'recruiter',
  rank: 'normal',
  table: messages,
  waiting: () => and(eq(messages.status, 'open'), not(isAboutPay)),
  since: messages.createdAt,
  sender: { profileId: messages.profileId },
  async describe(message, format, reader) {
    const { id, about } = message;
    return {
      summary: about ? subjectTitle(about, format) : 'Message',
      facts: [
        ['Message', message.text],
        [{ fr: 'Fichier', en: 'File' }, message.attachmentName],
        [
          { fr: 'Avant ce message', en: 'Before this message' },
          await earlierExchange(reader, message, format),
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
  },
});

export const messageQueue = [
  general,
  defineQueueKind({
    ...general,
    name: 'pay-messages',
    title: { fr: 'Message sur une paie', en: 'Message about a salary' },
    role: 'payroll',
    waiting: () => and(eq(messages.status, 'open'), isAboutPay),
  }),
];
