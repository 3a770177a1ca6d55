import { idParams } from '../../api/fields';
import { pageOf, pageQuery } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { disputeInputSchema, reviewedStatementSchema, shownVersionSchema } from './statement';

export const statementRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/activity-statements',
    access: 'worker',
    summary: 'List my weekly statements, latest week first',
    query: pageQuery,
    output: pageOf(reviewedStatementSchema),
  },
  read: {
    method: 'GET',
    path: '/v1/activity-statements/:id',
    access: 'worker',
    summary: 'Read a statement, with what it earns and where my diary differs',
    params: idParams,
    output: reviewedStatementSchema,
  },
  sign: {
    method: 'POST',
    path: '/v1/activity-statements/:id/signature',
    access: 'worker',
    summary: 'Sign the version of a statement that was shown',
    params: idParams,
    body: shownVersionSchema,
    output: reviewedStatementSchema,
  },
  dispute: {
    method: 'POST',
    path: '/v1/activity-statements/:id/dispute',
    access: 'worker',
    summary: 'Dispute given days of a statement',
    params: idParams,
    body: disputeInputSchema,
    output: reviewedStatementSchema,
  },
});
