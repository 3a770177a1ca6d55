import { z } from 'zod';
import { idParams, instantField, text } from './fields';
import { pageOf, pageQuery, type PageSchema } from './list';
import type { Route } from './route';

/** A filter that was misspelt must not pass for one that was applied. */
export const agencyPageQuery = pageQuery.strict();

const changesQuery = agencyPageQuery.extend({ updatedSince: instantField.optional() });
export type ChangesQuery = z.infer<typeof changesQuery> & { status?: string };

export type AgencyRoute<Parts> = Pick<Route, 'method' | 'path' | 'summary'> & {
  access: 'agency';
} & Parts;

export type ChangesRoute<Item extends z.ZodType> = AgencyRoute<{
  query: z.ZodType<ChangesQuery, ChangesQuery>;
  output: PageSchema<Item>;
}>;

/** `GET /agency/v1/<kind>`: every record of a kind, least recently changed first. */
export function changesRoute<Item extends z.ZodType>(kind: string, item: Item): ChangesRoute<Item> {
  const status: z.ZodType<string, string> | undefined =
    item instanceof z.ZodObject ? item.shape.status : undefined;
  return {
    method: 'GET',
    path: `/agency/v1/${kind}`,
    access: 'agency',
    summary: `List ${kind}, least recently changed first`,
    query: status ? changesQuery.extend({ status: status.optional() }) : changesQuery,
    output: pageOf(item),
  };
}

export interface Decision<Status extends string> {
  status: Status;
  reason?: string | null;
}

export type DecisionRoutes<Status extends string, Item extends z.ZodType> = {
  list: ChangesRoute<Item>;
  read: AgencyRoute<{ params: typeof idParams; output: Item }>;
  decide: AgencyRoute<{
    params: typeof idParams;
    body: z.ZodType<Decision<Status>, Decision<Status>>;
    output: Item;
  }>;
};

/** The agency's routes for something that a user sends and the agency decides. */
export function decisionRoutes<const Status extends string, Item extends z.ZodType>(
  kind: string,
  statuses: readonly Status[],
  item: Item,
): DecisionRoutes<Status, Item> {
  const one = { access: 'agency', params: idParams, output: item } as const;
  const path = `/agency/v1/${kind}/:id`;
  return {
    list: changesRoute(kind, item),
    read: { ...one, method: 'GET', path, summary: `Read one of the ${kind}` },
    decide: {
      ...one,
      method: 'POST',
      path: `${path}/decision`,
      summary: `Decide on one of the ${kind}`,
      body: z.object({ status: z.literal(statuses), reason: text(500).nullish() }),
    },
  };
}
