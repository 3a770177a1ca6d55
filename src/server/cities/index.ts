import { cityRoutes } from '@shared/cities/routes';
import type { Domain } from '../domain';
import { serve } from '../http/endpoint';
import { suggestCities } from './suggest';

export const citiesDomain: Domain = {
  endpoints: [
    serve(cityRoutes.find, async (_ctx, { query }) => ({
      items: suggestCities(query.q),
      nextCursor: null,
    })),
  ],
};
