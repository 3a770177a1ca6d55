import { eq } from 'drizzle-orm';
import type { Translated } from '@shared/language';
import { DAY_MS, shiftInstant, type Instant } from '@shared/time';
import type { Context } from '../context';
import type { Mail } from '../context/adapters';
import { only } from '../db/rows';
import { enqueue, type Job } from '../jobs/job';
import { outbox } from './tables';

/** A mail in both languages, before it is addressed. */
export type Letter = Translated<Omit<Mail, 'to'>>;

const LABEL = 'mail';
/** Longer than a job is tried. */
const KEPT_MS = 7 * DAY_MS;

export const mailJob: Job<{ mailId: string }> = {
  name: 'send-mail',
  timeoutSeconds: 60,
  async run({ db, keyring, mail, now }, { mailId }) {
    const [waiting] = await db.select().from(outbox).where(eq(outbox.id, mailId));
    if (waiting && waiting.expiresAt >= now) {
      await mail.send(JSON.parse(keyring.open(waiting.sealed, LABEL).toString()) as Mail);
    }
    await db.delete(outbox).where(eq(outbox.id, mailId));
  },
};

/** Sends once the transaction commits. Mail with a deadline goes first, and never after it. */
export async function queueMail(ctx: Context, mail: Mail, deadline?: Instant): Promise<string> {
  const expiresAt = deadline ?? shiftInstant(ctx.now, KEPT_MS);
  const sealed = ctx.keyring.seal(Buffer.from(JSON.stringify(mail)), LABEL);
  const queued = await ctx.db
    .insert(outbox)
    .values({ recipient: ctx.keyring.digest(LABEL, mail.to), sealed, expiresAt })
    .returning({ mailId: outbox.id });
  await enqueue(ctx, mailJob, only(queued), deadline ? 'urgent' : 'normal');
  return only(queued).mailId;
}

/** Takes back a mail that has not left yet, by the id that `queueMail` gave. */
export async function cancelMail({ db }: Context, mailId: string): Promise<void> {
  await db.delete(outbox).where(eq(outbox.id, mailId));
}

export async function cancelMailTo({ db, keyring }: Context, address: string): Promise<void> {
  await db.delete(outbox).where(eq(outbox.recipient, keyring.digest(LABEL, address)));
}
