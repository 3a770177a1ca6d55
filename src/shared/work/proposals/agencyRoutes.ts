import { defineRoutes } from '../../api/route';
import { cancellationRoute } from '../workers/cancellationRoute';
import { workerRecordRoutes } from '../workers/recordRoutes';
import { proposalInputSchema, proposalSchema } from './proposal';

export const agencyProposalRoutes = defineRoutes({
  ...workerRecordRoutes('proposals', proposalInputSchema, proposalSchema),
  cancel: cancellationRoute('proposals', proposalSchema),
});
