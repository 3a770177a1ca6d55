import { z } from 'zod';
import { text } from '../../api/fields';
import { pageOf } from '../../api/list';
import { defineRoutes } from '../../api/route';

export const citySchema = z.object({
  /** INSEE's code. */
  code: z.string(),
  name: z.string(),
  department: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type City = z.infer<typeof citySchema>;

export const cityRoutes = defineRoutes({
  find: {
    method: 'GET',
    path: '/v1/cities',
    access: 'public',
    summary: 'Find communes by name or postcode, best first',
    query: z.object({ q: text(100) }),
    output: pageOf(citySchema),
  },
});
