import type { Application } from '@shared/hiring/applications/application';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import { seenInList, useRead, type Read } from '../../../hooks';

/** With no signal, a list may know of a later decision than the application's last reading. */
export function useApplication(id: string): Read<Application> {
  const seed = seenInList(applicationRoutes.list, id);
  const read = useRead(applicationRoutes.read, { params: { id } }, { seed });
  const listed = seed();
  const outdated = listed && read.data && listed.updatedAt > read.data.updatedAt;
  return outdated ? { ...read, data: listed } : read;
}
