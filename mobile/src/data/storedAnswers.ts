import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { z } from 'zod';
import { answerSchemaAt } from '@shared/api/route';
import { groupBy } from '@shared/lists';
import { kindAt, latestRecords, pathOfAnswer, withRecords, type Answer } from './records';
import './routes';

const storedClientSchema = z.looseObject({
  clientState: z.object({ queries: z.array(z.unknown()) }),
});

const storedQuerySchema = z.looseObject({
  queryHash: z.string(),
  queryKey: z.tuple([z.string(), z.string()], z.unknown()),
  meta: z.looseObject({ paged: z.boolean().optional() }).optional(),
  state: z.looseObject({ data: z.unknown(), dataUpdatedAt: z.number() }),
});

function pagesOf(page: z.ZodType): z.ZodType {
  return z.object({ pages: z.array(page).min(1), pageParams: z.array(z.string().nullish()) });
}

/** Reads the stored answers back. One that no longer fits its route's schema is dropped, alone. */
export function readStoredAnswers(text: string): PersistedClient {
  const client = storedClientSchema.parse(JSON.parse(text));
  const fitting = client.clientState.queries.flatMap(checkQuery);
  const byKind = groupBy(fitting, (answer) => kindAt(pathOfAnswer(answer)));
  const queries = [...byKind.values()].flatMap(reconcile);
  return { ...client, clientState: { queries, mutations: [] } } as unknown as PersistedClient;
}

/** An earlier version of the app stored a record once for each answer, as that answer gave it. */
function reconcile(answers: Answer[]): Answer[] {
  const held = latestRecords(answers);
  return answers.map((answer) => withData(answer, withRecords(answer, held)));
}

function withData(answer: Answer, data: unknown): Answer {
  return { ...answer, state: { ...answer.state, data } };
}

function checkQuery(stored: unknown): Answer[] {
  const query = storedQuerySchema.safeParse(stored).data;
  const schema = query && answerSchemaAt(query.queryKey[1]);
  if (!schema) return [];
  const answer = (query.meta?.paged ? pagesOf(schema) : schema).safeParse(query.state.data);
  return answer.success ? [withData(query, answer.data)] : [];
}
