import { eq, inArray } from 'drizzle-orm';
import type { Translated } from '@shared/language';
import { DAY_MS, shiftInstant, type Instant } from '@shared/time';
import type { Context } from '../context';
import type { Mail } from '../context/adapters';
import { only } from '../db/rows';
import { enqueue, type Job } from '../jobs/job';
import type { Keyring } from '../secrets/keyring';
import { noticesAtOnce, sendMail, type Sent } from './sending';
import { connectionsFor } from './smtp';
import { outbox } from './tables';

/** A mail in both languages, before it is addressed. */
export type Letter = Translated<Omit<Mail, 'to'>>;

const LABEL = 'mail';
/** Longer than a job is tried. */
export const MAIL_KEPT_MS = 7 * DAY_MS;

export const mailJob: Job<{ mailId: string }> = {
  name: 'send-mail',
  timeoutSeconds: 60,
  atOnce: ({ settings }) => connectionsFor('code', settings),
  run: sendQueued,
};

export const noticeMailJob: Job<{ mailId: string }> = {
  name: 'send-notice',
  atOnce: noticesAtOnce,
  run: sendQueued,
};

async function sendQueued(ctx: Context, { mailId }: { mailId: string }): Promise<Sent> {
  const [waiting] = await ctx.db.select().from(outbox).where(eq(outbox.id, mailId));
  const sent =
    waiting && waiting.expiresAt >= ctx.now
      ? await sendMail(ctx, {
          ...opened(ctx.keyring, waiting.sealed),
          id: mailId,
          kind: waiting.kind,
        })
      : {};
  await cancelMail(ctx, mailId);
  return sent;
}

/**
 * Sends once the transaction commits, and gives the mail's id. Only a code has a deadline: it
 * waits behind no other mail, and never leaves late.
 */
export async function queueMail(ctx: Context, mail: Mail, deadline?: Instant): Promise<string> {
  const queued = only(
    await ctx.db
      .insert(outbox)
      .values({
        ...concealed(ctx.keyring, mail),
        kind: deadline ? 'code' : 'notice',
        expiresAt: deadline ?? shiftInstant(ctx.now, MAIL_KEPT_MS),
      })
      .returning({ mailId: outbox.id }),
  );
  await enqueue(ctx, deadline ? mailJob : noticeMailJob, queued);
  return queued.mailId;
}

/** Takes back a mail that has not left yet, by the id that `queueMail` gave. */
export async function cancelMail({ db }: Context, mailId: string): Promise<void> {
  await db.delete(outbox).where(eq(outbox.id, mailId));
}

export async function cancelMailTo({ db, keyring }: Context, address: string): Promise<void> {
  await db.delete(outbox).where(inArray(outbox.recipient, keyring.digests(LABEL, address)));
}

/** Moves the mail that is waiting to the current key. */
export async function rekeyOutbox({ db, keyring }: Context): Promise<void> {
  for (const { id, sealed } of await db.select().from(outbox)) {
    if (keyring.isCurrent(sealed)) continue;
    await db
      .update(outbox)
      .set(concealed(keyring, opened(keyring, sealed)))
      .where(eq(outbox.id, id));
  }
}

function concealed(keyring: Keyring, mail: Mail): { recipient: string; sealed: Buffer } {
  return {
    recipient: keyring.digest(LABEL, mail.to),
    sealed: keyring.seal(Buffer.from(JSON.stringify(mail)), LABEL),
  };
}

function opened(keyring: Keyring, sealed: Buffer): Mail {
  return JSON.parse(keyring.open(sealed, LABEL).toString()) as Mail;
}
