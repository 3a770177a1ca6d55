import { cvBuilderRoutes } from '@shared/hiring/cvBuilder/builder';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { buildCv, layOutCv, rewriteCv, type CvPdf } from './builder';
import { draftCv, type PastJobs } from './draft';

export function cvBuilderDomain(pastJobs: PastJobs): Domain {
  return {
    endpoints: [
      serve(cvBuilderRoutes.draft, (ctx) => draftCv(ctx, pastJobs)),
      serve<typeof cvBuilderRoutes.build, CvPdf>(
        cvBuilderRoutes.build,
        (ctx, { body, received }) => buildCv(ctx, body, received),
        (_request, { body }, ctx) => layOutCv(ctx, body),
      ),
      serve<typeof cvBuilderRoutes.rewrite, CvPdf>(
        cvBuilderRoutes.rewrite,
        (ctx, { params, body, received }) => rewriteCv(ctx, params.id, body, received),
        (_request, { body }, ctx) => layOutCv(ctx, body),
      ),
    ],
  };
}
