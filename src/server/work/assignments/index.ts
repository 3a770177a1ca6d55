import { agencyAssignmentRoutes } from '@shared/work/assignments/agencyRoutes';
import { assignmentSchema } from '@shared/work/assignments/assignment';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { workerRowsAs } from '../workers/personalData';
import { serveWorkerRecordReads } from '../workers/records';
import { cancelAssignment, putAssignment } from './agency';
import { assignmentImport } from './import';
import { listMyAssignments, myAssignment, setShiftPattern, tickChecklist } from './mine';
import { assignments } from './tables';

export const assignmentsDomain: Domain = {
  endpoints: [
    serve(assignmentRoutes.list, listMyAssignments),
    serve(assignmentRoutes.read, (ctx, { params }) => myAssignment(ctx, params.id)),
    serve(assignmentRoutes.tick, tickChecklist),
    serve(assignmentRoutes.setPattern, setShiftPattern),
    serve(
      agencyAssignmentRoutes.put,
      async (ctx, { params, body }) => (await putAssignment(ctx, params, body)).row,
    ),
    serve(agencyAssignmentRoutes.cancel, (ctx, { params, body }) =>
      cancelAssignment(ctx, params, body),
    ),
    ...serveWorkerRecordReads(agencyAssignmentRoutes, assignments, (_ctx, rows) => rows),
  ],
  imports: [assignmentImport],
  personalData: workerRowsAs('assignments', assignments, assignmentSchema),
};
