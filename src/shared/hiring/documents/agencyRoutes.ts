import { decisionRoutes } from '../../api/agencyRoutes';
import { profileSchema } from '../../identity/accounts/profile';
import { documentSchema } from './document';

export const agencyDocumentRoutes = decisionRoutes(
  'documents',
  ['validated', 'rejected'],
  documentSchema.extend({
    owner: profileSchema.pick({ email: true, firstName: true, lastName: true, workerRef: true }),
  }),
);
