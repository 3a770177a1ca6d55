import type { z } from 'zod';
import { profileSchema } from '../accounts/profile';
import { decisionRoutes } from '../agency/routes';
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
