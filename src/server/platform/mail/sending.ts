import { and, eq, gt } from 'drizzle-orm';
import { rootError } from '../config/log';
import type { Settings } from '../config/settings';
import type { Context, Services } from '../context';
import type { OutgoingMail } from '../context/adapters';
import { createPace, type Pace } from '../lanes/pace';
import { connectionsFor } from './smtp';
import { outbox } from './tables';

/** Before these, a refusal is about our own account or settings, and not about the mail. */
const ABOUT_THE_MAIL = ['RCPT TO', 'DATA'];
const SIGN_IN_FIRST = 530;

/** What a mail's job records: the reply code, if the mail was refused for good. */
export type Sent = { refused?: number };

/** Throws only where another try could succeed. */
export async function sendMail(
  { mail: sender, noticePace, log }: Context,
  mail: OutgoingMail,
): Promise<Sent> {
  try {
    await sender.send(mail);
    if (mail.kind === 'notice') noticePace.taken();
    return {};
  } catch (err) {
    const { command = '', responseCode = 0 } = rootError(err);
    const aboutTheMail = ABOUT_THE_MAIL.includes(command) && responseCode !== SIGN_IN_FIRST;
    if (aboutTheMail && responseCode >= 500) {
      log.warn({ err }, 'a mail was refused for good');
      return { refused: responseCode };
    }
    if (mail.kind === 'notice') noticePace.putOff();
    throw err;
  }
}

export function createNoticePace(settings: Settings): Pace {
  return createPace({
    // Each connection has its next mail ready.
    maxAtOnce: 2 * connectionsFor('notice', settings),
    perMinute: settings.SMTP_NOTICES_PER_MINUTE,
  });
}

/** A server that puts mail off may be counting it, so what it will take goes to the codes first. */
export async function noticesAtOnce({ db, clock, noticePace }: Services): Promise<number> {
  const atOnce = noticePace.atOnce();
  if (atOnce === 0 || !noticePace.isRecovering()) return atOnce;
  const waitingCodes = and(eq(outbox.kind, 'code'), gt(outbox.expiresAt, clock().toISOString()));
  return (await db.$count(outbox, waitingCodes)) > 0 ? 0 : atOnce;
}
