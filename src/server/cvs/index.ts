import { cvSchema } from '@shared/cvs/cv';
import { cvRoutes } from '@shared/cvs/routes';
import type { Domain } from '../domain';
import { serve } from '../http/endpoint';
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
