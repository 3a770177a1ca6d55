import {
  noop,
  QueryClient,
  type InfiniteData,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';
import type { Route, RouteInput, RouteOutput } from '@shared/api/route';
import { MINUTE_MS } from '@shared/time';
import { checkAnswersAt } from './storedAnswers';

export const FRESH_MS = MINUTE_MS;
/** A write's answer and its live signal come together, and one reading serves both. */
const GATHER_MS = 100;

export const queryClient = new QueryClient({
  defaultOptions: {
    // axios retries. What was seen is kept, so that it can be read with no signal.
    queries: { retry: false, staleTime: FRESH_MS, gcTime: Infinity },
    // An offline write is refused, not held back to go out by surprise later.
    mutations: { networkMode: 'always' },
  },
});

/** Without `input`, it matches every call of the route. */
export function keyOf<R extends Route>(route: R, input?: RouteInput<R>): QueryKey {
  // Every use of an answer starts here, so none is read from the disk without being checked.
  checkAnswersAt(queryClient.getQueryCache(), route.path);
  return input ? [route.access, route.path, input] : [route.access, route.path];
}

/** What the phone holds of a route, whatever its input was. */
export function answersOf<R extends Route>(route: R): RouteOutput<R>[] {
  return queryClient
    .getQueriesData<RouteOutput<R>>({ queryKey: keyOf(route) })
    .flatMap(([, answer]) => (answer ? [answer] : []));
}

export function isPersonal({ queryKey }: Pick<Query, 'queryKey'>): boolean {
  return queryKey[0] !== 'public';
}

/** After a write, so that no write has to list what it changes. */
export async function refreshPersonalData(): Promise<void> {
  // A refresh that is under way may predate the write, and would undo it on the screen.
  await queryClient.cancelQueries({
    predicate: (query) => isPersonal(query) && query.state.data !== undefined,
  });
  await catchUp();
}

let gathering: Promise<unknown> | null = null;

/** Something has changed. The screen in view reads again, and the others when they come back. */
export function catchUp(): Promise<unknown> {
  gathering ??= new Promise((resolve) => setTimeout(resolve, GATHER_MS)).then(() => {
    gathering = null;
    const underWay = queryClient
      .getQueryCache()
      .findAll({ predicate: isPersonal, fetchStatus: 'fetching' });
    return Promise.all([
      readAgain(isPersonal),
      // These may predate the change. Starting them over would keep a screen waiting twice as long.
      ...underWay.map(async (query) => {
        await query.promise?.catch(noop);
        await readAgain((other) => other === query);
      }),
    ]);
  });
  return gathering;
}

function readAgain(predicate: (query: Query) => boolean): Promise<void> {
  return queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
}

/** A pull starts from the top, so a long list reads its first page and the rest as it scrolls. */
export function refreshFromTop(): Promise<void> {
  queryClient.setQueriesData(
    { type: 'active', predicate: ({ meta }) => meta?.paged === true },
    (data: unknown) => data && firstPages(data, 1),
  );
  return queryClient.invalidateQueries({ type: 'active' });
}

export function firstPages(data: unknown, count: number): InfiniteData<unknown> {
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, count), pageParams: pageParams.slice(0, count) };
}
