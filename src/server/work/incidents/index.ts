import { agencyIncidentRoutes } from '@shared/work/incidents/agencyRoutes';
import { incidentSchema } from '@shared/work/incidents/incident';
import { incidentRoutes } from '@shared/work/incidents/routes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { workerRowsAs } from '../workers/personalData';
import { listIncidentChanges, markSeen, readIncident } from './agency';
import { addPhoto, listMyIncidents, readPhoto, reportIncident } from './mine';
import { incidentQueue } from './queue';
import { incidents } from './tables';

export const incidentsDomain: Domain = {
  endpoints: [
    serve(incidentRoutes.list, (ctx, { query }) => listMyIncidents(ctx, query.cursor)),
    serve(incidentRoutes.report, (ctx, { body }) => reportIncident(ctx, body)),
    serve(incidentRoutes.addPhoto, (ctx, { params, body }) =>
      addPhoto(ctx, params.id, body.storageKey),
    ),
    serve(incidentRoutes.photo, (ctx, { params }) => readPhoto(ctx, params.id)),
    serve(agencyIncidentRoutes.list, (ctx, { query }) => listIncidentChanges(ctx, query)),
    serve(agencyIncidentRoutes.read, (ctx, { params }) => readIncident(ctx, params.id)),
    serve(agencyIncidentRoutes.decide, (ctx, { params, body }) =>
      markSeen(ctx, params.id, body.reason),
    ),
  ],
  queue: incidentQueue,
  personalData: workerRowsAs(
    'incidents',
    incidents,
    incidentSchema.omit({ assignment: true, assignmentRef: true }),
  ),
};
