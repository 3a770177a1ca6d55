import { agencyAvailabilityRoutes } from '@shared/availability/agencyRoutes';
import { availabilitySchema } from '@shared/availability/availability';
import { availabilityRoutes } from '@shared/availability/routes';
import type { Domain } from '../domain';
import { serve } from '../http/endpoint';
import { workerRowsAs } from '../workers/personalData';
import { readCalendar } from './calendar';
import { listRanges, removeRange, saveRange } from './ranges';
import { availability } from './tables';

export const availabilityDomain: Domain = {
  endpoints: [
    serve(availabilityRoutes.calendar, readCalendar),
    serve(availabilityRoutes.add, (ctx, { body }) => saveRange(ctx, body)),
    serve(availabilityRoutes.change, (ctx, { params, body }) => saveRange(ctx, body, params.id)),
    serve(availabilityRoutes.remove, (ctx, { params }) => removeRange(ctx, params.id)),
    serve(agencyAvailabilityRoutes.list, (ctx, { params, query }) =>
      listRanges(ctx, params.workerRef, query.cursor),
    ),
  ],
  personalData: workerRowsAs('availability', availability, availabilitySchema),
};
