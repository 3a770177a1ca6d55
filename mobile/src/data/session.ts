import { z } from 'zod';
import { create } from 'zustand';
import { profileSchema, type Profile } from '@shared/identity/accounts/profile';
import type { Services } from '../services';
import { isPersonal, queryClient } from './cache';
import { persistOptions } from './persistence';
import { persistedStore, withFallbacks } from './storage';
import { runWipes } from './wipes';

const TOKEN_NAME = 'jalon.token';

/** A detail that no longer fits must not sign anyone out. The server's next answer restores it. */
const storedProfileSchema = withFallbacks(profileSchema, {
  phone: null,
  city: null,
  lat: null,
  lng: null,
  language: 'fr',
  timeZone: 'Europe/Paris',
});

/** Whose data is on this phone. It outlasts an expired token, but not a sign-out. */
const useOwner = persistedStore('owner', z.object({ profile: storedProfileSchema.nullable() }), {
  profile: null,
});

/** Both are set, or neither. */
export const useSession = create<{ token: string | null; profile: Profile | null }>(() => ({
  token: null,
  profile: null,
}));

export function useProfile(): Profile | null {
  return useSession((session) => session.profile);
}

/** The address of someone whose token expired, and whose data is waiting for them. */
export function useLapsedEmail(): string | null {
  const signedIn = useProfile() !== null;
  return useOwner(({ profile }) => (signedIn ? null : (profile?.email ?? null)));
}

export async function restoreSession({ tokenStore }: Services): Promise<void> {
  const { profile } = useOwner.getState();
  // A keystore that has lost its key throws. That only means signing in again.
  const token = await tokenStore.read(TOKEN_NAME).catch(() => null);
  // On iOS a token outlives an uninstall, and the profile does not.
  if (token && profile) useSession.setState({ token, profile });
}

export async function openSession(
  services: Services,
  token: string,
  profile: Profile,
): Promise<void> {
  const owner = useOwner.getState().profile;
  if (owner && owner.id !== profile.id) await wipePhone(services);
  // An answer to the previous user may have come in after they signed out.
  if (!owner) queryClient.removeQueries({ predicate: isPersonal });
  await services.tokenStore.write(TOKEN_NAME, token);
  useSession.setState({ token, profile });
  adoptProfile(profile);
}

/** Takes in the server's latest word on the signed-in profile. */
export function adoptProfile(profile: Profile): void {
  if (useSession.getState().profile?.id !== profile.id) return;
  if (useOwner.getState().profile?.workerRef !== profile.workerRef) {
    queryClient.removeQueries({ queryKey: ['worker'] });
  }
  useOwner.setState({ profile });
  useSession.setState({ profile });
}

/** The server no longer takes this token. Nothing is wiped, in case the same person comes back. */
export function lapseSession(token: string): void {
  if (useSession.getState().token === token) useSession.setState({ token: null, profile: null });
}

/** Forgets the user on this phone. It needs no network. */
export async function closeSession(services: Services): Promise<void> {
  useSession.setState({ token: null, profile: null });
  await Promise.all([services.tokenStore.remove(TOKEN_NAME), wipePhone(services)]);
}

async function wipePhone(services: Services): Promise<void> {
  queryClient.clear();
  await Promise.all([persistOptions.persister.removeClient(), runWipes(services)]);
  useOwner.setState({ profile: null });
}
