import { z } from 'zod';
import { idField, instantField, refField } from '../../api/fields';
import { pageOf, pageQuery } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { offerCardSchema, offerSchema } from './offer';

export const MAX_SAVED_OFFERS = 200;

export const offerParams = z.object({ id: refField });

export const savedOfferSchema = offerCardSchema.extend({
  userId: idField,
  offerId: z.string(),
  savedAt: instantField,
  /** It has expired or been withdrawn, and can no longer be opened. */
  closed: z.boolean(),
});
export type SavedOffer = z.infer<typeof savedOfferSchema>;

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

export const savedOfferRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/saved-offers',
    access: 'account',
    summary: 'List my saved offers, latest first',
    query: pageQuery,
    output: pageOf(savedOfferSchema),
  },
  ids: {
    method: 'GET',
    path: '/v1/saved-offer-ids',
    access: 'account',
    summary: `List the ids of all my saved offers, ${MAX_SAVED_OFFERS} at most`,
    output: z.object({ ids: z.array(z.string()) }),
  },
  save: {
    method: 'PUT',
    path: '/v1/saved-offers/:id',
    access: 'account',
    summary: 'Save an open offer',
    params: offerParams,
    output: savedOfferSchema,
  },
  unsave: {
    method: 'DELETE',
    path: '/v1/saved-offers/:id',
    access: 'account',
    summary: 'Remove an offer from my saved ones',
    params: offerParams,
  },
});
