import type { Instant } from '@shared/time';
import type { Context } from '../context';
import { enqueue, type Job } from '../jobs/job';
import type { Mail } from './sender';

const LABEL = 'mail';

export const mailJob: Job<{ sealed: string; uselessAfter: Instant | null }> = {
  name: 'send-mail',
  async run({ keyring, mail, now }, { sealed, uselessAfter }) {
    if (uselessAfter !== null && uselessAfter < now) return;
    const plain = keyring.open(Buffer.from(sealed, 'base64'), LABEL);
    await mail.send(JSON.parse(plain.toString()) as Mail);
  },
};

/** Sends once the transaction commits. It waits encrypted: it holds an address, often a code. */
export function queueMail(
  ctx: Context,
  mail: Mail,
  uselessAfter: Instant | null = null,
): Promise<void> {
  const sealed = ctx.keyring.seal(Buffer.from(JSON.stringify(mail)), LABEL).toString('base64');
  return enqueue(ctx, mailJob, { sealed, uselessAfter });
}
