import { diaryRoutes } from '@shared/pay/diary/routes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { isOwnEntry, listEntries, putEntry, removeEntries } from './entries';
import { diaryEntries } from './tables';

export const diaryDomain: Domain = {
  endpoints: [
    serve(diaryRoutes.list, (ctx, { query }) => listEntries(ctx, query.cursor)),
    serve(diaryRoutes.put, (ctx, { params, body }) =>
      putEntry(ctx, params.date, { timeZone: ctx.profile.timeZone, ...body }),
    ),
    serve(diaryRoutes.remove, (ctx, { params, query }) =>
      removeEntries(ctx, { ...params, ...query }),
    ),
  ],
  personalData: async (ctx) => ({
    diary: await ctx.db
      .select()
      .from(diaryEntries)
      .where(isOwnEntry(ctx))
      .orderBy(diaryEntries.date, diaryEntries.start),
  }),
};
