import { cvBuilderRoutes } from '@shared/hiring/cvBuilder/builder';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { buildCv, rewriteCv } from './builder';
import { draftCv, type PastJobs } from './draft';

export function cvBuilderDomain(pastJobs: PastJobs): Domain {
  return {
    endpoints: [
      serve(cvBuilderRoutes.draft, (ctx) => draftCv(ctx, pastJobs)),
      serve(cvBuilderRoutes.build, (ctx, { body }) => buildCv(ctx, body)),
      serve(cvBuilderRoutes.rewrite, (ctx, { params, body }) => rewriteCv(ctx, params.id, body)),
    ],
  };
}
