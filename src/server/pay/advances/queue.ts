import { and, eq, not } from 'drizzle-orm';
import { defineQueueKind } from '../../identity/queue/kind';
import { advanceBalance, isDeducted } from './balance';
import { paymentChoices } from './choices';
import { decideAdvance } from './decisions';
import { advances } from './tables';

const requested = defineQueueKind({
  name: 'advances',
  title: { fr: 'Acompte', en: 'Advance' },
  role: 'payroll',
  rank: 'urgent',
  table: advances,
  waiting: () => eq(advances.status, 'requested'),
  since: advances.createdAt,
  sender: { workerRef: advances.workerRef },
  async describe(advance, { money }, reader) {
    const { ceilingCents, approvedCents, paidCents } = await advanceBalance(
      reader,
      advance.workerRef,
    );
    return {
      summary: money(advance.amountCents),
      facts: [
        [{ fr: 'Plafond', en: 'Ceiling' }, money(ceilingCents)],
        [
          { fr: 'Accordé, pas encore retenu', en: 'Granted, not yet deducted' },
          money(approvedCents + paidCents),
        ],
      ],
      choices: paymentChoices(advance.status, (ctx, body) =>
        decideAdvance(ctx, { params: advance, body }),
      ),
    };
  },
});

export const advanceQueue = [
  requested,
  defineQueueKind({
    ...requested,
    name: 'advances-to-pay',
    title: { fr: 'Acompte à verser', en: 'Advance to pay' },
    rank: 'followUp',
    waiting: () => and(eq(advances.status, 'approved'), not(isDeducted())),
  }),
];
