import { z } from 'zod';
import { idParams, refField } from '../../api/fields';
import { pageOf, pageQuery } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { APPLICATION_STAGES, applicationInputSchema, applicationSchema } from './application';
import { interviewAnswerSchema } from './interview';

export const applicationRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/applications',
    access: 'account',
    summary: 'List my applications, latest first',
    query: pageQuery.extend({ stage: z.enum(APPLICATION_STAGES), offerId: refField }).partial(),
    output: pageOf(applicationSchema).extend({ openCount: z.int() }),
  },
  offerIds: {
    method: 'GET',
    path: '/v1/applied-offer-ids',
    access: 'account',
    summary: 'List the ids of the offers that I applied to',
    output: z.object({ ids: z.array(z.string()) }),
  },
  create: {
    method: 'POST',
    path: '/v1/applications',
    access: 'account',
    summary: 'Apply to an open offer, once',
    body: applicationInputSchema,
    output: applicationSchema,
  },
  read: {
    method: 'GET',
    path: '/v1/applications/:id',
    access: 'account',
    summary: 'Read one of my applications',
    params: idParams,
    output: applicationSchema,
  },
  answerInterview: {
    method: 'POST',
    path: '/v1/applications/:id/interview-answer',
    access: 'account',
    summary: 'Confirm an interview, or ask for another time',
    params: idParams,
    body: interviewAnswerSchema,
    output: applicationSchema,
  },
  withdraw: {
    method: 'POST',
    path: '/v1/applications/:id/withdrawal',
    access: 'account',
    summary: 'Withdraw an application for good, while it is sent or viewed',
    params: idParams,
    output: applicationSchema,
  },
});
