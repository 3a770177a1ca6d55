import { agencyOpenApplicationRoutes } from '@shared/hiring/openApplications/agencyRoutes';
import { openApplicationRoutes } from '@shared/hiring/openApplications/routes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { decide, listReceived, readReceived } from './decisions';
import {
  exportOpenApplications,
  listOpenApplications,
  sendOpenApplication,
  withdrawOpenApplication,
} from './openApplications';
import { openApplicationQueue } from './queue';

export const openApplicationsDomain: Domain = {
  endpoints: [
    serve(openApplicationRoutes.list, (ctx, { query }) => listOpenApplications(ctx, query.cursor)),
    serve(openApplicationRoutes.create, (ctx, { body }) => sendOpenApplication(ctx, body)),
    serve(openApplicationRoutes.withdraw, (ctx, { params }) =>
      withdrawOpenApplication(ctx, params.id),
    ),
    serve(agencyOpenApplicationRoutes.list, (ctx, { query }) => listReceived(ctx, query)),
    serve(agencyOpenApplicationRoutes.read, (ctx, { params }) => readReceived(ctx, params.id)),
    serve(agencyOpenApplicationRoutes.decide, (ctx, { params, body }) =>
      decide(ctx, params.id, body),
    ),
  ],
  queue: openApplicationQueue,
  personalData: async (ctx) => ({ openApplications: await exportOpenApplications(ctx) }),
};
