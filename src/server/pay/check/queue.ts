import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { parseOrRefuse } from '@shared/api/refusals';
import { capitalised } from '@shared/format';
import { salaryCheckSchema } from '@shared/pay/check/figures';
import { findingsOf } from '@shared/pay/check/findings';
import { payMessageField } from '@shared/pay/check/query';
import { answering } from '../../identity/queue/choices';
import { defineQueueKind } from '../../identity/queue/kind';
import { only } from '../../platform/db/rows';
import { salaries } from '../salaries/tables';
import { answerPayQuery } from './queries';
import { payQueries } from './tables';

const answerSchema = z.object({ answer: payMessageField });

export const payQueryQueue = [
  defineQueueKind({
    name: 'pay-queries',
    title: { fr: 'Question sur la paie', en: 'Pay query' },
    role: 'payroll',
    rank: 'normal',
    table: payQueries,
    waiting: () => eq(payQueries.status, 'open'),
    since: payQueries.createdAt,
    sender: { workerRef: payQueries.workerRef },
    async describe({ id, salaryId, period, message, check }, format, { db }) {
      const salary = only(await db.select().from(salaries).where(eq(salaries.id, salaryId)));
      // An older query's check lacks the fields that were added since.
      const findings = check ? findingsOf(salaryCheckSchema.parse(check), format) : [];
      return {
        summary: capitalised(format.month(period)),
        facts: [
          ['Question', message],
          [{ fr: 'Heures payées', en: 'Hours paid' }, format.duration(salary.minutes)],
          [{ fr: 'Net versé', en: 'Net paid' }, format.exactMoney(salary.netCents)],
          [
            { fr: 'Somme manquante, selon Jalon', en: 'Sum missing, by Jalon’s check' },
            check && format.exactMoney(check.shortfallCents),
          ],
          [
            { fr: 'Ce que Jalon a relevé', en: 'What Jalon found' },
            findings.map(({ text }) => text).join('\n'),
          ],
        ],
        choices: [
          answering((ctx, typed) =>
            answerPayQuery(ctx, id, parseOrRefuse(answerSchema, typed).answer),
          ),
        ],
      };
    },
  }),
];
