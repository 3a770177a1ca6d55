import { cityRoutes } from '@shared/hiring/cities/routes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { suggestCities } from './suggest';

export const citiesDomain: Domain = {
  endpoints: [
    serve(cityRoutes.find, async (_ctx, { query }) => ({
      items: suggestCities(query.q),
      nextCursor: null,
    })),
  ],
};
