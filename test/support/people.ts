import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@shared/accounts/routes';
import type { Inbox } from '../../dev/inbox';
import { signInByMail } from '../../dev/logins';

export const newEmail = () => `${randomUUID().slice(0, 8)}@exemple.test`;

export function peopleAt(url: string, inbox: Inbox) {
  async function signIn(email: string) {
    const client = await signInByMail(url, inbox, email);
    const profile = await client.call(accountRoutes.read);
    return { ...client, token: client.bearer!, email, profile };
  }

  async function signUp({ email = newEmail(), ...details }: Record<string, string> = {}) {
    const user = await signIn(email);
    const body = { firstName: 'Camille', lastName: 'Durand', language: 'en' as const, ...details };
    return { ...user, profile: await user.call(accountRoutes.update, { body }) };
  }

  return { nextMail: inbox.nextMail, nextCode: inbox.nextCode, signIn, signUp };
}

export type TestUser = Awaited<ReturnType<ReturnType<typeof peopleAt>['signUp']>>;
