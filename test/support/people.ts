import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@shared/accounts/routes';
import type { Inbox } from '../../dev/inbox';
import { signInByMail } from '../../dev/logins';

export const newEmail = () => `${randomUUID().slice(0, 8)}@exemple.test`;

export function peopleAt(url: string, inbox: Inbox) {
  async function signUp({ email = newEmail(), ...details }: Record<string, string> = {}) {
    const client = await signInByMail(url, inbox, email);
    const body = { firstName: 'Camille', lastName: 'Durand', language: 'en' as const, ...details };
    return {
      ...client,
      token: client.bearer!,
      email,
      profile: await client.call(accountRoutes.update, { body }),
    };
  }

  return { nextMail: inbox.nextMail, nextCode: inbox.nextCode, signUp };
}

export type TestUser = Awaited<ReturnType<ReturnType<typeof peopleAt>['signUp']>>;
