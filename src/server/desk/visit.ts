import type { FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import { formatFor } from '@shared/format';
import { LANGUAGES, type Language } from '@shared/language';
import { MEGABYTE } from '@shared/platform/files/rules';
import type { Domain } from '../identity/access/domain';
import { contextOf, type Services } from '../platform/context';
import { languageOf } from '../platform/http/language';
import type { Typed } from '../platform/pages/field';
import { deskRefusals } from './kit/refusals';
import type { DeskRoute, DroppedFile, Visit } from './kit/route';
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

/** Reads a form that has files. Its other fields become the request's body, as any form's do. */
export async function receiveFiles(
  request: FastifyRequest,
  allowed: NonNullable<DeskRoute['takesFiles']>,
): Promise<DroppedFile[]> {
  const maxBytes = allowed.megabytes * MEGABYTE;
  const limits = { fileSize: maxBytes + 1, fields: 20, fieldSize: 1000, parts: allowed.count + 21 };
  const fields = new Map<string, string>();
  const dropped: DroppedFile[] = [];
  let arrived = 0;
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') {
        fields.set(part.fieldname, String(part.value));
        continue;
      }
      const chunks: Buffer[] = [];
      for await (const chunk of part.file) {
        arrived += chunk.length;
        if (arrived > maxBytes || dropped.length >= allowed.count)
          throw deskRefusals.too_many_files(allowed);
        chunks.push(chunk);
      }
      if (part.filename) dropped.push({ name: part.filename, content: Buffer.concat(chunks) });
    }
  } catch (error) {
    throw error instanceof Refusal ? error : commonRefusals.bad_request().at('file');
  } finally {
    // A browser reads no answer until it has sent everything.
    request.raw.unpipe().resume();
  }
  request.body = Object.fromEntries(fields);
  return dropped;
}
