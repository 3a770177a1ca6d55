import { agencyLeaveRoutes } from '@shared/work/leave/agencyRoutes';
import { leaveRequestSchema } from '@shared/work/leave/leave';
import { leaveRoutes } from '@shared/work/leave/routes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { readChanges } from '../../platform/db/page';
import { workerRowsAs } from '../workers/personalData';
import { decideLeave, readLeave } from './agency';
import { cancelLeave, listMyLeave, readAttachment, requestLeave } from './mine';
import { leaveQueue } from './queue';
import { leaveRequests } from './tables';

export const leaveDomain: Domain = {
  endpoints: [
    serve(leaveRoutes.list, (ctx, { query }) => listMyLeave(ctx, query.cursor)),
    serve(leaveRoutes.request, (ctx, { body }) => requestLeave(ctx, body)),
    serve(leaveRoutes.attachment, (ctx, { params }) => readAttachment(ctx, params.id)),
    serve(leaveRoutes.cancel, (ctx, { params }) => cancelLeave(ctx, params.id)),
    serve(agencyLeaveRoutes.list, ({ db }, { query }) =>
      readChanges(db.select().from(leaveRequests).$dynamic(), leaveRequests, query),
    ),
    serve(agencyLeaveRoutes.read, (ctx, { params }) => readLeave(ctx, params.id)),
    serve(agencyLeaveRoutes.decide, (ctx, { params, body }) => decideLeave(ctx, params.id, body)),
  ],
  queue: leaveQueue,
  personalData: workerRowsAs('leaveRequests', leaveRequests, leaveRequestSchema),
};
