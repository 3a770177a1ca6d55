import type { Page } from '@shared/api/list';
import type { Cv } from '@shared/hiring/cvs/cv';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { keyOf, queryClient } from '../../../data/cache';

/** An answer holds the new default, and not the CV that has ceased to be it. */
export function keepOneDefault({ id, isDefault }: Cv): void {
  if (!isDefault) return;
  queryClient.setQueryData<Page<Cv>>(
    keyOf(cvRoutes.list, {}),
    (list) =>
      list && { ...list, items: list.items.map((cv) => ({ ...cv, isDefault: cv.id === id })) },
  );
}
