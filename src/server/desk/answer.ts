import type { FastifyError, FastifyReply } from 'fastify';
import { Content } from '../platform/http/endpoint';
import { loggedRefusal } from '../platform/http/errors';
import { send } from '../platform/http/send';
import { deskPage } from './kit/layout';
import { linkButton, row } from './kit/parts';
import { deskRefusals } from './kit/refusals';
import type { DeskRoute, Outcome, Visit } from './kit/route';
import { COOKIES } from './plugins';
import { addressPage, SIGN_IN_PATH } from './staff/signIn';

const WATCH_SECONDS = 2;
const NOTICE_SECONDS = 30;

export function answer(
  { say, notice }: Visit,
  reply: FastifyReply,
  outcome: Outcome,
): FastifyReply {
  if ('to' in outcome) {
    if (outcome.token) reply.setCookie(COOKIES.token, outcome.token);
    if (outcome.token === null) reply.clearCookie(COOKIES.token);
    if (outcome.notice)
      reply.setCookie(COOKIES.notice, say(outcome.notice), { maxAge: NOTICE_SECONDS });
    return reply.redirect(outcome.to, 303);
  }
  if (notice) reply.clearCookie(COOKIES.notice);
  if (!(outcome instanceof Content))
    return send(reply.header('refresh', WATCH_SECONDS), outcome.watched);
  // Should a browser show a download all the same, it does so in an origin of its own.
  if (outcome.fileName)
    reply.helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: { defaultSrc: ["'none'"], sandbox: [] },
      },
    });
  return send(reply, outcome);
}

export async function answerFailure(
  visit: Visit,
  reply: FastifyReply,
  route: DeskRoute,
  error: FastifyError,
): Promise<FastifyReply> {
  const isForged = String(error.code).startsWith('FST_CSRF');
  const refusal = isForged ? deskRefusals.form_expired() : loggedRefusal(error, reply.request);
  const refused = { ...visit, refusal, notice: undefined };
  if (refusal.status === 401) {
    return answer(
      visit,
      reply,
      route.method === 'GET' ? { to: SIGN_IN_PATH } : addressPage(refused),
    );
  }
  return answer(
    visit,
    reply,
    (refusal.status !== 403 && (await formAgain(refused, route))) || refusalPage(refused),
  );
}

/** Nothing if there is no form, or if what it was about is gone. */
async function formAgain(visit: Visit, { formPage }: DeskRoute): Promise<Outcome | undefined> {
  try {
    return await formPage?.(visit);
  } catch {
    return undefined;
  }
}

function refusalPage(visit: Visit): Content {
  return deskPage(visit, {
    under: 'queue',
    title: { fr: 'Ce n’est pas possible', en: 'That cannot be done' },
    body: row(
      linkButton(visit, '/desk', { fr: 'Revenir au bureau', en: 'Back to the desk' }, 'primary'),
    ),
  });
}
