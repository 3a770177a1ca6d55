import { MAX_SAVED_OFFERS, offerRoutes, savedOfferRoutes } from '@shared/hiring/offers/routes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { readOpenOffer } from './offers';
import { listSavedOffers, savedOfferIds, saveOffer, unsaveOffer } from './saved';

export const offersDomain: Domain = {
  endpoints: [
    serve(offerRoutes.read, (ctx, { params }) => readOpenOffer(ctx, params.id)),

    serve(savedOfferRoutes.list, (ctx, { query }) => listSavedOffers(ctx, query)),
    serve(savedOfferRoutes.ids, async (ctx) => ({ ids: await savedOfferIds(ctx) })),
    serve(savedOfferRoutes.save, (ctx, { params }) => saveOffer(ctx, params.id)),
    serve(savedOfferRoutes.unsave, (ctx, { params }) => unsaveOffer(ctx, params.id)),
  ],
  personalData: async (ctx) => ({
    savedOffers: (await listSavedOffers(ctx, { size: MAX_SAVED_OFFERS })).items,
  }),
};
