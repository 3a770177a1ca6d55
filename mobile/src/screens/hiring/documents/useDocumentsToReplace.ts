import { documentRoutes } from '@shared/hiring/documents/routes';
import { needsReplacing } from '@shared/hiring/documents/rules';
import { useRead } from '../../../hooks';
import type { Waiting } from '../../../navigation/feature';

export function useDocumentsToReplace(): Waiting {
  return { count: useRead(documentRoutes.list, {}).data?.items.filter(needsReplacing).length ?? 0 };
}
