import { eq } from 'drizzle-orm';
import { defineQueueKind } from '../../identity/queue/kind';
import { paymentChoices } from '../advances/choices';
import { decideWithdrawal } from './decisions';
import { lowestBalance } from './funds';
import { withdrawals } from './tables';

const requested = defineQueueKind({
  name: 'savings-withdrawals',
  title: { fr: 'Retrait d’épargne', en: 'Savings withdrawal' },
  role: 'payroll',
  rank: 'normal',
  table: withdrawals,
  waiting: () => eq(withdrawals.status, 'requested'),
  since: withdrawals.createdAt,
  sender: { workerRef: withdrawals.workerRef },
  async describe({ id, workerRef, amountCents, status }, { money }, reader) {
    const balance = await lowestBalance(reader, workerRef);
    return {
      summary: money(amountCents),
      facts: [
        [{ fr: 'Épargne (CET), brut', en: 'Time savings, gross' }, money(balance.amountCents)],
        [
          { fr: 'Une fois versé', en: 'Once it is paid' },
          {
            fr: 'Jalon écrit le mouvement. Ne l’importez pas en plus.',
            en: 'Jalon writes the movement. Do not import it too.',
          },
        ],
      ],
      choices: paymentChoices(status, (ctx, decision) => decideWithdrawal(ctx, id, decision)),
    };
  },
});

export const withdrawalQueue = [
  requested,
  defineQueueKind({
    ...requested,
    name: 'withdrawals-to-pay',
    title: { fr: 'Retrait à verser', en: 'Withdrawal to pay' },
    rank: 'followUp',
    waiting: () => eq(withdrawals.status, 'approved'),
  }),
];
