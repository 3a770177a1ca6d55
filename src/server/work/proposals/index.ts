import { agencyProposalRoutes } from '@shared/work/proposals/agencyRoutes';
import { proposalSchema } from '@shared/work/proposals/proposal';
import { proposalRoutes } from '@shared/work/proposals/routes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { workerRowsAs } from '../workers/personalData';
import { serveWorkerRecordReads } from '../workers/records';
import { cancelProposal, presentProposal, putProposal, statusAt } from './agency';
import { settleProposalsJob } from './calls';
import { proposalImport } from './import';
import { answerProposal, listMyProposals, readMyProposal } from './mine';
import { proposalQueue } from './queue';
import { proposals } from './tables';

export const proposalsDomain: Domain = {
  endpoints: [
    serve(proposalRoutes.list, listMyProposals),
    serve(proposalRoutes.read, (ctx, { params }) => readMyProposal(ctx, params.id)),
    serve(proposalRoutes.accept, (ctx, { params, body }) =>
      answerProposal(ctx, params.id, { status: 'accepted' }, body.updatedAt),
    ),
    serve(proposalRoutes.decline, (ctx, { params, body }) =>
      answerProposal(ctx, params.id, { status: 'declined', declineReason: body.reason }),
    ),
    serve(
      agencyProposalRoutes.put,
      async (ctx, { params, body }) => (await putProposal(ctx, params, body)).row,
    ),
    serve(agencyProposalRoutes.cancel, (ctx, { params }) => cancelProposal(ctx, params)),
    ...serveWorkerRecordReads(
      agencyProposalRoutes,
      proposals,
      (ctx, rows) => rows.map((row) => presentProposal(ctx, row)),
      statusAt,
    ),
  ],
  imports: [proposalImport],
  jobs: [settleProposalsJob],
  queue: proposalQueue,
  personalData: workerRowsAs('proposals', proposals, proposalSchema),
};
