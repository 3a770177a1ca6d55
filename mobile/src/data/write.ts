import { randomUUID } from 'expo-crypto';
import type { Route, RouteInput, RouteOutput } from '@shared/api/route';
import { asRefusal, call, isTransient } from './api';
import { hasNetwork } from './connection';
import { networkRefusals } from './failures';

/** The last write, if the server gave no verdict on it. It may or may not have been carried out. */
let inDoubt: { request: string; idempotencyKey: string } | null = null;

/** Sends a user's write. Tapping again after a lost answer reuses its key, and so cannot double it. */
export async function sendWrite<R extends Route>(
  route: R,
  input: RouteInput<R>,
  ownKey?: string,
): Promise<RouteOutput<R>> {
  if (!hasNetwork()) throw networkRefusals.offline();
  const request = JSON.stringify([route.method, route.path, input]);
  const idempotencyKey =
    ownKey ?? (inDoubt?.request === request ? inDoubt.idempotencyKey : randomUUID());
  inDoubt = null;
  try {
    return await call(route, input, { idempotencyKey });
  } catch (error) {
    if (isTransient(asRefusal(error))) inDoubt = { request, idempotencyKey };
    throw error;
  }
}
