import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query';
import type { Route, RouteInput } from '@shared/api/route';
import { MINUTE_MS } from '@shared/time';

export const queryClient = new QueryClient({
  defaultOptions: {
    // axios retries. What was seen is kept, so that it can be read with no signal.
    queries: { retry: false, staleTime: MINUTE_MS, gcTime: Infinity },
    // An offline write is refused, not held back to go out by surprise later.
    mutations: { networkMode: 'always' },
  },
});

/** Without `input`, it matches every call of the route. */
export function keyOf<R extends Route>(route: R, input?: RouteInput<R>): QueryKey {
  return input ? [route.access, route.path, input] : [route.access, route.path];
}

export function isPersonal({ queryKey }: Pick<Query, 'queryKey'>): boolean {
  return queryKey[0] !== 'public';
}

/**
 * After a write or a live signal. Only the screen in view reads again at once, and the others when
 * they come back, so no write has to list what it changes.
 */
export async function refreshPersonalData(): Promise<void> {
  // A first load that is under way may predate the change, and invalidating would not restart it.
  await queryClient.cancelQueries({ predicate: isPersonal });
  await queryClient.invalidateQueries({ predicate: isPersonal });
}
