import { z } from 'zod';
import { idField, idParams, instantField, text } from '../../api/fields';
import { pageOf, pageQuery } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { offerCardSchema } from '../offers/offer';
import { searchRoutes } from '../search/routes';
import { alertInputSchema, alertSchema } from './alert';

const changesSchema = alertInputSchema
  .extend({
    city: text(100).describe(
      'A code from `GET /v1/cities`. With no `lat` and `lng`, it or `location` is looked up.',
    ),
  })
  .partial();

export const alertRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/alerts',
    access: 'account',
    summary: 'List my alerts, latest first',
    output: pageOf(alertSchema),
  },
  create: {
    method: 'POST',
    path: '/v1/alerts',
    access: 'account',
    summary: 'Create an alert, with keywords or a location',
    body: changesSchema.required({ name: true, frequency: true }),
    output: alertSchema,
  },
  read: {
    method: 'GET',
    path: '/v1/alerts/:id',
    access: 'account',
    summary: 'Read one of my alerts',
    params: idParams,
    output: alertSchema,
  },
  offers: {
    method: 'GET',
    path: '/v1/alerts/:id/offers',
    access: 'account',
    summary: 'List the open offers that one of my alerts finds, newest first',
    params: idParams,
    query: pageQuery,
    output: searchRoutes.offers.output,
  },
  notice: {
    method: 'GET',
    path: '/v1/alerts/:id/notices/:noticeId',
    access: 'account',
    summary: 'List the offers that one notice announced and that are still open, newest first',
    params: idParams.extend({ noticeId: idField }),
    query: pageQuery,
    output: pageOf(offerCardSchema).extend({ total: z.int(), sentAt: instantField }),
  },
  update: {
    method: 'PATCH',
    path: '/v1/alerts/:id',
    access: 'account',
    summary: 'Change an alert, or switch it on or off',
    params: idParams,
    body: changesSchema,
    output: alertSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/v1/alerts/:id',
    access: 'account',
    summary: 'Delete an alert',
    params: idParams,
  },
});
