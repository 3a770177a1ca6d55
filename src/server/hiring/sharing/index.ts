import { sharingRoutes } from '@shared/hiring/sharing/routes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { offerPage } from './offerPage';

export const sharingDomain: Domain = {
  endpoints: [serve(sharingRoutes.page, (ctx, { params }) => offerPage(ctx, params.id))],
};
