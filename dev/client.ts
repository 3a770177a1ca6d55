import type { Page } from '@shared/api/list';
import type { RefusalBody } from '@shared/api/refusal';
import { pathOf, type Route, type RouteInput, type RouteOutput } from '@shared/api/route';

interface Extras {
  file?: { name: string; content: Uint8Array; type?: string };
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** A call that was not answered with a 2xx. */
class CallError extends Error {
  constructor(
    readonly status: number,
    body: RefusalBody,
  ) {
    super();
    Object.assign(this, body);
  }
}

export type Answer<R extends Route> = Promise<RouteOutput<R>>;

/** Calls the real API over HTTP, as the pretend agency, a test or a benchmark. */
export interface Client {
  bearer: string | undefined;
  /** Gives the answer, or throws a `CallError` with `status`, `code`, `field` and `message`. */
  call<R extends Route>(route: R, input?: RouteInput<R> & Extras): Answer<R>;
  /** Gives the response, whatever its status. */
  fetch<R extends Route>(route: R, input?: RouteInput<R> & Extras): Promise<Response>;
}

export function createClient(baseUrl: string, bearer?: string): Client {
  function send(route: Route, input: object = {}): Promise<Response> {
    const { params, query, body, file, headers, signal } = input as Extras &
      Partial<Record<'params' | 'query' | 'body', Record<string, unknown>>>;
    const url = new URL(baseUrl + pathOf(route, params));
    for (const [name, given] of Object.entries(query ?? {})) {
      for (const value of [given ?? []].flat()) url.searchParams.append(name, String(value));
    }
    return fetch(url, {
      method: route.method,
      headers: {
        ...(bearer && { authorization: `Bearer ${bearer}` }),
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: file ? formWith(file) : JSON.stringify(body),
      signal,
    });
  }

  return {
    bearer,
    fetch: send,
    async call(route, input) {
      const response = await send(route, input);
      if (!response.ok)
        throw new CallError(response.status, (await response.json()) as RefusalBody);
      return (response.status === 204 ? undefined : await response.json()) as never;
    },
  };
}

type ItemOf<R extends Route> = RouteOutput<R> extends Page<infer Item> ? Item : never;

/** Reads every page of a list. */
export async function everyItem<R extends Route>(
  client: Client,
  route: R,
  params?: object,
): Promise<ItemOf<R>[]> {
  const items: ItemOf<R>[] = [];
  let cursor: string | null = null;
  do {
    const input = { params, query: { cursor } } as never;
    const page = (await client.call(route, input)) as Page<ItemOf<R>>;
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** Gives null for a 404. */
export function orNull<T>(call: Promise<T>): Promise<T | null> {
  return call.catch((error: unknown) => {
    if (error instanceof CallError && error.status === 404) return null;
    throw error;
  });
}

function formWith({ name, content, type }: NonNullable<Extras['file']>): FormData {
  const form = new FormData();
  form.append('file', new Blob([content], { type }), name);
  return form;
}
