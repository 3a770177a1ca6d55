import { agencyPayQueryRoutes } from '@shared/pay/agencyRoutes';
import { payQuerySchema } from '@shared/pay/query';
import { payRoutes } from '@shared/pay/routes';
import { advanceBalance } from '../advances/balance';
import { readChanges } from '../db/page';
import type { Domain } from '../domain';
import { serve } from '../http/endpoint';
import { workerRowsAs } from '../workers/personalData';
import { listEarnings, readEarnings } from './earnings';
import { readLedger } from './ledger';
import { nextPayOf, readDeclaration } from './outlook';
import { answerPayQuery, listPayQueries, readPayQuery, sendPayQuery } from './queries';
import { payQueries } from './tables';

export const payDomain: Domain = {
  endpoints: [
    serve(payRoutes.earnings, (ctx, { params }) => readEarnings(ctx, params.id)),
    serve(payRoutes.listEarnings, (ctx, { query }) => listEarnings(ctx, query.cursor)),
    serve(payRoutes.nextPay, async (ctx) => {
      const [ledger, balance] = await Promise.all([
        readLedger(ctx),
        advanceBalance(ctx, ctx.workerRef),
      ]);
      return { nextPay: nextPayOf(ctx, ledger, balance) };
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
  personalData: workerRowsAs('payQueries', payQueries, payQuerySchema),
};
