import type { Assignment } from '@shared/work/assignments/assignment';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import { seenRecord, useRead, type Read } from '../../../hooks';

export function useAssignment(id: string): Read<Assignment> {
  return useRead(
    assignmentRoutes.read,
    { params: { id } },
    { seed: seenRecord(assignmentRoutes.list, id) },
  );
}
