import { and, eq, not } from 'drizzle-orm';
import { refusing } from '../../identity/queue/choices';
import { defineQueueKind, type Choice } from '../../identity/queue/kind';
import { advanceBalance, isDeducted } from './balance';
import { decideAdvance } from './decisions';
import { advances } from './tables';

const GRANTS = [
  { name: 'approved', label: { fr: 'Accepter', en: 'Approve' } },
  { name: 'paid', label: { fr: 'Marquer comme versé', en: 'Mark as paid' } },
] as const;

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
    const grants = GRANTS.filter(({ name }) => name !== advance.status).map((grant): Choice => ({
      ...grant,
      decide: (ctx) => decideAdvance(ctx, { params: advance, body: { status: grant.name } }),
    }));
    return {
      summary: money(advance.amountCents),
      facts: [
        [{ fr: 'Plafond', en: 'Ceiling' }, money(ceilingCents)],
        [
          { fr: 'Accordé, pas encore retenu', en: 'Granted, not yet deducted' },
          money(approvedCents + paidCents),
        ],
      ],
      choices: [
        ...grants,
        refusing((ctx, reason) =>
          decideAdvance(ctx, { params: advance, body: { status: 'refused', reason } }),
        ),
      ],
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
