import { eq, ne } from 'drizzle-orm';
import { noting } from '../../identity/queue/choices';
import { defineQueueKind } from '../../identity/queue/kind';
import { payslipObjections } from './tables';

export const objectionQueue = [
  defineQueueKind({
    name: 'objections',
    title: { fr: 'Opposition au bulletin électronique', en: 'Objection to electronic payslips' },
    role: 'payroll',
    rank: 'normal',
    table: payslipObjections,
    waiting: () => ne(payslipObjections.objects, payslipObjections.notedObjects),
    since: payslipObjections.updatedAt,
    sender: { workerRef: payslipObjections.workerRef },
    describe: ({ id, objects }) => ({
      summary: objects
        ? { fr: 'Veut ses bulletins sur papier', en: 'Wants payslips on paper' }
        : {
            fr: 'Accepte de nouveau le bulletin électronique',
            en: 'Accepts electronic payslips again',
          },
      choices: [
        noting(({ db }) =>
          db
            .update(payslipObjections)
            .set({ notedObjects: objects })
            .where(eq(payslipObjections.id, id)),
        ),
      ],
    }),
  }),
];
