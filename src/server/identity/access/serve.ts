import type { FastifyRequest } from 'fastify';
import type { ParsedInput, Route, RouteOutput } from '@shared/api/route';
import type { Content, Endpoint, Prepared } from '../../platform/http/endpoint';
import type { ContextFor } from './callers';

type Answer<R extends Route> = R extends { produces: string } ? Content : RouteOutput<R> | Content;

/**
 * Takes in a slow body, or does slow work, before the transaction opens, so that no database
 * connection waits for it.
 */
export type Receive<R extends Route, Received extends Prepared> = (
  request: FastifyRequest,
  input: ParsedInput<R>,
  ctx: ContextFor<R['access']>,
) => Promise<Received>;

/**
 * Gives a route its handler. The caller is authorised and the input valid before it runs. Any
 * method but GET runs in one transaction, and whatever the output schema omits is left out.
 */
export function serve<R extends Route, Received extends Prepared = never>(
  route: R,
  handle: (
    ctx: ContextFor<R['access']>,
    input: ParsedInput<R> & { received: Received },
  ) => Promise<NoInfer<Answer<R>>>,
  receive?: Receive<R, Received>,
): Endpoint {
  return { route, handle, receive };
}
