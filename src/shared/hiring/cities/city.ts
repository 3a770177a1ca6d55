import { z } from 'zod';

export const PLACE_KINDS = ['commune', 'workArea', 'department', 'region'] as const;

export const citySchema = z.object({
  kind: z.enum(PLACE_KINDS),
  /** INSEE's code, after an R for a region. A work area has one of our own, after a Z. */
  code: z.string(),
  name: z.string(),
  /** Empty for a region. */
  department: z.string(),
  /** A department or a region stands at its largest town. */
  lat: z.number(),
  lng: z.number(),
});
export type City = z.infer<typeof citySchema>;

/** An area is searched whole. Any other place is a point, with a radius around it. */
export function isArea({ kind }: City): boolean {
  return kind === 'department' || kind === 'region';
}

/** "Lyon (69)", "Bretagne". */
export function labelOf({ name, department }: Pick<City, 'name' | 'department'>): string {
  return department === '' ? name : `${name} (${department})`;
}
