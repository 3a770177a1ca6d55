import { z } from 'zod';
import { decisionRoutes } from '../../api/agencyRoutes';
import { profileSchema } from '../../identity/accounts/profile';
import { documentSchema } from './document';

export const agencyDocumentRoutes = decisionRoutes(
  'documents',
  ['validated', 'rejected'],
  documentSchema.extend({
    /** Bank details that follow earlier ones: check with their owner before paying to them. */
    changesBankDetails: z.boolean(),
    owner: profileSchema.pick({ email: true, firstName: true, lastName: true, workerRef: true }),
  }),
);
