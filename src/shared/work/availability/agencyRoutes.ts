import { agencyPageQuery } from '../../api/agencyRoutes';
import { pageOf } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { workerParams } from '../workers/record';
import { availabilitySchema } from './availability';

export const agencyAvailabilityRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/agency/v1/workers/:workerRef/availability',
    access: 'agency',
    summary: "List a worker's ranges, latest first; read them again on `availability.changed`",
    params: workerParams,
    query: agencyPageQuery,
    output: pageOf(availabilitySchema),
  },
});
