import { Refusal, type RefusalBody } from './api/refusal';
import { accountRefusals } from './accounts/refusals';
import { advanceRefusals } from './advances/refusals';
import { alertRefusals } from './alerts/refusals';
import { allowanceRefusals } from './allowances/refusals';
import { commonRefusals } from './api/refusals';
import { applicationRefusals } from './applications/refusals';
import { availabilityRefusals } from './availability/refusals';
import { cityRefusals } from './cities/refusals';
import { codeRefusals } from './codes/refusals';
import { contractRefusals } from './contracts/refusals';
import { cvRefusals } from './cvs/refusals';
import { diaryRefusals } from './diary/refusals';
import { documentRefusals } from './documents/refusals';
import { fileRefusals } from './files/refusals';
import { leaveRefusals } from './leave/refusals';
import { notificationRefusals } from './notifications/refusals';
import { offerRefusals } from './offers/refusals';
import { payRefusals } from './pay/refusals';
import { proposalRefusals } from './proposals/refusals';
import { salaryRefusals } from './salaries/refusals';
import { savingsRefusals } from './savings/refusals';
import { statementRefusals } from './statements/refusals';
import { vaultRefusals } from './vault/refusals';
import { workerRefusals } from './workers/refusals';

export const REFUSAL_TABLES: Record<string, (values: never) => Refusal>[] = [
  accountRefusals,
  advanceRefusals,
  alertRefusals,
  allowanceRefusals,
  commonRefusals,
  applicationRefusals,
  availabilityRefusals,
  cityRefusals,
  codeRefusals,
  contractRefusals,
  cvRefusals,
  diaryRefusals,
  documentRefusals,
  fileRefusals,
  leaveRefusals,
  notificationRefusals,
  offerRefusals,
  payRefusals,
  proposalRefusals,
  salaryRefusals,
  savingsRefusals,
  statementRefusals,
  vaultRefusals,
  workerRefusals,
];

/** Rebuilds a refusal from the server's answer. A code newer than this app keeps the server's words. */
export function refusalFromBody(
  status: number,
  { code, message, field, values }: RefusalBody,
): Refusal {
  const known = REFUSAL_TABLES.find((table) => Object.hasOwn(table, code))?.[code];
  const refusal =
    known?.(values as never) ?? new Refusal(code, { status, text: { fr: message, en: message } });
  return refusal.at(field);
}
