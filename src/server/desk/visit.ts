import type { FastifyReply, FastifyRequest } from 'fastify';
import { formatFor } from '@shared/format';
import { LANGUAGES, type Language } from '@shared/language';
import type { Domain } from '../identity/access/domain';
import { contextOf, type Services } from '../platform/context';
import { languageOf } from '../platform/http/language';
import type { Typed } from '../platform/pages/field';
import type { Visit } from './kit/route';
import { COOKIES, formOwner } from './plugins';

const YEAR_SECONDS = 365 * 24 * 3600;

type Sent = Partial<Record<string, string | string[]>>;

/** All that is known of a request before the database is asked who sent it, and its body is read. */
export function visitOf(
  services: Services,
  domains: Domain[],
  request: FastifyRequest,
  reply: FastifyReply,
): Visit {
  const query = typedIn(request.query);
  const language = chosenLanguage(query.lang, request, reply);
  let csrfToken: string | undefined;
  return {
    ...contextOf(services),
    ip: request.ip,
    language,
    staff: null,
    token: request.cookies[COOKIES.token] ?? '',
    domains,
    format: formatFor(language),
    say: (words) => (typeof words === 'string' ? words : words[language]),
    url: request.url,
    params: request.params as Visit['params'],
    query,
    typed: {},
    ticked: (name) => [...new Set([((request.body ?? request.query) as Sent)[name] ?? []].flat())],
    dropped: [],
    csrfToken: () => (csrfToken ??= reply.generateCsrf({ userInfo: formOwner(request) })),
    notice: request.cookies[COOKIES.notice],
  };
}

/** The one just asked for, else the one last asked for, else the browser's. */
function chosenLanguage(
  asked: string | undefined,
  request: FastifyRequest,
  reply: FastifyReply,
): Language {
  const chosen = LANGUAGES.find(
    (language) => language === (asked ?? request.cookies[COOKIES.language]),
  );
  if (asked && chosen) reply.setCookie(COOKIES.language, chosen, { maxAge: YEAR_SECONDS });
  return chosen ?? languageOf(request);
}

export function typedIn(sent: unknown): Typed {
  const texts = Object.entries((sent ?? {}) as Sent).map(([name, value = '']) => [
    name,
    // A browser sends each line break as two characters.
    [value].flat()[0]?.replaceAll('\r\n', '\n').trim(),
  ]);
  return Object.fromEntries(texts.filter(([, text]) => text)) as Typed;
}
