import type { Instant } from '@shared/time';

/** One call that a release answered. */
export interface KeptCall {
  method: string;
  path: string;
  bearer: string | undefined;
  body?: unknown;
}

/** What a release said about what it stored, and the throw-away secrets that open it. */
export interface KeptRelease {
  at: Instant;
  dataKey: string;
  worker: { email: string; token: string };
  /** All that the agency put, to be sent again. */
  puts: KeptCall[];
  reads: (KeptCall & { answer: unknown })[];
  downloads: (KeptCall & { sha256: string })[];
  /** Given out, and not used yet. */
  linkCode: string;
  /** Its sign-in code was still waiting to be mailed. */
  signingIn: string;
}

export function sendCall(
  url: string,
  { method, path, bearer, body }: KeptCall,
  headers: Record<string, string> = {},
): Promise<Response> {
  return fetch(url + path, {
    method,
    headers: {
      'content-type': 'application/json',
      ...headers,
      ...(bearer && { authorization: `Bearer ${bearer}` }),
    },
    body: JSON.stringify(body),
  });
}
