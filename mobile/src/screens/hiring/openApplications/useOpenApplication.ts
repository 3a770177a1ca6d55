import type { OpenApplication } from '@shared/hiring/openApplications/openApplication';
import { openApplicationRoutes } from '@shared/hiring/openApplications/routes';
import { useRead, type Read } from '../../../hooks';

/** The latest one. Null if none was ever sent. */
export function useOpenApplication(): Read<OpenApplication | null> {
  const read = useRead(openApplicationRoutes.list, {});
  return { ...read, data: read.data && (read.data.items[0] ?? null) };
}
