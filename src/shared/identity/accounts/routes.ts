import { z } from 'zod';
import { emailField } from '../../api/fields';
import { defineRoutes } from '../../api/route';
import { codeField, sentCodeSchema } from '../codes/code';
import { agencyDetailsSchema, NO_AGENCY_DETAILS } from './agencyDetails';
import { profileInputSchema, profileSchema } from './profile';

const { language, timeZone } = profileInputSchema.partial().shape;

export const accountRoutes = defineRoutes({
  serverSettings: {
    method: 'GET',
    path: '/v1/server-settings',
    access: 'public',
    summary: 'Read what the app needs to know of this server',
    output: z.object({
      supportEmail: z.string(),
      smsAvailable: z.boolean(),
      minimumAppVersion: z.string().nullable(),
      agency: agencyDetailsSchema.default(NO_AGENCY_DETAILS),
    }),
  },
  requestCode: {
    method: 'POST',
    path: '/v1/auth/codes',
    access: 'public',
    summary: 'Send a sign-in code to an e-mail address',
    body: z.object({ email: emailField, language }),
    output: sentCodeSchema,
  },
  signIn: {
    method: 'POST',
    path: '/v1/auth/tokens',
    access: 'public',
    summary: 'Trade a code for a token; the first sign-in creates the profile',
    secret: true,
    body: z.object({ email: emailField, code: codeField, language, timeZone }),
    output: z.object({ token: z.string(), profile: profileSchema }),
  },
  signOut: {
    method: 'DELETE',
    path: '/v1/auth/tokens/current',
    access: 'account',
    summary: 'Revoke the token that makes this call',
  },
  signOutEverywhere: {
    method: 'DELETE',
    path: '/v1/auth/tokens',
    access: 'account',
    summary: 'Revoke all of my tokens',
  },
  read: {
    method: 'GET',
    path: '/v1/me',
    access: 'account',
    summary: 'Read my profile',
    output: profileSchema,
  },
  update: {
    method: 'PATCH',
    path: '/v1/me',
    access: 'account',
    summary: 'Change my profile',
    body: profileInputSchema.partial(),
    output: profileSchema,
  },
});
