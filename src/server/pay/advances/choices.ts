import type { AdvanceStatus } from '@shared/pay/advances/advance';
import { refusing } from '../../identity/queue/choices';
import type { Choice } from '../../identity/queue/kind';
import type { Context } from '../../platform/context';
import type { PaymentDecision } from './verdict';

const GRANTS = [
  { name: 'approved', label: { fr: 'Accepter', en: 'Approve' } },
  { name: 'paid', label: { fr: 'Marquer comme versé', en: 'Mark as paid' } },
] as const;

/** What the desk can do with a request for money. */
export function paymentChoices(
  status: AdvanceStatus,
  decide: (ctx: Context, decision: PaymentDecision) => Promise<unknown>,
): Choice[] {
  const grants = GRANTS.filter(({ name }) => name !== status).map((grant): Choice => ({
    ...grant,
    decide: (ctx) => decide(ctx, { status: grant.name }),
  }));
  return [...grants, refusing((ctx, reason) => decide(ctx, { status: 'refused', reason }))];
}
