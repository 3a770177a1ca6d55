import { profileSchema } from '../accounts/profile';
import { decisionRoutes } from '../agency/routes';
import { documentSchema } from './document';

export const agencyDocumentRoutes = decisionRoutes(
  'documents',
  ['validated', 'rejected'],
  documentSchema.extend({
    owner: profileSchema.pick({ email: true, firstName: true, lastName: true, workerRef: true }),
  }),
);
