import fastify, { type FastifyInstance } from 'fastify';
import type { Desk, DeskTools } from '../agency/desks/desk';
import type { ReceivedMail } from '../inbox';
import { consolePage, inboxPage } from './pages';

/** The inbox and the pretend agency, as two plain pages. */
export function buildConsole(
  desks: Desk[],
  tools: DeskTools,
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
      desks.map(async (desk) => ({ title: desk.title, rows: await desk.rows(tools) })),
    );
    return reply.type('text/html; charset=utf-8').send(consolePage(filled, query.said));
  });

  http.get('/inbox', (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(inboxPage(messages)),
  );

  http.post<{ Querystring: Record<'desk' | 'row' | 'action', string> }>(
    '/act',
    async ({ query }, reply) => {
      const rows = await desks.find(({ title }) => title === query.desk)?.rows(tools);
      const action = rows?.find(({ id }) => id === query.row)?.actions[query.action];
      const outcome = await action?.().then(
        (answer) => (typeof answer === 'string' ? answer : 'done'),
        (error: Error) => error.message,
      );
      const said = `${query.action}: ${outcome ?? 'no longer possible'}`;
      const anchor = encodeURIComponent(query.desk);
      return reply.redirect(`/?${new URLSearchParams({ said })}#${anchor}`, 303);
    },
  );
  return http;
}
