import type { Readable } from 'node:stream';
import type { FastifyRequest } from 'fastify';
import type { Route } from '@shared/api/route';

export const JSON_TYPE = 'application/json; charset=utf-8';

/** An answer sent as it is: a file, a page, a stream, or JSON that is already text. */
export class Content {
  status = 200;
  /** Where a redirection leads. */
  location?: string;

  constructor(
    readonly type: string,
    readonly body: string | Buffer | Readable,
    /** Makes it a download. */
    readonly fileName?: string,
    /** A stream's length, by which its reader can tell that it has all of it. */
    readonly sizeBytes?: number,
  ) {}
}

/** What a write prepares before its transaction opens. */
export interface Prepared {
  /** Stands for a body that is not JSON in the idempotency key. */
  digest?: string;
  /** Called once the write has ended, well or not. */
  release?(): void;
}

export interface Endpoint {
  route: Route;
  handle(ctx: never, input: never): Promise<unknown>;
  receive?(request: FastifyRequest, input: never, ctx: never): Promise<Prepared>;
}
