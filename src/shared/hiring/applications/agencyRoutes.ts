import type { z } from 'zod';
import { decisionRoutes } from '../../api/agencyRoutes';
import { profileSchema } from '../../identity/accounts/profile';
import { APPLICATION_DECISIONS, applicationSchema } from './application';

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

export const agencyApplicationRoutes = decisionRoutes(
  'applications',
  APPLICATION_DECISIONS,
  receivedApplicationSchema,
);
