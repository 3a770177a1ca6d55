import { z } from 'zod';
import { changesRoute } from '../../api/agencyRoutes';
import { idParams } from '../../api/fields';
import { defineRoutes } from '../../api/route';
import { payMessageField, payQuerySchema } from './query';

export const agencyPayQueryRoutes = defineRoutes({
  list: changesRoute('pay-queries', payQuerySchema),
  read: {
    method: 'GET',
    path: '/agency/v1/pay-queries/:id',
    access: 'agency',
    summary: 'Read a pay query',
    params: idParams,
    output: payQuerySchema,
  },
  answer: {
    method: 'POST',
    path: '/agency/v1/pay-queries/:id/answer',
    access: 'agency',
    summary: 'Answer a pay query',
    params: idParams,
    body: z.object({ answer: payMessageField }),
    output: payQuerySchema,
  },
});
