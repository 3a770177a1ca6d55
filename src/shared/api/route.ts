import type { z } from 'zod';
import { fillPath } from '../paths';

export const ACCESS_LEVELS = ['public', 'account', 'worker', 'agency'] as const;
export type Access = (typeof ACCESS_LEVELS)[number];

/** Declared once: the server's guard and validation, the app's client and OpenAPI all read it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is a multipart form with one field, `file`. */
  upload?: true;
  /** A JSON answer. A route with neither this nor `produces` answers 204. */
  output?: z.ZodType;
  /** The media type of an answer that is not JSON. */
  produces?: string;
  /** Set when the answer holds a token or a code: it is then never stored for a retry. */
  secret?: true;
}

const answerSchemas = new Map<string, z.ZodType>();

export function defineRoutes<const Routes extends Record<string, Route>>(routes: Routes): Routes {
  for (const { method, path, output } of Object.values(routes)) {
    if (method === 'GET' && output) answerSchemas.set(path, output);
  }
  return routes;
}

/** What a GET of this path answers. The phone stores its answers by path, and checks them with it. */
export function answerSchemaAt(path: string): z.ZodType | undefined {
  return answerSchemas.get(path);
}

type Part = 'params' | 'query' | 'body';

/** What a caller gives. */
export type RouteInput<R extends Route> = {
  [P in Exclude<Part, 'query'> & keyof R]: z.input<R[P]>;
} & { [P in 'query' & keyof R]?: z.input<R[P]> };

/** What the handler receives, once validated. */
export type ParsedInput<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };

export type RouteOutput<R extends Route> = R extends { output: z.ZodType }
  ? z.output<R['output']>
  : void;

export function pathOf(route: Route, params?: Record<string, unknown>): string {
  return fillPath(route.path, params);
}
