import { setTimeout } from 'node:timers/promises';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import { sql } from 'drizzle-orm';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { commonRefusals } from '@shared/api/refusals';
import { MINUTE_MS } from '@shared/time';
import type { Services } from '../context';
import { drainOnClose } from './drain';
import { answerError } from './errors';
import { serveOpenApi } from './openapi';
import { limitPublicRate } from './rateLimit';

const MAX_JSON_BYTES = 256 * 1024;
const SILENCE_MS = MINUTE_MS;
const HEALTH_MS = 3000;
const FORM_TYPE = 'application/x-www-form-urlencoded';

const SAFE_HEADERS = {
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
  'referrer-policy': 'no-referrer',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
};

/** Fastify with everything that is the same for every route. */
export async function createHttpServer({ settings, db, log }: Services): Promise<FastifyInstance> {
  const http = fastify({
    loggerInstance: log as FastifyBaseLogger,
    // An address holds search words and positions, so Fastify's own request lines are off.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: (_address, hop) => hop < settings.TRUSTED_PROXIES,
    bodyLimit: MAX_JSON_BYTES,
    connectionTimeout: SILENCE_MS,
    exposeHeadRoutes: false,
    routerOptions: { maxParamLength: 1000 },
    frameworkErrors: answerError,
  });

  // Routes are validated against the contract as they are bound; their schemas here feed OpenAPI.
  http.setValidatorCompiler(() => () => true);
  http.setSerializerCompiler(() => (data) => JSON.stringify(data));
  acceptEmptyJson(http);
  // An unsubscription is posted as a form. It stays text, so a route that wants JSON refuses it.
  http.addContentTypeParser(FORM_TYPE, { parseAs: 'string' }, http.defaultTextParser);
  http.setErrorHandler(answerError);
  http.setNotFoundHandler((request, reply) =>
    answerError(commonRefusals.not_found(), request, reply),
  );

  http.addHook('onRequest', (_request, reply, done) => {
    reply.headers(SAFE_HEADERS);
    done();
  });
  http.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.debug({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) });
    done();
  });

  drainOnClose(http);

  await limitPublicRate(http, settings);
  await http.register(multipart);
  await http.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    // For a page of JSON, setting up a stream costs more than compressing it on the spot.
    syncThreshold: 32 * 1024,
    zlibOptions: { level: 1 },
  });
  await serveOpenApi(http, settings.PUBLIC_URL);

  http.get('/health', async (_request, reply) => {
    const answered = db.execute(sql`select 1`).then(
      () => true,
      () => false,
    );
    const ready = await Promise.race([answered, setTimeout(HEALTH_MS, false, { ref: false })]);
    return reply.code(ready ? 200 : 503).send({ ready });
  });
  return http;
}

/** Many HTTP clients label every write as JSON, those without a body too. */
function acceptEmptyJson(http: FastifyInstance): void {
  const parse = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parse(request, body, done)),
  );
}
