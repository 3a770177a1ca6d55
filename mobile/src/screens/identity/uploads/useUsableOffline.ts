import { useState } from 'react';
import type { Page } from '@shared/api/list';
import type { Read } from '../../../hooks';

/**
 * A file can be queued with no signal, so a list that never loaded must not hide the way to do it.
 * Nor does it give way to a skeleton when the signal returns, which would close the camera.
 */
export function useUsableOffline<Item>(list: Read<Page<Item>>): Read<Page<Item>> {
  const [wasOffline, setWasOffline] = useState(false);
  if (!wasOffline && list.error?.code === 'offline') setWasOffline(true);
  return wasOffline && !list.data ? { ...list, data: { items: [], nextCursor: null } } : list;
}
