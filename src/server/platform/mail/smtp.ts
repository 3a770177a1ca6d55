import { createTransport } from 'nodemailer';
import type { Settings } from '../config/settings';
import type { MailKind, MailSender } from '../context/adapters';

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|::1)$/;
const CONNECT_MS = 20_000;
const IDLE_MS = 10_000;
/**
 * A mail that is given up on may have been taken all the same, and then goes twice. So the wait is
 * nearly as long as its job may last.
 */
const SEND_MS: Record<MailKind, number> = { code: 55_000, notice: 240_000 };

/** Codes have connections of their own, so they wait behind no other mail. */
export function connectionsFor(kind: MailKind, { SMTP_CONNECTIONS }: Settings): number {
  const forCodes = Math.max(2, Math.floor(SMTP_CONNECTIONS / 4));
  return kind === 'code' ? forCodes : SMTP_CONNECTIONS - forCodes;
}

export function smtpSender(settings: Settings): MailSender {
  const pools = { code: openPool('code', settings), notice: openPool('notice', settings) };
  const { hostname } = new URL(settings.PUBLIC_URL);

  return {
    async send({ id, kind, to, subject, text, unsubscribeUrl }) {
      const headers = unsubscribeUrl
        ? {
            'List-Unsubscribe': `<${unsubscribeUrl}>`,
            'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
          }
        : undefined;
      await pools[kind].sendMail({
        from: settings.MAIL_FROM,
        to: { name: '', address: to },
        messageId: `<${id}@${hostname}>`,
        subject,
        text,
        headers,
        signal: AbortSignal.timeout(SEND_MS[kind]),
      });
    },
    close: () => Object.values(pools).forEach((pool) => pool.close()),
  };
}

function openPool(kind: MailKind, settings: Settings): ReturnType<typeof createTransport> {
  // Read here and not by nodemailer, which would let the URL's query turn TLS off.
  const { protocol, hostname, port, username, password } = new URL(settings.SMTP_URL);
  const host = hostname.replace(/[[\]]/g, '');
  const local = LOOPBACK.test(host);
  return createTransport({
    host,
    port: port ? Number(port) : undefined,
    secure: protocol === 'smtps:',
    requireTLS: !local,
    ignoreTLS: local,
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    pool: true,
    maxConnections: connectionsFor(kind, settings),
    // Enough for a kept connection that the server has closed. Further tries are the job's.
    maxRequeues: 1,
    idleTimeout: IDLE_MS,
    connectionTimeout: CONNECT_MS,
    greetingTimeout: SEND_MS.code,
  });
}
