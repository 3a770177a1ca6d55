import { z } from 'zod';
import { changesRoute } from '../../api/agencyRoutes';
import { instantField } from '../../api/fields';
import { defineRoutes } from '../../api/route';
import { offerSchema } from '../offers/offer';
import { offerParams } from '../offers/routes';
import { postingSchema } from './posting';

const agencyOfferSchema = offerSchema.extend({
  /** The import that last wrote it. Null if it only ever came through the API. */
  source: z.string().nullable(),
  withdrawnAt: instantField.nullable(),
  createdAt: instantField,
  updatedAt: instantField,
});

const oneOffer = {
  path: '/agency/v1/offers/:id',
  access: 'agency',
  params: offerParams,
  output: agencyOfferSchema,
} as const;

export const agencyOfferRoutes = defineRoutes({
  put: {
    ...oneOffer,
    method: 'PUT',
    summary: 'Publish or update an offer. A withdrawn one is published again.',
    body: postingSchema,
  },
  withdraw: { ...oneOffer, method: 'DELETE', summary: 'Withdraw an offer' },
  read: { ...oneOffer, method: 'GET', summary: 'Read an offer, open or not' },
  list: changesRoute('offers', agencyOfferSchema),
});
