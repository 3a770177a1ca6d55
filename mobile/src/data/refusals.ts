import {
  refusalFromBody,
  type Refusal,
  type RefusalBody,
  type RefusalTable,
} from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';

let known: RefusalTable[] = [commonRefusals];

export function learnRefusals(ofFeatures: RefusalTable[]): void {
  known = [commonRefusals, ...ofFeatures];
}

/** The server's refusal, which the app can then word in its own language. */
export function readRefusal(status: number, body: RefusalBody): Refusal {
  return refusalFromBody(known, status, body);
}
