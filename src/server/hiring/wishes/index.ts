import { wishRoutes } from '@shared/hiring/wishes/routes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { forgetWishes, putWishes, readWishes } from './wishes';

export const wishesDomain: Domain = {
  endpoints: [
    serve(wishRoutes.read, async (ctx) => ({ wishes: await readWishes(ctx) })),
    serve(wishRoutes.put, async (ctx, { body }) => ({ wishes: await putWishes(ctx, body) })),
    serve(wishRoutes.remove, forgetWishes),
  ],
  personalData: async (ctx) => ({ jobWishes: await readWishes(ctx) }),
};
