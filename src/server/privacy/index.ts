import { privacyRoutes } from '@shared/privacy/routes';
import type { Domain } from '../identity/access/domain';
import { serve } from '../identity/access/serve';
import { deleteAccount } from './deletion';
import { exportEndpoint } from './export';
import { healthRetentionJob } from './healthRetention';
import { inactivityJob } from './inactivity';
import { legalEndpoints } from './legalPages';

/** The export gathers the personal data of the domains that it is handed. */
export function privacyDomain(domains: Domain[]): Domain {
  return {
    endpoints: [
      exportEndpoint(domains),
      serve(privacyRoutes.deleteAccount, (ctx) => deleteAccount(ctx, ctx.profile)),
      ...legalEndpoints,
    ],
    jobs: [inactivityJob, healthRetentionJob],
  };
}
