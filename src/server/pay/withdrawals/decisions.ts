import { eq } from 'drizzle-orm';
import type { Wording } from '@shared/identity/notifications/notification';
import type { Translated } from '@shared/language';
import { linkTo } from '@shared/links';
import type { AdvanceDecision } from '@shared/pay/advances/advance';
import { withdrawalRefusals } from '@shared/pay/withdrawals/refusals';
import type { Withdrawal } from '@shared/pay/withdrawals/withdrawal';
import { notify } from '../../identity/notifications/notify';
import type { Context } from '../../platform/context';
import { changeRow, found } from '../../platform/db/rows';
import { lockWorker } from '../../work/workers/records';
import { verdictOn, type PaymentDecision } from '../advances/verdict';
import { deriveMovement } from '../savings/movements';
import { lowestBalance } from './funds';
import { withdrawals } from './tables';

const WORDINGS: Record<AdvanceDecision, Translated<Wording>> = {
  approved: {
    fr: { title: 'Retrait accepté', body: 'L’agence prépare le versement de votre épargne.' },
    en: { title: 'Withdrawal approved', body: 'The agency is preparing to pay out your savings.' },
  },
  refused: {
    fr: { title: 'Retrait refusé', body: 'Votre épargne ne change pas. Le motif est dans Jalon.' },
    en: {
      title: 'Withdrawal refused',
      body: 'Your savings are unchanged. The reason is in Jalon.',
    },
  },
  paid: {
    fr: { title: 'Retrait versé', body: 'Le solde de votre épargne (CET) est à jour.' },
    en: { title: 'Withdrawal paid', body: 'Your time-savings balance is up to date.' },
  },
};

export async function readWithdrawal({ db }: Context, id: string): Promise<Withdrawal> {
  return found(await db.select().from(withdrawals).where(eq(withdrawals.id, id)));
}

export async function decideWithdrawal(
  ctx: Context,
  id: string,
  decision: PaymentDecision,
): Promise<Withdrawal> {
  const { workerRef } = await lockWorker(ctx, (await readWithdrawal(ctx, id)).workerRef);
  const withdrawal = await readWithdrawal(ctx, id);
  const verdict = verdictOn(withdrawal, decision, ctx.now);
  if (!verdict) return withdrawal;

  // The agency may have reversed a movement, or sent one of its own, since the request.
  const { amountCents } = withdrawal;
  const balance = await lowestBalance(ctx, workerRef);
  if (verdict.status !== 'refused' && amountCents > balance.amountCents)
    throw withdrawalRefusals.savings_too_low({ balanceCents: balance.amountCents });

  if (verdict.paidOn) {
    await deriveMovement(ctx, {
      workerRef,
      origin: 'withdrawal',
      sourceId: withdrawal.id,
      date: verdict.paidOn,
      amountCents: -amountCents,
      // Hours leave in proportion, so that taking all the money leaves no hour behind.
      minutes: -Math.round((Math.max(0, balance.minutes) * amountCents) / balance.amountCents),
      label: 'Retrait',
    });
  }
  await notify(
    ctx,
    { workerRef },
    { topic: 'pay', link: linkTo('Withdrawals'), wording: () => WORDINGS[decision.status] },
  );
  return changeRow(ctx, withdrawals, id, verdict);
}

/** A withdrawal whose payment was undone is again the agency's to pay, or to refuse. */
export async function reopenWithdrawal(ctx: Context, id: string): Promise<void> {
  await changeRow(ctx, withdrawals, id, { status: 'approved', paidOn: null, decidedAt: ctx.now });
}
