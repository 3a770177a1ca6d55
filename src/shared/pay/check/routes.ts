import { z } from 'zod';
import { idParams, monthField } from '../../api/fields';
import { pageOf, pageQuery } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { assignmentSchema } from '../../work/assignments/assignment';
import { earningsSchema } from '../../work/wages/calculation';
import { declarationSchema } from './declaration';
import { nextPaySchema } from './nextPay';
import { payQueryInputSchema, payQuerySchema } from './query';

const assignmentEarningsSchema = assignmentSchema
  .pick({ id: true, title: true, client: true, startAt: true, endAt: true })
  .extend({ earnings: earningsSchema });
export type AssignmentEarnings = z.infer<typeof assignmentEarningsSchema>;

export const payRoutes = defineRoutes({
  earnings: {
    method: 'GET',
    path: '/v1/assignments/:id/earnings',
    access: 'worker',
    summary: 'Estimate what an assignment has earned so far, from its current statements',
    params: idParams,
    output: earningsSchema,
  },
  listEarnings: {
    method: 'GET',
    path: '/v1/earnings',
    access: 'worker',
    summary: 'List my assignments that have statements, with what each has earned',
    query: pageQuery,
    output: pageOf(assignmentEarningsSchema),
  },
  nextPay: {
    method: 'GET',
    path: '/v1/next-pay',
    access: 'worker',
    summary: 'Read what should next reach my bank',
    output: z.object({
      nextPay: nextPaySchema.nullable(),
      /** The first salary that is not sent yet, which a new advance would come out of. */
      estimate: nextPaySchema.nullable(),
    }),
  },
  declaration: {
    method: 'GET',
    path: '/v1/declarations/:period',
    access: 'worker',
    summary: "Read a calendar month's hours and gross, for France Travail",
    params: z.object({ period: monthField }),
    output: declarationSchema,
  },
  listQueries: {
    method: 'GET',
    path: '/v1/pay-queries',
    access: 'worker',
    summary: 'List my pay queries, latest first',
    query: pageQuery,
    output: pageOf(payQuerySchema),
  },
  sendQuery: {
    method: 'POST',
    path: '/v1/pay-queries',
    access: 'worker',
    summary: 'Query a salary',
    body: payQueryInputSchema,
    output: payQuerySchema,
  },
});
