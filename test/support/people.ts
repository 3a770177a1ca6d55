import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@shared/accounts/routes';
import { agencyWorkerRoutes } from '@shared/workers/routes';
import type { Client } from '../../dev/client';
import type { Inbox } from '../../dev/inbox';
import { signInByMail } from '../../dev/logins';

export const newEmail = () => `${randomUUID().slice(0, 8)}@exemple.test`;

export function peopleAt(url: string, inbox: Inbox, agency: Client) {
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

  async function signUpWorker({ advanceCeilingCents = 30_000, ...details } = {}) {
    const user = await signUp(details);
    const workerRef = `W-${randomUUID().slice(0, 8)}`;
    const { id: profileId, email, firstName, lastName } = user.profile;
    const params = { workerRef };
    await agency.call(agencyWorkerRoutes.put, {
      params,
      body: { firstName, lastName, advanceCeilingCents },
    });
    await agency.call(agencyWorkerRoutes.link, { params, body: { profileId, email } });
    return { ...user, workerRef, profile: await user.call(accountRoutes.read) };
  }

  return { nextMail: inbox.nextMail, nextCode: inbox.nextCode, signIn, signUp, signUpWorker };
}

export type TestUser = Awaited<ReturnType<ReturnType<typeof peopleAt>['signUp']>>;
