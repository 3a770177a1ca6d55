import { decisionRoutes } from '../../api/agencyRoutes';
import { LEAVE_DECISIONS, leaveRequestSchema } from './leave';

export const agencyLeaveRoutes = decisionRoutes(
  'leave-requests',
  LEAVE_DECISIONS,
  leaveRequestSchema,
);
