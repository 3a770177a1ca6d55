import { profileSchema } from '@shared/identity/accounts/profile';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { sweepJob } from '../../platform/jobs/sweep';
import type { Domain } from '../access/domain';
import { serve } from '../access/serve';
import { EXPIRED_TOKEN_KEPT_MS } from '../access/tokens';
import { tokens } from '../profiles/tables';
import { changeEmail, requestEmailCode } from './emailChange';
import { updateProfile, type FindHome } from './profiles';
import { requestSignInCode, signIn } from './signIn';
import { revokeAllTokens, revokeToken } from './signOut';

export const accountsDomain = (findHome: FindHome): Domain => ({
  endpoints: [
    serve(accountRoutes.serverSettings, async ({ settings, sms }) => ({
      supportEmail: settings.SUPPORT_EMAIL,
      smsAvailable: sms !== null,
      minimumAppVersion: settings.MINIMUM_APP_VERSION ?? null,
    })),
    serve(accountRoutes.requestCode, requestSignInCode),
    serve(accountRoutes.signIn, signIn),
    serve(accountRoutes.signOut, revokeToken),
    serve(accountRoutes.signOutEverywhere, revokeAllTokens),
    serve(accountRoutes.read, async ({ profile }) => profile),
    serve(accountRoutes.update, (ctx, input) => updateProfile(ctx, input, findHome)),
    serve(accountRoutes.requestEmailCode, requestEmailCode),
    serve(accountRoutes.changeEmail, changeEmail),
  ],
  jobs: [sweepJob(tokens, EXPIRED_TOKEN_KEPT_MS)],
  personalData: async ({ profile }) => ({ profile: profileSchema.parse(profile) }),
});
