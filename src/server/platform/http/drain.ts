import type { FastifyInstance } from 'fastify';

const GRACE_MS = 20_000;
const LOOK_EVERY_MS = 50;

/**
 * Node closes only the connections that are idle when it stops listening, and would then wait for
 * the others' keep-alive to run out. This closes each once its answer has left, or time is up.
 */
export function drainOnClose(http: FastifyInstance): void {
  const { server } = http;
  http.addHook('preClose', async () => {
    const closing = setInterval(() => server.closeIdleConnections(), LOOK_EVERY_MS).unref();
    const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS).unref();
    server.once('close', () => {
      clearInterval(closing);
      clearTimeout(deadline);
    });
  });
}
