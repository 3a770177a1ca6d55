import { z } from 'zod';
import { decisionRoutes } from '../../api/agencyRoutes';
import { defineRoutes } from '../../api/route';
import { profileSchema } from '../../identity/accounts/profile';
import { APPLICATION_DECISIONS, applicationSchema } from './application';
import { interviewInputSchema } from './interview';

const receivedApplicationSchema = applicationSchema.extend({
  candidate: profileSchema.pick({
    id: true,
    email: true,
    firstName: true,
    lastName: true,
    phone: true,
    workerRef: true,
  }),
});
export type ReceivedApplication = z.infer<typeof receivedApplicationSchema>;

const routes = decisionRoutes('applications', APPLICATION_DECISIONS, receivedApplicationSchema);
const decisionSchema = routes.decide.body.and(
  z.object({ interview: interviewInputSchema.nullish() }),
);
export type DecisionOnApplication = z.infer<typeof decisionSchema>;

export const agencyApplicationRoutes = defineRoutes({
  ...routes,
  decide: { ...routes.decide, body: decisionSchema },
});
