import { MAX_COMMUNE_SPOTS, type OfferSpot, type SearchQuery } from '@shared/hiring/search/routes';
import type { Context } from '../../platform/context';
import { departmentOf } from '../cities/communes';
import { placeByCode } from '../cities/places';
import { planFor, type Plan } from './plans';
import { requestFor } from './request';
import { statementFor } from './statement';

type Counts = [code: string, count: number][];

function countsFrom({ shared, all }: Plan): string {
  return `
    ${shared.length > 0 ? `with ${shared.join(', ')}` : ''}
    select city_code, count(*)::int from (${all}) found group by city_code`;
}

/** Every match of a search, counted by commune, or by department if the communes are too many. */
export async function countBySpot(
  ctx: Pick<Context, 'db' | 'now'>,
  query: SearchQuery,
): Promise<{ items: OfferSpot[]; total: number }> {
  const { shape, values } = await requestFor(ctx, { ...query, sort: 'newest', cursor: undefined });
  const { rows: communes } = await ctx.db.$client.query<Counts[number]>({
    ...statementFor(`spots ${Object.values(shape)}`, () => countsFrom(planFor(shape)), values),
    rowMode: 'array',
  });
  const departments = byDepartment(communes);
  const isWide = communes.length > MAX_COMMUNE_SPOTS && departments.length > 1;
  const items = (isWide ? departments : communes).flatMap(([id, count]) => {
    const place = placeByCode(id);
    return place ? { id, name: place.name, lat: place.lat, lng: place.lng, count } : [];
  });
  return {
    items: items.sort((a, b) => b.count - a.count || a.id.localeCompare(b.id)),
    total: departments.reduce((sum, [, count]) => sum + count, 0),
  };
}

function byDepartment(communes: Counts): Counts {
  const counts = new Map<string, number>();
  for (const [code, count] of communes) {
    const department = departmentOf(code);
    counts.set(department, (counts.get(department) ?? 0) + count);
  }
  return [...counts];
}
