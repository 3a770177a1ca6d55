import type { FastifyRequest } from 'fastify';
import type { ParsedInput, Route, RouteOutput } from '@shared/api/route';
import type { Content, Endpoint } from '../../platform/http/endpoint';
import type { ContextFor } from './callers';

type Answer<R extends Route> = R extends { produces: string } ? Content : RouteOutput<R> | Content;

/**
 * Takes in a slow body before the transaction opens, so that no database connection waits on a
 * phone. `digest` then stands for the body in the idempotency key.
 */
export type Receive<R extends Route, Received extends { digest: string }> = (
  request: FastifyRequest,
  input: ParsedInput<R>,
  ctx: ContextFor<R['access']>,
) => Promise<Received>;

/**
 * Gives a route its handler. The caller is authorised and the input valid before it runs. Any
 * method but GET runs in one transaction, and whatever the output schema omits is left out.
 */
export function serve<R extends Route, Received extends { digest: string } = never>(
  route: R,
  handle: (
    ctx: ContextFor<R['access']>,
    input: ParsedInput<R> & { received: Received },
  ) => Promise<NoInfer<Answer<R>>>,
  receive?: Receive<R, Received>,
): Endpoint {
  return { route, handle, receive };
}
