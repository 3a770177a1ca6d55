import { profileSchema } from '@shared/accounts/profile';
import { accountRoutes } from '@shared/accounts/routes';
import type { Domain } from '../domain';
import { serve } from '../http/endpoint';
import { updateProfile } from './profiles';
import { requestSignInCode, signIn } from './signIn';
import { revokeToken } from './tokens';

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
    serve(accountRoutes.read, async ({ profile }) => profile),
    serve(accountRoutes.update, updateProfile),
  ],
  personalData: async ({ profile }) => ({ profile: profileSchema.parse(profile) }),
};
