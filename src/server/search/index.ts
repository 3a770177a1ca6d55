import { searchRoutes } from '@shared/search/routes';
import type { Domain } from '../domain';
import { serve } from '../http/endpoint';
import { searchOffers } from './search';
import { suggestTitles } from './titles';

export const searchDomain: Domain = {
  endpoints: [
    serve(searchRoutes.offers, (ctx, { query }) => searchOffers(ctx, query)),
    serve(searchRoutes.titles, async (ctx, { query }) => ({
      items: (await suggestTitles(ctx, query.q)).map((title) => ({ title })),
      nextCursor: null,
    })),
  ],
};
