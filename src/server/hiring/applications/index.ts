import { agencyApplicationRoutes } from '@shared/hiring/applications/agencyRoutes';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import {
  appliedOfferIds,
  apply,
  findApplications,
  listApplications,
  readApplication,
  withdrawApplication,
} from './applications';
import { decide, listReceived, readReceived } from './decisions';
import { answerInterview } from './interviews';
import { applicationQueue } from './queue';

export const applicationsDomain: Domain = {
  endpoints: [
    serve(applicationRoutes.list, listApplications),
    serve(applicationRoutes.offerIds, async (ctx) => ({ ids: await appliedOfferIds(ctx) })),
    serve(applicationRoutes.create, (ctx, { body }) => apply(ctx, body)),
    serve(applicationRoutes.read, (ctx, { params }) => readApplication(ctx, params.id)),
    serve(applicationRoutes.withdraw, (ctx, { params }) => withdrawApplication(ctx, params.id)),
    serve(applicationRoutes.answerInterview, (ctx, { params, body }) =>
      answerInterview(ctx, params.id, body),
    ),
    serve(agencyApplicationRoutes.list, (ctx, { query }) => listReceived(ctx, query)),
    serve(agencyApplicationRoutes.read, (ctx, { params }) => readReceived(ctx, params.id)),
    serve(agencyApplicationRoutes.decide, (ctx, { params, body }) => decide(ctx, params.id, body)),
  ],
  queue: applicationQueue,
  personalData: async (ctx) => ({ applications: await findApplications(ctx) }),
};
