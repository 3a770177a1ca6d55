import { cvSchema } from '@shared/hiring/cvs/cv';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { addCv, listCvs, removeCv, updateCv } from './cvs';

export const cvsDomain: Domain = {
  endpoints: [
    serve(cvRoutes.list, async (ctx) => ({ items: await listCvs(ctx), nextCursor: null })),
    serve(cvRoutes.create, (ctx, { body }) => addCv(ctx, body.storageKey)),
    serve(cvRoutes.update, updateCv),
    serve(cvRoutes.remove, removeCv),
  ],
  personalData: async (ctx) => ({ cvs: cvSchema.array().parse(await listCvs(ctx)) }),
};
