import { decisionRoutes } from '../../api/agencyRoutes';
import { defineRoutes } from '../../api/route';
import { ADVANCE_DECISIONS } from '../advances/advance';
import { agencyAdvanceRoutes } from '../advances/agencyRoutes';
import { withdrawalSchema } from './withdrawal';

const routes = decisionRoutes('savings-withdrawals', ADVANCE_DECISIONS, withdrawalSchema);

export const agencyWithdrawalRoutes = defineRoutes({
  ...routes,
  decide: { ...routes.decide, body: agencyAdvanceRoutes.decide.body },
});
