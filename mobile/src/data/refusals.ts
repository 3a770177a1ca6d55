import {
  refusalFromBody,
  type Refusal,
  type RefusalBody,
  type RefusalTable,
} from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';

let ofFeatures = (): RefusalTable[] => [];

/** They are loaded when the server first refuses something. */
export function learnRefusals(load: () => RefusalTable[]): void {
  ofFeatures = load;
}

/** The server's refusal, which the app can then word in its own language. */
export function readRefusal(status: number, body: RefusalBody): Refusal {
  return refusalFromBody([commonRefusals, ...ofFeatures()], status, body);
}
