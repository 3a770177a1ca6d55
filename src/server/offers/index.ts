import { agencyOfferRoutes } from '@shared/offers/agencyRoutes';
import { MAX_SAVED_OFFERS, offerRoutes, savedOfferRoutes } from '@shared/offers/routes';
import { readChanges } from '../db/page';
import type { Domain } from '../domain';
import { serve } from '../http/endpoint';
import { addOfferCommands } from './import/command';
import { readOffer, readOpenOffer } from './offers';
import { offerFrom } from './posting';
import { listSavedOffers, savedOfferIds, saveOffer, unsaveOffer } from './saved';
import { offers } from './tables';
import { withdrawOffers, writeOffers } from './writes';

export const offersDomain: Domain = {
  endpoints: [
    serve(offerRoutes.read, (ctx, { params }) => readOpenOffer(ctx, params.id)),

    serve(savedOfferRoutes.list, (ctx, { query }) => listSavedOffers(ctx, query)),
    serve(savedOfferRoutes.ids, async (ctx) => ({ ids: await savedOfferIds(ctx) })),
    serve(savedOfferRoutes.save, (ctx, { params }) => saveOffer(ctx, params.id)),
    serve(savedOfferRoutes.unsave, (ctx, { params }) => unsaveOffer(ctx, params.id)),

    serve(agencyOfferRoutes.put, async (ctx, { params, body }) => {
      await writeOffers(ctx, [offerFrom(params.id, body)], null);
      return readOffer(ctx, params.id);
    }),
    serve(agencyOfferRoutes.withdraw, async (ctx, { params }) => {
      await withdrawOffers(ctx, [params.id]);
      return readOffer(ctx, params.id);
    }),
    serve(agencyOfferRoutes.read, (ctx, { params }) => readOffer(ctx, params.id)),
    serve(agencyOfferRoutes.list, ({ db }, { query }) =>
      readChanges(db.select().from(offers).$dynamic(), offers, query),
    ),
  ],
  commands: addOfferCommands,
  personalData: async (ctx) => ({
    savedOffers: (await listSavedOffers(ctx, { size: MAX_SAVED_OFFERS })).items,
  }),
};
