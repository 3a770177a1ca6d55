import { accountRoutes } from '@shared/identity/accounts/routes';
import type { Services } from '../services';
import { asRefusal, call, isTransient } from './api';
import { closeSession, useSession } from './session';

/** The tokens that this phone has given up, and that the server has yet to revoke. */
const RETIRED = 'jalon.retired';

async function readRetired({ tokenStore }: Services): Promise<string[]> {
  return JSON.parse((await tokenStore.read(RETIRED).catch(() => null)) ?? '[]') as string[];
}

function writeRetired({ tokenStore }: Services, tokens: string[]): Promise<void> {
  return tokenStore.write(RETIRED, JSON.stringify(tokens));
}

/** Needs no network: `revokeRetiredTokens` tells the server when there is one. */
export async function signOutHere(services: Services): Promise<void> {
  const { token } = useSession.getState();
  try {
    if (token) await writeRetired(services, [...(await readRetired(services)), token]);
  } finally {
    await closeSession(services);
  }
}

export async function revokeRetiredTokens(services: Services): Promise<void> {
  for (const token of await readRetired(services)) {
    try {
      await call(accountRoutes.signOut, {}, { token });
    } catch (error) {
      if (isTransient(asRefusal(error))) return;
    }
    const others = (await readRetired(services)).filter((other) => other !== token);
    await writeRetired(services, others);
  }
}
