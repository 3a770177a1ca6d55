import { profileSchema } from '@shared/accounts/profile';
import { accountRoutes } from '@shared/accounts/routes';
import type { Domain } from '../domain';
import { serve } from '../http/endpoint';
import { sweepJob } from '../jobs/sweep';
import { deleteAccount } from './deletion';
import { changeEmail, requestEmailCode } from './emailChange';
import { inactivityJob } from './inactivity';
import { updateProfile } from './profiles';
import { requestSignInCode, signIn } from './signIn';
import { tokens } from './tables';
import { revokeAllTokens, revokeToken } from './tokens';

export const accountsDomain: Domain = {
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
    serve(accountRoutes.update, updateProfile),
    serve(accountRoutes.requestEmailCode, requestEmailCode),
    serve(accountRoutes.changeEmail, changeEmail),
    serve(accountRoutes.remove, (ctx) => deleteAccount(ctx, ctx.profile)),
  ],
  jobs: [sweepJob(tokens), inactivityJob],
  personalData: async ({ profile }) => ({ profile: profileSchema.parse(profile) }),
};
