import { agencyDisputeRoutes, agencyStatementRoutes } from '@shared/pay/statements/agencyRoutes';
import { statementRoutes } from '@shared/pay/statements/routes';
import { statementSchema } from '@shared/pay/statements/statement';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { workerRowsAs } from '../../work/workers/personalData';
import { serveWorkerRecordReads } from '../../work/workers/records';
import { disputeStatement, signStatement, turnDownDispute } from './answers';
import { disputeQueue } from './queue';
import { findStatement, listStatements } from './reads';
import { reviewStatement } from './review';
import { statements } from './tables';
import { putStatement } from './versions';

export const statementsDomain: Domain = {
  endpoints: [
    serve(statementRoutes.list, (ctx, { query }) => listStatements(ctx, query.cursor)),
    serve(statementRoutes.read, async (ctx, { params }) =>
      reviewStatement(ctx, await findStatement(ctx, params.id, ctx.workerRef)),
    ),
    serve(statementRoutes.sign, async (ctx, { params, body }) =>
      reviewStatement(ctx, await signStatement(ctx, params.id, body.version)),
    ),
    serve(statementRoutes.dispute, async (ctx, { params, body }) =>
      reviewStatement(ctx, await disputeStatement(ctx, params.id, body)),
    ),
    serve(
      agencyStatementRoutes.put,
      async (ctx, { params, body }) => (await putStatement(ctx, params, body)).row,
    ),
    ...serveWorkerRecordReads(agencyStatementRoutes, statements, (_, rows) => rows),
    serve(agencyDisputeRoutes.read, (ctx, { params }) => findStatement(ctx, params.id)),
    serve(agencyDisputeRoutes.decide, (ctx, { params, body }) =>
      turnDownDispute(ctx, params.id, body.reason),
    ),
  ],
  queue: disputeQueue,
  personalData: workerRowsAs('statements', statements, statementSchema),
};
