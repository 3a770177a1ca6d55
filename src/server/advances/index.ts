import { advanceSchema } from '@shared/advances/advance';
import { agencyAdvanceRoutes } from '@shared/advances/agencyRoutes';
import { advanceRoutes } from '@shared/advances/routes';
import type { Domain } from '../domain';
import { serve } from '../http/endpoint';
import { workerRowsAs } from '../workers/personalData';
import { decideAdvance } from './decisions';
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
  personalData: workerRowsAs('advances', advances, advanceSchema.omit({ deducted: true })),
};
