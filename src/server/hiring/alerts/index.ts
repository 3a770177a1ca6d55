import { alertSchema } from '@shared/hiring/alerts/alert';
import { alertRoutes } from '@shared/hiring/alerts/routes';
import { queryOf } from '@shared/hiring/search/criteria';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { sweepJob } from '../../platform/jobs/sweep';
import { searchOffers } from '../search/search';
import { createAlert, deleteAlert, listAlerts, readAlert, updateAlert } from './alerts';
import { listNoticeOffers } from './announced';
import { announceJob } from './announcing';
import { matchJob } from './matching';
import { alertNotices, offerMatches } from './tables';

export const alertsDomain: Domain = {
  endpoints: [
    serve(alertRoutes.list, async (ctx) => ({ items: await listAlerts(ctx), nextCursor: null })),
    serve(alertRoutes.create, createAlert),
    serve(alertRoutes.read, (ctx, { params }) => readAlert(ctx, params.id)),
    serve(alertRoutes.offers, async (ctx, { params, query }) =>
      searchOffers(ctx, { ...queryOf(await readAlert(ctx, params.id)), ...query, sort: 'newest' }),
    ),
    serve(alertRoutes.notice, listNoticeOffers),
    serve(alertRoutes.update, updateAlert),
    serve(alertRoutes.remove, (ctx, { params }) => deleteAlert(ctx, params.id)),
  ],
  jobs: [matchJob, announceJob, sweepJob(offerMatches), sweepJob(alertNotices)],
  personalData: async (ctx) => ({ alerts: alertSchema.array().parse(await listAlerts(ctx)) }),
};
