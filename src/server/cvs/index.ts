import { cvBuilderRoutes } from '@shared/cvs/builder';
import { cvSchema } from '@shared/cvs/cv';
import { cvRoutes } from '@shared/cvs/routes';
import type { Domain } from '../domain';
import { downloadMyFile } from '../files/transfers';
import { serve } from '../http/endpoint';
import { buildCv } from './builder';
import { addCv, listCvs, myCv, removeCv, updateCv } from './cvs';
import { draftCv } from './draft';

export const cvsDomain: Domain = {
  endpoints: [
    serve(cvRoutes.list, async (ctx) => ({ items: await listCvs(ctx), nextCursor: null })),
    serve(cvRoutes.create, (ctx, { body }) => addCv(ctx, body.storageKey)),
    serve(cvRoutes.file, async (ctx, { params }) =>
      downloadMyFile(ctx, (await myCv(ctx, params.id)).storageKey),
    ),
    serve(cvRoutes.update, updateCv),
    serve(cvRoutes.remove, removeCv),
    serve(cvBuilderRoutes.draft, draftCv),
    serve(cvBuilderRoutes.build, (ctx, { body }) => buildCv(ctx, body)),
  ],
  personalData: async (ctx) => ({ cvs: cvSchema.array().parse(await listCvs(ctx)) }),
};
