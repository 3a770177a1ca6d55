import { alertSchema } from '@shared/alerts/alert';
import { alertRoutes } from '@shared/alerts/routes';
import { queryOf } from '@shared/search/criteria';
import type { Domain } from '../domain';
import { serve } from '../http/endpoint';
import { searchOffers } from '../search/search';
import { createAlert, deleteAlert, listAlerts, readAlert, updateAlert } from './alerts';
import { announceJob } from './announcing';
import { matchJob } from './matching';

export const alertsDomain: Domain = {
  endpoints: [
    serve(alertRoutes.list, async (ctx) => ({ items: await listAlerts(ctx), nextCursor: null })),
    serve(alertRoutes.create, createAlert),
    serve(alertRoutes.read, (ctx, { params }) => readAlert(ctx, params.id)),
    serve(alertRoutes.offers, async (ctx, { params, query }) =>
      searchOffers(ctx, { ...queryOf(await readAlert(ctx, params.id)), ...query, sort: 'newest' }),
    ),
    serve(alertRoutes.update, updateAlert),
    serve(alertRoutes.remove, (ctx, { params }) => deleteAlert(ctx, params.id)),
  ],
  jobs: [matchJob, announceJob],
  personalData: async (ctx) => ({ alerts: alertSchema.array().parse(await listAlerts(ctx)) }),
};
