import type { z } from 'zod';
import { decisionRoutes } from '../../api/agencyRoutes';
import { agencyApplicationRoutes } from '../applications/agencyRoutes';
import { OPEN_APPLICATION_DECISIONS, openApplicationSchema } from './openApplication';

const receivedSchema = openApplicationSchema.extend({
  candidate: agencyApplicationRoutes.read.output.shape.candidate,
});
export type ReceivedOpenApplication = z.infer<typeof receivedSchema>;

export const agencyOpenApplicationRoutes = decisionRoutes(
  'open-applications',
  OPEN_APPLICATION_DECISIONS,
  receivedSchema,
);
