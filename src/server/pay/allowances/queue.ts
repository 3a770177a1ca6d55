import { and, eq, isNull, ne } from 'drizzle-orm';
import { noting } from '../../identity/queue/choices';
import { defineQueueKind } from '../../identity/queue/kind';
import { only } from '../../platform/db/rows';
import { withAssignments } from '../../work/assignments/find';
import { allowances } from './tables';

export const allowanceQueue = [
  defineQueueKind({
    name: 'allowances',
    title: { fr: 'Prime de fin de mission (IFM)', en: 'Allowance choice' },
    role: 'payroll',
    rank: 'normal',
    table: allowances,
    waiting: () => and(ne(allowances.choice, 'pending'), isNull(allowances.notedAt)),
    since: allowances.updatedAt,
    sender: { workerRef: allowances.workerRef },
    async describe(allowance, { money }, reader) {
      const { assignment } = only(await withAssignments(reader, [allowance]));
      const amount = money(allowance.amountCents);
      return {
        summary:
          allowance.choice === 'savings'
            ? {
                fr: `${amount} à placer sur l’épargne (CET)`,
                en: `${amount} to move to time savings`,
              }
            : { fr: `${amount} à verser avec la paie`, en: `${amount} to pay out with the salary` },
        facts: [
          [
            { fr: 'Mission', en: 'Assignment' },
            `${assignment.title}, ${assignment.client} (${assignment.ref})`,
          ],
        ],
        choices: [
          noting(({ db, now }) =>
            db.update(allowances).set({ notedAt: now }).where(eq(allowances.id, allowance.id)),
          ),
        ],
      };
    },
  }),
];
