import { z } from 'zod';
import { latField, lngField, text } from '../../api/fields';
import { pageOf } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { citySchema } from './city';

export const cityRoutes = defineRoutes({
  find: {
    method: 'GET',
    path: '/v1/cities',
    access: 'public',
    summary: 'Find communes, work areas, departments and regions by name or number, best first',
    query: z.object({ q: text(100) }),
    output: pageOf(citySchema).extend({
      certain: z.boolean().describe('The text can only mean the first place.'),
    }),
  },
  nearest: {
    method: 'GET',
    path: '/v1/nearest-city',
    access: 'public',
    summary: 'Name the commune whose centre is nearest to a position',
    query: z.object({
      lat: z.coerce.number<number>().pipe(latField),
      lng: z.coerce.number<number>().pipe(lngField),
    }),
    output: z.object({ city: citySchema.nullable().describe('Null abroad and at sea.') }),
  },
});
