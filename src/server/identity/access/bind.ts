import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { parseOrRefuse } from '@shared/api/refusals';
import type { Access, Route } from '@shared/api/route';
import { HOUR_MS } from '@shared/time';
import type { Services } from '../../platform/context';
import { Content, JSON_TYPE, type Endpoint } from '../../platform/http/endpoint';
import { describeRoute } from '../../platform/http/openapi';
import { send } from '../../platform/http/send';
import { spend, type RateLimit } from '../../platform/limits/spend';
import { authorise, type ContextFor } from './callers';
import { writeOnce } from './writeOnce';

/** Bounds every list that a user can grow. It spares deletions, so that signing out always works. */
export const WRITES: RateLimit = { name: 'writes', max: 2000, windowMs: HOUR_MS };

export function bindEndpoint(http: FastifyInstance, services: Services, endpoint: Endpoint): void {
  const { route } = endpoint;
  const output = route.output && z.compile(route.output);
  const inputs = { ...route, query: route.query && z.compile(route.query) };
  const callers = new WeakMap<FastifyRequest, ContextFor<Access>>();

  async function findCaller(request: FastifyRequest): Promise<void> {
    callers.set(request, await authorise(services, route.access, request));
  }

  async function answer(ctx: ContextFor<Access>, input: object): Promise<Content | null> {
    const result = await endpoint.handle(ctx as never, input as never);
    if (result instanceof Content) return result;
    return output ? new Content(JSON_TYPE, JSON.stringify(output.parse(result))) : null;
  }

  http.route({
    method: route.method,
    url: route.path,
    schema: describeRoute(route),
    // Files are compressed already, and an event must not wait in a compressor's buffer.
    ...(route.produces && { compress: false }),
    onRequest: route.access === 'public' ? [http.rateLimit(), findCaller] : findCaller,
    async handler(request, reply) {
      const caller = callers.get(request)!;
      const input = parseInput(inputs, request);
      if (route.method === 'GET') return send(reply, await answer(caller, input));

      if ('profile' in caller && route.method !== 'DELETE')
        await spend(caller, WRITES, caller.profile.id);
      const received = await endpoint.receive?.(request, input as never, caller as never);
      const write = {
        route,
        key: request.headers['idempotency-key'],
        input: [input, received?.digest],
      };
      const written = writeOnce(caller, write, (tx) => answer(tx, { ...input, received }));
      return send(reply, await written.finally(received?.release));
    },
  });
}

function parseInput({ params, query, body }: Route, request: FastifyRequest): object {
  return {
    params: params && parseOrRefuse(params, request.params),
    query: query && parseOrRefuse(query, request.query),
    body: body && parseOrRefuse(body, request.body ?? {}),
  };
}
