import { and, eq } from 'drizzle-orm';
import { commonRefusals } from '@shared/api/refusals';
import type { Message, MessageInput } from '@shared/messages/message';
import { DAY_MS } from '@shared/time';
import type { AccountContext } from '../identity/access/callers';
import { recordEvent } from '../identity/events/events';
import { attachUpload } from '../identity/files/attach';
import { signal } from '../identity/live/signal';
import { lockProfile } from '../identity/profiles/lock';
import { only } from '../platform/db/rows';
import { spend, type RateLimit } from '../platform/limits/spend';
import { isShownTo } from './conversation';
import { findSubject } from './subjects';
import { messages } from './tables';

/** Anyone can open an account, and each message is a card on the agency's desk. */
const MESSAGES: RateLimit = { name: 'messages in a day', max: 100, windowMs: DAY_MS };

export async function sendMessage(
  ctx: AccountContext,
  { text, attachmentKey, about }: MessageInput,
): Promise<Message> {
  const { db, now } = ctx;
  if (!text && !attachmentKey) throw commonRefusals.required().at('text');
  const sender = await lockProfile(ctx, ctx.profile.id);
  const { id: profileId, workerRef } = sender;
  const subject = about ? await findSubject(ctx, sender, about) : null;

  let attachmentName = null;
  if (attachmentKey) {
    // A phone that missed the answer sends its queued upload again, perhaps days later.
    const isSame = and(eq(messages.attachmentKey, attachmentKey), eq(messages.text, text));
    const [sent] = await db
      .select()
      .from(messages)
      .where(and(isShownTo(sender), isSame));
    if (sent) return sent;
    const upload = {
      storageKey: attachmentKey,
      field: 'attachmentKey',
      purpose: 'message',
    } as const;
    attachmentName = (await attachUpload(ctx, upload, { agencyMayRead: true })).fileName;
  }
  await spend(ctx, MESSAGES, profileId);

  const written = { profileId, workerRef, text, attachmentKey, attachmentName, about: subject };
  const message = only(
    await db
      .insert(messages)
      .values({ ...written, author: 'user', status: 'open', createdAt: now, updatedAt: now })
      .returning(),
  );
  await recordEvent(ctx, 'message.sent', {
    messageId: message.id,
    profileId,
    ...(workerRef && { workerRef }),
  });
  await signal(ctx, { profileId });
  return message;
}
