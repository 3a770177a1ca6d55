import { createHash } from 'node:crypto';
import cookie, { type CookieSerializeOptions } from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Services } from '../platform/context';
import type { SafeHtml } from '../platform/pages/page';
import { STYLE } from '../platform/pages/style';
import { DESK_STYLES } from './kit/styles';

export const COOKIES = { token: 'jalon_desk', language: 'jalon_language', notice: 'jalon_notice' };

/** What a site with cookies needs, and the API does not. It applies to `desk`'s routes alone. */
export async function registerPlugins(
  desk: FastifyInstance,
  { settings, keyring }: Services,
): Promise<void> {
  // `lax`, so that the link in a branch's mail finds its reader signed in.
  const cookieOpts: CookieSerializeOptions = {
    path: '/desk',
    httpOnly: true,
    sameSite: 'lax',
    secure: settings.PUBLIC_URL.startsWith('https:'),
  };
  await desk.register(cookie, { parseOptions: cookieOpts });
  await desk.register(csrfProtection, {
    cookieOpts,
    getUserInfo: formOwner,
    csrfOpts: { hmacKey: keyring.digest('desk forms') },
  });

  desk.removeContentTypeParser([
    'application/x-www-form-urlencoded',
    'application/json',
    'text/plain',
  ]);
  await desk.register(formBody);

  // The policy that the API sets on every answer would otherwise win over this one.
  desk.addHook(
    'onRequest',
    async (_request, reply) => void reply.removeHeader('content-security-policy'),
  );
  await desk.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: [STYLE, ...DESK_STYLES].map(hashSource),
        imgSrc: ["'self'"],
        formAction: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // It binds the whole domain, so it is left to the proxy that holds the certificate.
    strictTransportSecurity: false,
    xFrameOptions: { action: 'deny' },
  });
}

/** A form is only good for the sign-in under which it was shown. */
export function formOwner({ cookies }: FastifyRequest): string {
  return cookies[COOKIES.token] || 'signed out';
}

function hashSource(style: SafeHtml): string {
  const rules = String(style).replace(/<\/?style>/g, '');
  return `'sha256-${createHash('sha256').update(rules).digest('base64')}'`;
}
