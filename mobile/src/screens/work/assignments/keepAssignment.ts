import type { Assignment } from '@shared/work/assignments/assignment';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import { keyOf, queryClient } from '../../../data/cache';

/** Stores an assignment where its screen reads it. */
export function keepAssignment(assignment: Assignment): void {
  queryClient.setQueryData(
    keyOf(assignmentRoutes.read, { params: { id: assignment.id } }),
    assignment,
  );
}
