import { searchRoutes } from '@shared/hiring/search/routes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { sweepJob } from '../../platform/jobs/sweep';
import { reindex } from './reindex';
import { searchOffers } from './search';
import { similarOffers } from './similar';
import { countBySpot } from './spots';
import { suggestTitles, suggestTrades } from './suggestions';
import { searchEntries } from './tables';

export const searchDomain: Domain = {
  endpoints: [
    serve(searchRoutes.offers, (ctx, { query }) => searchOffers(ctx, query)),
    serve(searchRoutes.spots, async (ctx, { query }) => ({
      ...(await ctx.lanes.mapCounts.run(ctx.ip, () => countBySpot(ctx, query))),
      nextCursor: null,
    })),
    serve(searchRoutes.similar, async (ctx, { params }) => ({
      items: await similarOffers(ctx, params.id),
      nextCursor: null,
    })),
    serve(searchRoutes.trades, async (ctx, { query }) => ({
      items: (await suggestTrades(ctx, query.q ?? '')).map((name) => ({ name })),
      nextCursor: null,
    })),
    serve(searchRoutes.titles, async (ctx, { query }) => ({
      items: (await suggestTitles(ctx, query.q)).map((title) => ({ title })),
      nextCursor: null,
    })),
  ],
  jobs: [sweepJob(searchEntries)],
  commands(program, run) {
    program
      .command('reindex')
      .description('Rebuild the search index, which forgets the words of closed offers')
      .action(() => run(async (ctx) => console.log(`${await reindex(ctx)} offers indexed`)));
  },
};
