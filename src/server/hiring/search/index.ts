import { searchRoutes } from '@shared/hiring/search/routes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { sweepJob } from '../../platform/jobs/sweep';
import { reindex } from './reindex';
import { searchOffers } from './search';
import { searchEntries } from './tables';
import { suggestTitles } from './titles';

export const searchDomain: Domain = {
  endpoints: [
    serve(searchRoutes.offers, (ctx, { query }) => searchOffers(ctx, query)),
    serve(searchRoutes.titles, async (ctx, { query }) => ({
      items: (await suggestTitles(ctx, query.q)).map((title) => ({ title })),
      nextCursor: null,
    })),
  ],
  jobs: [sweepJob(searchEntries)],
  commands(program, run) {
    program
      .command('reindex')
      .description('Index the open offers again, after a release that changes what search matches')
      .action(() => run(async (ctx) => console.log(`${await reindex(ctx)} offers indexed`)));
  },
};
