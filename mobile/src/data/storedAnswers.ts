import type { Query, QueryCache } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { z } from 'zod';
import { answerSchemaAt } from '@shared/api/route';
import { amend, kindAt, latestRecords, pathOfAnswer, withRecords } from './records';

const storedClientSchema = z.looseObject({
  clientState: z.object({ queries: z.array(z.unknown()) }),
});

const anyPagesSchema = pagesOf(z.unknown());

const storedQuerySchema = z
  .looseObject({
    queryHash: z.string(),
    queryKey: z.tuple([z.string(), z.string()], z.unknown()),
    meta: z.looseObject({ paged: z.boolean().optional() }).optional(),
    state: z.looseObject({ data: z.looseObject({}), dataUpdatedAt: z.number() }),
  })
  .refine(({ meta, state }) => !meta?.paged || anyPagesSchema.safeParse(state.data).success);

/** Read from the disk, and not yet checked against their route's schema. */
const unchecked = new WeakSet<Query>();

function pagesOf(page: z.ZodType): z.ZodType {
  return z.object({ pages: z.array(page).min(1), pageParams: z.array(z.string().nullish()) });
}

/** Reads back whatever has the shape of an answer. What each one holds is checked later. */
export function readStoredAnswers(text: string): PersistedClient {
  const client = storedClientSchema.parse(JSON.parse(text));
  const queries = client.clientState.queries.flatMap(
    (stored) => storedQuerySchema.safeParse(stored).data ?? [],
  );
  return { ...client, clientState: { queries, mutations: [] } } as unknown as PersistedClient;
}

/** For a cache that has just been restored. Checking all of it would hold up the first screen. */
export function checkOnFirstUse(cache: QueryCache): void {
  for (const query of cache.getAll()) unchecked.add(query);
}

export function checkAnswersAt(cache: QueryCache, path: string): void {
  const isDue = (query: Query): boolean => pathOfAnswer(query) === path && unchecked.has(query);
  if (cache.getAll().some(isDue)) checkedAnswers(cache, path);
}

/**
 * The answers that may hold the same records as this path's. A stored one that no longer fits its
 * route is dropped, alone. One whose route has not been loaded yet is left out until it is.
 */
export function checkedAnswers(cache: QueryCache, path: string): Query[] {
  const kind = kindAt(path);
  const ofKind = cache.getAll().filter((query) => kindAt(pathOfAnswer(query)) === kind);
  const known = ofKind.filter((query) => !unchecked.has(query));
  const admitted = ofKind.filter((query) => unchecked.has(query) && admit(cache, query));
  const answers = [...admitted, ...known];
  if (admitted.length > 0) reconcile(answers);
  return answers;
}

function admit(cache: QueryCache, query: Query): boolean {
  const schema = answerSchemaAt(pathOfAnswer(query));
  if (!schema) return false;
  unchecked.delete(query);
  const answer = (query.meta?.paged ? pagesOf(schema) : schema).safeParse(query.state.data);
  if (answer.success) amend(query, answer.data);
  else cache.remove(query);
  return answer.success;
}

/** A stored answer may hold a record in an older version than another answer does. */
function reconcile(answers: Query[]): void {
  const held = latestRecords(answers);
  for (const answer of answers) amend(answer, withRecords(answer, held));
}
