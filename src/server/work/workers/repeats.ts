import { isDeepStrictEqual } from 'node:util';
import type { z } from 'zod';

/**
 * Whether the agency has sent the same thing again. The last body is read through today's schema,
 * so a field added since has the same default on both sides. A null counts as left out.
 */
export function isRepeat(schema: z.ZodType, lastSent: unknown, sent: object): boolean {
  const last = schema.safeParse(lastSent);
  return last.success && isDeepStrictEqual(withoutNulls(last.data), withoutNulls(sent));
}

function withoutNulls(body: unknown): unknown {
  return JSON.parse(JSON.stringify(body, (_name, value) => value ?? undefined));
}
