import { agencyPayQueryRoutes } from '@shared/pay/check/agencyRoutes';
import { payQuerySchema } from '@shared/pay/check/query';
import { payRoutes } from '@shared/pay/check/routes';
import { salaryRoutes } from '@shared/pay/check/salaryRoutes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { readChanges } from '../../platform/db/page';
import { workerRowsAs } from '../../work/workers/personalData';
import { advanceBalance } from '../advances/balance';
import { readPayDigest } from './digest';
import { listEarnings, readEarnings } from './earnings';
import { outlookOf, readDeclaration } from './outlook';
import { answerPayQuery, listPayQueries, readPayQuery, sendPayQuery } from './queries';
import { payQueryQueue } from './queue';
import { listSalaries, readSalary } from './salaries';
import { payQueries } from './tables';

export const checkDomain: Domain = {
  endpoints: [
    serve(salaryRoutes.list, (ctx, { query }) => listSalaries(ctx, query.cursor)),
    serve(salaryRoutes.read, (ctx, { params }) => readSalary(ctx, params.id)),
    serve(payRoutes.earnings, (ctx, { params }) => readEarnings(ctx, params.id)),
    serve(payRoutes.listEarnings, (ctx, { query }) => listEarnings(ctx, query.cursor)),
    serve(payRoutes.nextPay, async (ctx) => {
      const [digest, balance] = await Promise.all([
        readPayDigest(ctx),
        advanceBalance(ctx, ctx.workerRef),
      ]);
      return outlookOf(digest, balance);
    }),
    serve(payRoutes.declaration, (ctx, { params }) => readDeclaration(ctx, params.period)),
    serve(payRoutes.listQueries, (ctx, { query }) => listPayQueries(ctx, query.cursor)),
    serve(payRoutes.sendQuery, (ctx, { body }) => sendPayQuery(ctx, body)),
    serve(agencyPayQueryRoutes.list, ({ db }, { query }) =>
      readChanges(db.select().from(payQueries).$dynamic(), payQueries, query),
    ),
    serve(agencyPayQueryRoutes.read, (ctx, { params }) => readPayQuery(ctx, params.id)),
    serve(agencyPayQueryRoutes.answer, (ctx, { params, body }) =>
      answerPayQuery(ctx, params.id, body.answer),
    ),
  ],
  queue: payQueryQueue,
  personalData: workerRowsAs('payQueries', payQueries, payQuerySchema),
};
