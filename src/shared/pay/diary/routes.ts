import { z } from 'zod';
import { dayField } from '../../api/fields';
import { pageOf, pageQuery } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { diaryEntrySchema, shiftSchema } from './entry';

const one = {
  path: '/v1/diary/:date',
  access: 'account',
  params: z.object({ date: dayField }),
} as const;

/** The diary belongs to the profile. No route of the agency reads it. */
export const diaryRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/diary',
    access: 'account',
    summary: 'List the hours that I noted, latest day first',
    query: pageQuery,
    output: pageOf(diaryEntrySchema),
  },
  put: {
    ...one,
    method: 'PUT',
    summary:
      "Note a shift, by default in my profile's time zone. It replaces those of its day that it overlaps",
    body: shiftSchema.partial({ timeZone: true }),
    output: diaryEntrySchema,
  },
  remove: {
    ...one,
    method: 'DELETE',
    summary: "Erase a day's shifts, or only the one with that `start`",
    query: shiftSchema.pick({ start: true }).partial(),
  },
});
