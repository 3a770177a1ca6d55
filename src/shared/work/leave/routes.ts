import { idParams } from '../../api/fields';
import { pageOf, pageQuery } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { storedFileSchema } from '../../platform/files/file';
import { leaveInputSchema, leaveRequestSchema } from './leave';

export const leaveRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/leave-requests',
    access: 'worker',
    summary: 'List my leave requests, latest dates first',
    query: pageQuery,
    output: pageOf(leaveRequestSchema),
  },
  request: {
    method: 'POST',
    path: '/v1/leave-requests',
    access: 'worker',
    summary: 'Request leave, both days included; sick leave needs an attachment',
    body: leaveInputSchema,
    output: leaveRequestSchema,
  },
  attachment: {
    method: 'GET',
    path: '/v1/leave-requests/:id/attachment',
    access: 'worker',
    summary: "Read the name and the key of a leave request's attachment",
    params: idParams,
    output: storedFileSchema,
  },
  cancel: {
    method: 'POST',
    path: '/v1/leave-requests/:id/cancellation',
    access: 'worker',
    summary: 'Cancel a pending leave request',
    params: idParams,
    output: leaveRequestSchema,
  },
});
