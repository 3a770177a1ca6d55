import { defineRoutes } from '../../api/route';
import { offerParams } from '../offers/routes';

export const sharingRoutes = defineRoutes({
  page: {
    method: 'GET',
    path: '/offers/:id',
    access: 'public',
    summary: 'The page of an open offer, for someone who may not have the app',
    params: offerParams,
    produces: 'text/html',
  },
});
