import { z } from 'zod';
import { idParams } from '../../api/fields';
import { pageOf, pageQuery } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { shiftPatternSchema } from '../shifts/pattern';
import { assignmentSchema, checklistItemSchema } from './assignment';

export const assignmentRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/assignments',
    access: 'worker',
    summary:
      'List my assignments, latest first, or with `when=ahead` those not over, soonest first',
    query: pageQuery.extend({ when: z.literal('ahead').optional() }),
    output: pageOf(assignmentSchema),
  },
  read: {
    method: 'GET',
    path: '/v1/assignments/:id',
    access: 'worker',
    summary: 'Read one of my assignments',
    params: idParams,
    output: assignmentSchema,
  },
  setPattern: {
    method: 'PUT',
    path: '/v1/assignments/:id/shift-pattern',
    access: 'worker',
    summary: 'Give my usual hours on an assignment for which the agency sends no shifts',
    params: idParams,
    body: shiftPatternSchema,
    output: assignmentSchema,
  },
  tick: {
    method: 'PATCH',
    path: '/v1/assignments/:id/checklist',
    access: 'worker',
    summary: "Tick or untick one item of an assignment's checklist",
    params: idParams,
    body: checklistItemSchema,
    output: assignmentSchema,
  },
});
