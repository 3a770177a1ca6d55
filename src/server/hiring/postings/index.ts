import { agencyOfferRoutes } from '@shared/hiring/postings/agencyRoutes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { readChanges } from '../../platform/db/page';
import { readOffer } from '../offers/offers';
import { offers } from '../offers/tables';
import { offerImport } from './importOffers';
import { offerFrom } from './posting';
import { withdrawOffers, writeOffers } from './writes';

export const postingsDomain: Domain = {
  endpoints: [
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
  imports: [offerImport],
};
