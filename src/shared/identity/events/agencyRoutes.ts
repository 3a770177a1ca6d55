import { z } from 'zod';
import { agencyPageQuery } from '../../api/agencyRoutes';
import { defineRoutes } from '../../api/route';
import { agencyEventSchema } from './event';

export const agencyEventRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/agency/v1/events',
    access: 'agency',
    summary: 'Read what users did, in order',
    query: agencyPageQuery,
    output: z.object({ items: z.array(agencyEventSchema), nextCursor: z.string() }),
  },
});
