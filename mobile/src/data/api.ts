import { create, isAxiosError, isCancel, type AxiosError, type AxiosRequestConfig } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { randomUUID } from 'expo-crypto';
import i18next from 'i18next';
import { Refusal } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import { pathOf, type Route, type RouteInput, type RouteOutput } from '@shared/api/route';
import { isOnline, reportReach } from './connection';
import { diagnose, GATEWAY_STATUSES } from './failures';
import { adoptProfile, endSession, useSession } from './session';

export const TIMEOUT_MS = 30_000;
const PROBE_TIMEOUT_MS = 10_000;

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
  await http.get('/health', { timeout: PROBE_TIMEOUT_MS }).then(
    () => reportReach('answered'),
    // Probes overlap, so an old one may fail after a later one has been answered.
    ({ response }: AxiosError) => isOnline() || reportReach(response ? 'serverDown' : 'silent'),
  );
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
    reportReach('answered');
    return data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    const { refusal, reach } = diagnose(error.response);
    reportReach(reach);
    if (token) await updateSessionFrom(refusal, token);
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

async function updateSessionFrom({ code }: Refusal, token: string): Promise<void> {
  const { token: current, profile } = useSession.getState();
  if (!profile || token !== current) return;
  if (code === 'unauthenticated') await endSession('expired');
  if (code === 'token_revoked') await endSession('revoked');
  if (code === 'not_linked') adoptProfile({ ...profile, role: 'candidate', workerRef: null });
}
