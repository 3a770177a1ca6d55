import { emailChangeRoutes } from '@shared/identity/accounts/emailChange';
import { profileSchema } from '@shared/identity/accounts/profile';
import { accountRoutes } from '@shared/identity/accounts/routes';
import type { Context } from '../../platform/context';
import { sweepJob } from '../../platform/jobs/sweep';
import type { Domain } from '../access/domain';
import { serve } from '../access/serve';
import { EXPIRED_TOKEN_KEPT_MS } from '../access/tokens';
import { tokens, type ProfileRow } from '../profiles/tables';
import { changeEmailNow, requestEmailCodes } from './emailChange';
import { askToKeepAddress, keepAddress } from './keepPages';
import { updateProfile, type FindHome } from './profiles';
import { requestSignInCode, signIn } from './signIn';
import { revokeAllTokens, revokeToken } from './signOut';
import {
  cancelChange,
  cancelChangeAskedElsewhere,
  changeEmailLater,
  dueChangesJob,
  waitingChangeOf,
} from './waitingChange';

/** Runs when an account has proved its address or given its name, and may link it to a worker. */
type LinkIfInvited = (ctx: Context, profile: ProfileRow) => Promise<ProfileRow>;

export const accountsDomain = (findHome: FindHome, linkIfInvited: LinkIfInvited): Domain => ({
  endpoints: [
    serve(accountRoutes.serverSettings, async ({ settings, sms }) => ({
      supportEmail: settings.SUPPORT_EMAIL,
      smsAvailable: sms !== null,
      minimumAppVersion: settings.MINIMUM_APP_VERSION ?? null,
      agency: {
        name: settings.AGENCY_NAME ?? null,
        phone: settings.AGENCY_PHONE ?? null,
        address: settings.AGENCY_ADDRESS ?? null,
      },
    })),
    serve(accountRoutes.requestCode, requestSignInCode),
    serve(accountRoutes.signIn, async (ctx, input) => {
      const { token, profile } = await signIn(ctx, input);
      return { token, profile: await linkIfInvited(ctx, profile) };
    }),
    serve(accountRoutes.signOut, revokeToken),
    serve(accountRoutes.signOutEverywhere, async (ctx) => {
      await cancelChangeAskedElsewhere(ctx);
      await revokeAllTokens(ctx);
    }),
    serve(accountRoutes.read, async ({ profile }) => profile),
    serve(accountRoutes.update, async (ctx, input) =>
      linkIfInvited(ctx, await updateProfile(ctx, input, findHome)),
    ),
  ],
  jobs: [sweepJob(tokens, EXPIRED_TOKEN_KEPT_MS)],
  personalData: async ({ profile }) => ({ profile: profileSchema.parse(profile) }),
});

export const emailChangeDomain: Domain = {
  endpoints: [
    serve(emailChangeRoutes.requestCodes, (ctx, { body }) => requestEmailCodes(ctx, body.email)),
    serve(emailChangeRoutes.changeNow, changeEmailNow),
    serve(emailChangeRoutes.changeLater, changeEmailLater),
    serve(emailChangeRoutes.read, async (ctx) => ({
      waiting: await waitingChangeOf(ctx, ctx.profile.id),
    })),
    serve(emailChangeRoutes.cancel, async (ctx) => {
      await cancelChange(ctx, ctx.profile.id);
      return { waiting: null };
    }),
    serve(emailChangeRoutes.askToKeep, (ctx, { params }) => askToKeepAddress(ctx, params)),
    serve(emailChangeRoutes.keep, (ctx, { params }) => keepAddress(ctx, params)),
  ],
  jobs: [dueChangesJob],
  async personalData(ctx) {
    const emailChange = await waitingChangeOf(ctx, ctx.profile.id);
    return emailChange ? { emailChange } : {};
  },
};
