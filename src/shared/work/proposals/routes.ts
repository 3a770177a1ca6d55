import { z } from 'zod';
import { idField, idParams, instantField, text } from '../../api/fields';
import { pageOf, pageQuery } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { myProposalSchema } from './proposal';

const one = { access: 'worker', params: idParams, output: myProposalSchema } as const;

export const proposalRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/proposals',
    access: 'worker',
    summary: 'List my proposals to answer, most urgent first, then the others, latest first',
    query: pageQuery.extend({
      assignmentId: idField.optional().describe('Only the one that this assignment confirms.'),
    }),
    output: pageOf(myProposalSchema),
  },
  read: { ...one, method: 'GET', path: '/v1/proposals/:id', summary: 'Read one of my proposals' },
  accept: {
    ...one,
    method: 'POST',
    path: '/v1/proposals/:id/acceptance',
    summary: 'Accept a proposal; with `updatedAt`, only if it is still the version that was shown',
    body: z.object({ updatedAt: instantField.optional() }),
  },
  decline: {
    ...one,
    method: 'POST',
    path: '/v1/proposals/:id/refusal',
    summary: 'Decline a proposal, with a reason',
    body: z.object({ reason: text(500).min(1) }),
  },
});
