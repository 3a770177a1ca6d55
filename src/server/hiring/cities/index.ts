import { cityRoutes } from '@shared/hiring/cities/routes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { nearestCommune } from './nearest';
import { suggestPlaces } from './suggest';

export const citiesDomain: Domain = {
  endpoints: [
    serve(cityRoutes.find, async (_ctx, { query }) => {
      const { places, certain } = suggestPlaces(query.q);
      return { items: places, nextCursor: null, certain };
    }),
    serve(cityRoutes.nearest, async (_ctx, { query }) => ({ city: nearestCommune(query) })),
  ],
};
