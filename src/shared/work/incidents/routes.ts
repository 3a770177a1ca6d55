import { z } from 'zod';
import { idParams } from '../../api/fields';
import { pageOf, pageQuery } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { storageKeyField, storedFileSchema } from '../../platform/files/file';
import { incidentInputSchema, incidentSchema } from './incident';

export const incidentRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/incidents',
    access: 'worker',
    summary: 'List the lateness, absences and accidents that I reported, latest first',
    query: pageQuery,
    output: pageOf(incidentSchema),
  },
  report: {
    method: 'POST',
    path: '/v1/incidents',
    access: 'worker',
    summary: 'Report lateness (with `minutes`), an absence, or an accident (with `text`)',
    body: incidentInputSchema,
    output: incidentSchema,
  },
  addPhoto: {
    method: 'POST',
    path: '/v1/incidents/:id/photo',
    access: 'worker',
    summary:
      'Add an accident’s photo. It comes apart, so that a slow upload never delays the report',
    params: idParams,
    body: z.object({ storageKey: storageKeyField }),
    output: incidentSchema,
  },
  photo: {
    method: 'GET',
    path: '/v1/incidents/:id/photo',
    access: 'worker',
    summary: 'Read the name and the key of an accident’s photo',
    params: idParams,
    output: storedFileSchema,
  },
});
