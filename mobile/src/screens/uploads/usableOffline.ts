import type { Page } from '@shared/api/list';
import type { Read } from '../../hooks';

/** A file can be queued with no signal, so a list that never loaded must not hide the way to do it. */
export function usableOffline<Item>(list: Read<Page<Item>>): Read<Page<Item>> {
  const unseen = list.data === undefined && list.error?.code === 'offline';
  return unseen ? { ...list, data: { items: [], nextCursor: null } } : list;
}
