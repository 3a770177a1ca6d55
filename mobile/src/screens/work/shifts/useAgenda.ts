import type { Agenda } from '@shared/work/assignments/agenda';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import { availabilityRoutes } from '@shared/work/availability/routes';
import { useFormat, useNow, useRead } from '../../../hooks';
import { useRecords } from '../../../hooks/useRecords';

/** From the phone's own records and clock, so that it is still right the next morning with no signal. */
export function useAgenda(): Agenda {
  const entries = useRead(availabilityRoutes.calendar, {}).data?.entries ?? [];
  return {
    assignments: useRecords(assignmentRoutes.list).map(({ record }) => record),
    leave: entries.filter(({ kind, pending }) => kind === 'leave' && !pending),
    timeZone: useFormat().timeZone,
    now: useNow(),
  };
}
