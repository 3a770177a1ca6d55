import { z } from 'zod';
import { centsField, dayField } from '../api/fields';

export const differenceSchema = z.discriminatedUnion('term', [
  z.object({ term: z.literal('rate'), accepted: centsField, written: centsField }),
  z.object({ term: z.literal(['start', 'end']), accepted: dayField, written: dayField }),
  z.object({ term: z.literal('place'), accepted: z.string(), written: z.string() }),
]);
export type Difference = z.infer<typeof differenceSchema>;
