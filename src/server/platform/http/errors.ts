import type { FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import { formatFor } from '@shared/format';
import { rootError } from '../config/log';
import { expectedByDatabase } from '../db/dataExceptions';
import { isDatabaseTimeout } from '../db/timeouts';
import { languageOf } from './language';

/** The constraint that a write breaks when its account has been deleted meanwhile. */
const OWNER_KEY = /_profile_id_profiles_id_fk$/;

/** What an error is answered with. One that is our own fault is logged. */
export function loggedRefusal(error: unknown, request: FastifyRequest): Refusal {
  const refusal = refusalFor(error);
  if (refusal.status >= 500) {
    request.log.error(
      { err: error, method: request.method, route: request.routeOptions.url },
      'a request failed',
    );
  }
  return refusal;
}

export function answerError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = loggedRefusal(error, request);
  if (refusal.status === 401) reply.header('www-authenticate', 'Bearer');
  void reply
    .code(refusal.status)
    .removeHeader('content-disposition')
    .type('application/json')
    .send(refusal.body(formatFor(languageOf(request))));
}

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (isDatabaseTimeout(error)) return commonRefusals.server_busy();
  const {
    code = '',
    constraint = '',
    statusCode = 500,
  } = rootError(error) as {
    code?: string;
    constraint?: string;
    statusCode?: number;
  };
  const expected = expectedByDatabase(code);
  if (expected) return commonRefusals.invalid({ expected });
  if (OWNER_KEY.test(constraint)) return commonRefusals.not_found();
  if (statusCode === 413) return commonRefusals.body_too_large();
  return statusCode < 500 ? commonRefusals.bad_request() : commonRefusals.server_error();
}
