import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { until } from './until';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  headers: string[];
  at: Date;
}

export interface Inbox {
  url: string;
  /** Oldest first. */
  mails: ReceivedMail[];
  /** Waits for the oldest mail to that address which has not been opened yet. */
  nextMail(to: string, subject?: RegExp): Promise<ReceivedMail>;
  nextCode(to: string): Promise<string>;
  stop(): Promise<void>;
}

/**
 * A real SMTP server on loopback that keeps what it is sent. It answers once `onMail` has ended,
 * with a refusal if that throws.
 */
export async function startInbox({
  port = 0,
  onMail,
}: { port?: number; onMail?(mail: ReceivedMail): unknown } = {}): Promise<Inbox> {
  const mails: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream)
        .then(async ({ subject = '', text = '', headerLines }) => {
          const to = envelope.rcptTo.map(({ address }) => address).join(', ');
          const mail = {
            to,
            subject,
            text,
            headers: headerLines.map(({ line }) => line),
            at: new Date(),
          };
          await onMail?.(mail);
          mails.push(mail);
        })
        .then(() => done(), done);
    },
  });
  // A sender that hangs up in mid-message must not take the inbox down.
  smtp.on('error', () => undefined);
  const socket = smtp.listen(port, '127.0.0.1');
  await once(socket, 'listening');

  const opened = new WeakSet<ReceivedMail>();
  async function nextMail(to: string, subject = /./): Promise<ReceivedMail> {
    const mail = await until(`a mail to ${to}`, () =>
      mails.find((one) => one.to === to && subject.test(one.subject) && !opened.has(one)),
    );
    opened.add(mail);
    return mail;
  }

  return {
    nextMail,
    nextCode: async (to) => (await nextMail(to, /^\d{6} /)).subject.slice(0, 6),
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    mails,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
