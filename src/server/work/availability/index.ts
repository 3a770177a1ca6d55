import { agencyAvailabilityRoutes } from '@shared/work/availability/agencyRoutes';
import { availabilitySchema } from '@shared/work/availability/availability';
import { availabilityRoutes } from '@shared/work/availability/routes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { workerRowsAs } from '../workers/personalData';
import { readCalendar } from './calendar';
import { listRanges, removeRange, saveRange } from './ranges';
import { availability } from './tables';

export const availabilityDomain: Domain = {
  endpoints: [
    serve(availabilityRoutes.calendar, readCalendar),
    serve(availabilityRoutes.list, (ctx, { query }) => listRanges(ctx, ctx.workerRef, query)),
    serve(availabilityRoutes.add, (ctx, { body }) => saveRange(ctx, body)),
    serve(availabilityRoutes.change, (ctx, { params, body }) => saveRange(ctx, body, params.id)),
    serve(availabilityRoutes.remove, (ctx, { params }) => removeRange(ctx, params.id)),
    serve(agencyAvailabilityRoutes.list, (ctx, { params, query }) =>
      listRanges(ctx, params.workerRef, query),
    ),
  ],
  personalData: workerRowsAs('availability', availability, availabilitySchema),
};
