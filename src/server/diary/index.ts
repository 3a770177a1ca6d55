import { diaryRoutes } from '@shared/diary/routes';
import type { Domain } from '../domain';
import { serve } from '../http/endpoint';
import { isOwnEntry, listEntries, putEntry, removeEntry } from './entries';
import { diaryEntries } from './tables';

export const diaryDomain: Domain = {
  endpoints: [
    serve(diaryRoutes.list, (ctx, { query }) => listEntries(ctx, query.cursor)),
    serve(diaryRoutes.put, (ctx, { params, body }) =>
      putEntry(ctx, params.date, { timeZone: ctx.profile.timeZone, ...body }),
    ),
    serve(diaryRoutes.remove, (ctx, { params }) => removeEntry(ctx, params.date)),
  ],
  personalData: async (ctx) => ({
    diary: await ctx.db
      .select()
      .from(diaryEntries)
      .where(isOwnEntry(ctx))
      .orderBy(diaryEntries.date),
  }),
};
