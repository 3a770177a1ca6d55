import { z } from 'zod';
import { refField } from '../api/fields';
import { defineRoutes } from '../api/route';
import { offerSchema } from './offer';

export const offerParams = z.object({ id: refField });

export const offerRoutes = defineRoutes({
  read: {
    method: 'GET',
    path: '/v1/offers/:id',
    access: 'public',
    summary: 'Read an offer that is still open',
    params: offerParams,
    output: offerSchema,
  },
});
