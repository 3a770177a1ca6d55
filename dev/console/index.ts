import fastify, { type FastifyInstance } from 'fastify';
import type { Run, RunTools } from '../agency/payrollRuns/run';
import type { ReceivedMail } from '../inbox';
import { consolePage, inboxPage } from './pages';

/** The inbox and the pretend payroll software, as two plain pages. */
export function buildConsole(
  runs: Run[],
  tools: RunTools,
  messages: ReceivedMail[],
): FastifyInstance {
  const http = fastify({ forceCloseConnections: true });
  http.addContentTypeParser('application/x-www-form-urlencoded', (_request, _body, done) =>
    done(null),
  );

  // It shows sign-in codes, so no other site that the developer has open may read or drive it.
  http.addHook('onRequest', async ({ hostname, method, headers }, reply) => {
    const foreign = method === 'POST' && headers['sec-fetch-site'] === 'cross-site';
    if (foreign || !['localhost', '127.0.0.1'].includes(hostname)) await reply.code(403).send();
  });

  http.get<{ Querystring: { said?: string } }>('/', async ({ query }, reply) => {
    const filled = await Promise.all(
      runs.map(async (run) => ({ title: run.title, rows: await run.rows(tools) })),
    );
    return reply.type('text/html; charset=utf-8').send(consolePage(filled, query.said));
  });

  http.get('/inbox', (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(inboxPage(messages)),
  );

  http.post<{ Querystring: Record<'run' | 'row' | 'action', string> }>(
    '/act',
    async ({ query }, reply) => {
      const rows = await runs.find(({ title }) => title === query.run)?.rows(tools);
      const action = rows?.find(({ id }) => id === query.row)?.actions[query.action];
      const outcome = await action?.().then(
        (answer) => (typeof answer === 'string' ? answer : 'done'),
        (error: Error) => error.message,
      );
      const said = `${query.action}: ${outcome ?? 'no longer possible'}`;
      const anchor = encodeURIComponent(query.run);
      return reply.redirect(`/?${new URLSearchParams({ said })}#${anchor}`, 303);
    },
  );
  return http;
}
