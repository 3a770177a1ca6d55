import type { AxiosResponse } from 'axios';
import {
  defineRefusals,
  refusalBodySchema,
  type Refusal,
  type RefusalBody,
} from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import type { Reach } from './connection';
import { readRefusal } from './refusals';

type Failure = Pick<AxiosResponse, 'status' | 'data' | 'headers'>;

/** What a proxy answers when it cannot reach the server. */
export const GATEWAY_STATUSES = [502, 503, 504];

const NO_SIGNAL = {
  fr: 'Vous êtes hors ligne. Réessayez quand le réseau revient.',
  en: 'You are offline. Try again when you have a connection.',
};
const SERVER_DOWN = {
  fr: 'Jalon ne répond pas. Votre connexion n’est pas en cause. Réessayez dans un instant.',
  en: 'Jalon is not answering. Your connection is fine. Try again in a moment.',
};

/** The app works from what it holds either way, so the two causes share a code. */
export const networkRefusals = defineRefusals({
  offline: {
    status: 0,
    text: (cause: { serverDown: boolean } | void) => (cause?.serverDown ? SERVER_DOWN : NO_SIGNAL),
  },
});

/** Why a call failed, and what that says of the line. */
export function diagnose(failure: Failure | undefined): { refusal: Refusal; reach: Reach } {
  if (!failure) return { refusal: networkRefusals.offline(), reach: 'silent' };
  const body = bodyOf(failure);
  if (body) return { refusal: readRefusal(failure.status, body), reach: 'answered' };
  if (GATEWAY_STATUSES.includes(failure.status)) {
    return { refusal: networkRefusals.offline({ serverDown: true }), reach: 'serverDown' };
  }
  return { refusal: refusalOfProxy(failure), reach: 'answered' };
}

function bodyOf({ data }: Failure): RefusalBody | undefined {
  try {
    // A download asks for bytes, so the JSON of its refusal arrives unread.
    const json = data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;
    return refusalBodySchema.parse(json);
  } catch {
    return undefined;
  }
}

/** A bare 401 is not among these: only the server's own word ends a session. */
function refusalOfProxy({ status, headers }: Failure): Refusal {
  if (status === 404) return commonRefusals.not_found();
  if (status === 413) return commonRefusals.body_too_large();
  if (status !== 429) return commonRefusals.server_error();
  const minutes = Math.ceil(Number(headers['retry-after']) / 60) || 1;
  return commonRefusals.too_many_requests({ minutes });
}
