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

  /** A write's caller is checked before its body is read. */
  async function findCaller(request: FastifyRequest): Promise<void> {
    callers.set(request, await authorise(services, route.access, request));
  }

  async function answer(ctx: ContextFor<Access>, input: object): Promise<Content | null> {
    const result = await endpoint.handle(ctx as never, input as never);
    if (result instanceof Content) return result;
    return output ? new Content(JSON_TYPE, JSON.stringify(output.parse(result))) : null;
  }

  async function read(request: FastifyRequest): Promise<Content | null> {
    const work = async (): Promise<Content | null> =>
      answer(await authorise(services, route.access, request), parseInput(inputs, request));
    // Files have lanes of their own.
    const ownData = ['account', 'worker'].includes(route.access) && !route.produces;
    return ownData ? services.lanes.reads.run(request.headers.authorization ?? '', work) : work();
  }

  async function write(request: FastifyRequest): Promise<Content | null> {
    const caller = callers.get(request)!;
    const input = parseInput(inputs, request);
    if ('profile' in caller && route.method !== 'DELETE')
      await spend(caller, WRITES, caller.profile.id);
    const received = await endpoint.receive?.(request, input as never, caller as never);
    const key = request.headers['idempotency-key'];
    return writeOnce(caller, { route, key, input: [input, received?.digest] }, (tx) =>
      answer(tx, { ...input, received }),
    ).finally(received?.release);
  }

  http.route({
    method: route.method,
    url: route.path,
    schema: describeRoute(route),
    // Files are compressed already, and an event must not wait in a compressor's buffer.
    ...(route.produces && { compress: false }),
    onRequest: [
      ...(route.access === 'public' ? [http.rateLimit()] : []),
      ...(route.method === 'GET' ? [] : [findCaller]),
    ],
    handler: async (request, reply) =>
      send(reply, await (route.method === 'GET' ? read : write)(request)),
  });
}

function parseInput({ params, query, body }: Route, request: FastifyRequest): object {
  return {
    params: params && parseOrRefuse(params, request.params),
    query: query && parseOrRefuse(query, request.query),
    body: body && parseOrRefuse(body, request.body ?? {}),
  };
}
