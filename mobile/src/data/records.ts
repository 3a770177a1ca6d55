import { replaceEqualDeep, type Query, type QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import { answerSchemaAt } from '@shared/api/route';
import type { alertRoutes } from '@shared/hiring/alerts/routes';
import { offerRoutes, type savedOfferRoutes } from '@shared/hiring/offers/routes';
import type { searchRoutes } from '@shared/hiring/search/routes';
import type { homeRoutes } from '@shared/home/routes';
import type { assignmentRoutes } from '@shared/work/assignments/routes';

export interface Identified {
  id: string;
  createdAt?: string;
}

/** The one version of a record that the phone holds, and when the server last gave it. */
export interface Held<Item = Identified> {
  record: Item;
  readAt: number;
}

/** An answer in the cache, or on the disk. */
export interface Answer {
  queryKey: QueryKey;
  state: { data: unknown; dataUpdatedAt: number };
}

// The paths are spelt out, and checked by their types, so that no route is loaded for its path alone.
const OFFERS: typeof searchRoutes.offers.path = '/v1/offers';
const ASSIGNMENTS: typeof assignmentRoutes.list.path = '/v1/assignments';
export const ALERT_OFFERS: typeof alertRoutes.offers.path = '/v1/alerts/:id/offers';
const ALERT_NOTICE: typeof alertRoutes.notice.path = '/v1/alerts/:id/notices/:noticeId';
const SAVED_OFFERS: typeof savedOfferRoutes.list.path = '/v1/saved-offers';
const HOME: typeof homeRoutes.read.path = '/v1/work';

/** The routes that answer with another collection's records. */
const BORROWERS: Record<string, { kind: string; field?: string }> = {
  [ALERT_OFFERS]: { kind: OFFERS },
  [ALERT_NOTICE]: { kind: OFFERS },
  [SAVED_OFFERS]: { kind: OFFERS },
  [HOME]: { kind: ASSIGNMENTS, field: 'assignment' },
};

export function pathOfAnswer({ queryKey }: Pick<Answer, 'queryKey'>): string {
  return queryKey[1] as string;
}

/** `/v1/alerts`, for the list, for one alert and for whatever is done to one. */
export function collectionOf(path: string): string {
  return path.split('/:')[0]!;
}

/** A record is known by its kind, which is its collection's path, and its id. */
export function kindAt(path: string): string {
  return BORROWERS[path]?.kind ?? collectionOf(path);
}

/** Changes each record of an answer: the answer itself, or its items. Undefined removes one. */
export function mapRecords(
  answer: Answer,
  change: (record: Identified) => Identified | undefined,
): unknown {
  const field = BORROWERS[pathOfAnswer(answer)]?.field ?? 'items';
  function visit(data: unknown): unknown {
    if (Array.isArray(data)) return data.flatMap((part) => visit(part) ?? []);
    if (!data || typeof data !== 'object') return data;
    if ('id' in data) return change(data as Identified);
    const inside = 'pages' in data ? 'pages' : field;
    return inside in data ? { ...data, [inside]: visit(Reflect.get(data, inside)) } : data;
  }
  // An answer that reads the same stays the same object, and so is neither drawn nor stored again.
  return replaceEqualDeep(answer.state.data, visit(answer.state.data));
}

/** The records that answers of one kind hold, by id, each as it was last read. */
export function latestRecords(answers: Answer[]): Map<string, Held> {
  const held = new Map<string, Held>();
  for (const answer of [...answers].sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)) {
    mapRecords(answer, (seen) => {
      const record = { ...held.get(seen.id)?.record, ...seen };
      held.set(seen.id, { record, readAt: answer.state.dataUpdatedAt });
      return seen;
    });
  }
  return held;
}

function recordSchemaOf(kind: string): z.ZodType | undefined {
  // An offer's own route is not declared with the search's, so it may not have been loaded.
  return kind === OFFERS ? offerRoutes.read.output : answerSchemaAt(`${kind}/:id`);
}

/** An answer's data, with these versions of its records. What only a list adds, such as a distance, stays. */
export function withRecords(answer: Answer, held: Map<string, Held>): unknown {
  const schema = recordSchemaOf(kindAt(pathOfAnswer(answer)));
  const isOwn = (field: string): boolean =>
    !(schema instanceof z.ZodObject) || field in schema.shape;
  return mapRecords(answer, (seen) => {
    const latest = held.get(seen.id)?.record;
    if (!latest) return seen;
    const fields = Object.entries(latest).filter(([field]) => field in seen && isOwn(field));
    return { ...seen, ...Object.fromEntries(fields) };
  });
}

/** The rest of the answer is no fresher for it, so its age stays as it is. */
export function amend(query: Query, data: unknown): void {
  if (data === query.state.data) return;
  const { dataUpdatedAt: updatedAt, isInvalidated, status, error } = query.state;
  // Only a manual change outlives the cancelling of a refresh that is under way.
  query.setData(data, { manual: true, updatedAt });
  query.setState({ isInvalidated, status, error });
}
