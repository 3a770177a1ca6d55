import { defineRoutes } from '../../api/route';
import { cancellationRoute } from '../workers/cancellationRoute';
import { workerRecordRoutes } from '../workers/recordRoutes';
import { assignmentInputSchema, assignmentSchema, cancellationInputSchema } from './assignment';

export const agencyAssignmentRoutes = defineRoutes({
  ...workerRecordRoutes('assignments', assignmentInputSchema, assignmentSchema),
  cancel: { ...cancellationRoute('assignments', assignmentSchema), body: cancellationInputSchema },
});
