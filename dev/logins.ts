import { accountRoutes } from '@shared/identity/accounts/routes';
import { createClient, type Client } from './client';
import type { Inbox } from './inbox';

export const LOGINS = { candidate: 'camille@exemple.test', worker: 'karim@exemple.test' } as const;

export const STAFF_LOGINS = {
  recruiter: 'recrutement@agence.example',
  payroll: 'paie@agence.example',
  admin: 'direction@agence.example',
} as const;

/** Signs in as a person would: by the code in their mail. */
export async function signInByMail(url: string, inbox: Inbox, email: string): Promise<Client> {
  const stranger = createClient(url);
  await stranger.call(accountRoutes.requestCode, { body: { email } });
  const code = await inbox.nextCode(email);
  const { token } = await stranger.call(accountRoutes.signIn, { body: { email, code } });
  return createClient(url, token);
}
