import { z } from 'zod';
import { dayField, idParams } from '../../api/fields';
import { pageOf, pageQuery } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { availabilityInputSchema, availabilitySchema } from './availability';
import { calendarEntrySchema } from './calendar';

export const availabilityRoutes = defineRoutes({
  calendar: {
    method: 'GET',
    path: '/v1/calendar',
    access: 'worker',
    summary: 'Read my availability, assignments and leave, from the start of last month',
    output: z.object({ from: dayField, entries: z.array(calendarEntrySchema) }),
  },
  list: {
    method: 'GET',
    path: '/v1/availability',
    access: 'worker',
    summary: 'List my ranges, or those that ended `before` a day, latest first',
    query: pageQuery.extend({ before: dayField.optional() }),
    output: pageOf(availabilitySchema),
  },
  add: {
    method: 'POST',
    path: '/v1/availability',
    access: 'worker',
    summary: 'Add a range, which replaces whatever it overlaps',
    body: availabilityInputSchema,
    output: availabilitySchema,
  },
  change: {
    method: 'PUT',
    path: '/v1/availability/:id',
    access: 'worker',
    summary: 'Change a range, which replaces whatever it now overlaps',
    params: idParams,
    body: availabilityInputSchema,
    output: availabilitySchema,
  },
  remove: {
    method: 'DELETE',
    path: '/v1/availability/:id',
    access: 'worker',
    summary: 'Delete a range',
    params: idParams,
  },
});
