import { proposalSchema } from '@shared/proposals/proposal';
import { agencyProposalRoutes } from '@shared/proposals/routes';
import type { Domain } from '../domain';
import { serve } from '../http/endpoint';
import { workerRowsAs } from '../workers/personalData';
import { serveWorkerRecordReads } from '../workers/records';
import { cancelProposal, presentProposal, putProposal } from './agency';
import { proposals } from './tables';

export const proposalsDomain: Domain = {
  endpoints: [
    serve(agencyProposalRoutes.put, (ctx, { params, body }) => putProposal(ctx, params, body)),
    serve(agencyProposalRoutes.cancel, (ctx, { params }) => cancelProposal(ctx, params)),
    ...serveWorkerRecordReads(agencyProposalRoutes, proposals, (ctx, rows) =>
      rows.map((row) => presentProposal(ctx, row)),
    ),
  ],
  personalData: workerRowsAs('proposals', proposals, proposalSchema),
};
