import { advanceSchema } from '@shared/pay/advances/advance';
import { agencyAdvanceRoutes } from '@shared/pay/advances/agencyRoutes';
import { advanceRoutes } from '@shared/pay/advances/routes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { workerRowsAs } from '../../work/workers/personalData';
import { decideAdvance } from './decisions';
import { advanceQueue } from './queue';
import { listAdvanceChanges, listAdvances, readAdvance } from './reads';
import { cancelAdvance, requestAdvance } from './requests';
import { advances } from './tables';

export const advancesDomain: Domain = {
  endpoints: [
    serve(advanceRoutes.list, (ctx, { query }) => listAdvances(ctx, query.cursor)),
    serve(advanceRoutes.request, (ctx, { body }) => requestAdvance(ctx, body.amountCents)),
    serve(advanceRoutes.cancel, (ctx, { params }) => cancelAdvance(ctx, params.id)),
    serve(agencyAdvanceRoutes.list, (ctx, { query }) => listAdvanceChanges(ctx, query)),
    serve(agencyAdvanceRoutes.read, (ctx, { params }) => readAdvance(ctx, params.id)),
    serve(agencyAdvanceRoutes.decide, decideAdvance),
  ],
  queue: advanceQueue,
  personalData: workerRowsAs('advances', advances, advanceSchema.omit({ deducted: true })),
};
