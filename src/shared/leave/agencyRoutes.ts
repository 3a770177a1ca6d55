import { decisionRoutes } from '../agency/routes';
import { LEAVE_DECISIONS, leaveRequestSchema } from './leave';

export const agencyLeaveRoutes = decisionRoutes(
  'leave-requests',
  LEAVE_DECISIONS,
  leaveRequestSchema,
);
