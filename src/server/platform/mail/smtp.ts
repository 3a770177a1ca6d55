import { createTransport } from 'nodemailer';
import type { MailSender } from '../context/adapters';

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|::1)$/;
const TIMEOUT_MS = 20_000;

export function smtpSender(smtpUrl: string, from: string): MailSender {
  // Read here and not by nodemailer, which would let the URL's query turn TLS off.
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const host = hostname.replace(/[[\]]/g, '');
  const local = LOOPBACK.test(host);
  const transport = createTransport({
    host,
    port: port ? Number(port) : undefined,
    secure: protocol === 'smtps:',
    requireTLS: !local,
    ignoreTLS: local,
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async send({ to, subject, text, unsubscribeUrl }) {
      const headers = unsubscribeUrl
        ? {
            'List-Unsubscribe': `<${unsubscribeUrl}>`,
            'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
          }
        : undefined;
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text, headers });
    },
  };
}
