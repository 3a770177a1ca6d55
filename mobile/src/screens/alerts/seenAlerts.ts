import type { Alert } from '@shared/alerts/alert';
import { alertRoutes } from '@shared/alerts/routes';
import type { Page } from '@shared/api/list';
import { keyOf, queryClient } from '../../data/cache';
import { seenInList, useRead, type Read } from '../../hooks';

export function useAlert(id: string): Read<Alert> {
  return useRead(alertRoutes.read, { params: { id } }, { seed: seenInList(alertRoutes.list, id) });
}

/** Shows a change at once, so that a switch does not spring back while the list is read again. */
export function adoptAlert(alert: Alert): void {
  const { id } = alert;
  queryClient.setQueryData(keyOf(alertRoutes.read, { params: { id } }), alert);
  queryClient.setQueryData<Page<Alert>>(
    keyOf(alertRoutes.list, {}),
    (list) => list && { ...list, items: list.items.map((seen) => (seen.id === id ? alert : seen)) },
  );
}
