import { create, isAxiosError, isCancel, type AxiosError, type AxiosRequestConfig } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { randomUUID } from 'expo-crypto';
import i18next from 'i18next';
import { defineRefusals, Refusal, refusalBodySchema } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import { pathOf, type Route, type RouteInput, type RouteOutput } from '@shared/api/route';
import { isOnline, reportReach } from './connection';
import { readRefusal } from './refusals';
import { adoptProfile, lapseSession, useSession } from './session';

export const TIMEOUT_MS = 30_000;
const PROBE_TIMEOUT_MS = 10_000;
/** What a proxy answers when it cannot reach the server. */
const GATEWAY_STATUSES = [502, 503, 504];

export const networkRefusals = defineRefusals({
  offline: {
    status: 0,
    text: {
      fr: 'Vous êtes hors ligne. Réessayez quand le réseau revient.',
      en: 'You are offline. Try again when you have a connection.',
    },
  },
});

const http = create({ adapter: 'xhr', timeout: TIMEOUT_MS, paramsSerializer: { indexes: null } });

// Every write carries an idempotency key, so it is as safe to repeat as a read.
axiosRetry(http, {
  retries: 2,
  retryDelay: exponentialDelay,
  retryCondition: (error) => isUnanswered(error) && !isCancel(error) && isOnline(),
});

export function connectApi(apiUrl: string): void {
  http.defaults.baseURL = apiUrl;
}

export async function probeServer(): Promise<void> {
  await http.get('/health', { timeout: PROBE_TIMEOUT_MS });
  reportReach(true);
}

export interface CallOptions extends AxiosRequestConfig {
  idempotencyKey?: string;
  /** Another token than the session's. */
  token?: string;
}

/** Calls a route. Unless it is cancelled, it only ever throws a `Refusal`. */
export async function call<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { idempotencyKey, token = useSession.getState().token ?? undefined, ...config }: CallOptions = {},
): Promise<RouteOutput<R>> {
  const { params, query, body } = input as Record<string, Record<string, unknown> | undefined>;
  try {
    const { data } = await http.request<RouteOutput<R>>({
      method: route.method,
      url: pathOf(route, params),
      params: query,
      data: body,
      ...config,
      headers: {
        'Accept-Language': i18next.language,
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(route.method !== 'GET' && { 'Idempotency-Key': idempotencyKey ?? randomUUID() }),
      },
    });
    reportReach(true);
    return data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    reportReach(!isUnanswered(error));
    const refusal = refusalOf(error);
    if (token) updateSessionFrom(refusal, token);
    throw refusal;
  }
}

export function asRefusal(error: unknown): Refusal {
  return error instanceof Refusal ? error : commonRefusals.server_error();
}

/** The server gave no verdict, so the same request may be sent again. */
export function isTransient({ status }: Refusal): boolean {
  return status === 0 || status >= 500;
}

function isUnanswered({ response }: AxiosError): boolean {
  return !response || GATEWAY_STATUSES.includes(response.status);
}

function refusalOf(error: AxiosError): Refusal {
  if (!error.response || isUnanswered(error)) return networkRefusals.offline();
  const { status, data } = error.response;
  const body = refusalBodySchema.safeParse(data);
  if (body.success) return readRefusal(status, body.data);
  // A download asks for bytes, so the JSON of its refusal arrives unread.
  if (status === 401) return commonRefusals.unauthenticated();
  return status === 404 ? commonRefusals.not_found() : commonRefusals.server_error();
}

function updateSessionFrom({ code }: Refusal, token: string): void {
  const session = useSession.getState();
  if (code === 'unauthenticated') lapseSession(token);
  if (code === 'not_linked' && session.profile && session.token === token) {
    adoptProfile({ ...session.profile, role: 'candidate', workerRef: null });
  }
}
