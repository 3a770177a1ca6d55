import type { Application } from '@shared/hiring/applications/application';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import { seenRecord, useRead, type Read } from '../../../hooks';

export function useApplication(id: string): Read<Application> {
  const seed = seenRecord(applicationRoutes.list, id);
  return useRead(applicationRoutes.read, { params: { id } }, { seed });
}
