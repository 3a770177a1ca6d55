import { noop } from '@tanstack/react-query';
import { z } from 'zod';
import { create } from 'zustand';
import { profileSchema, type Profile } from '@shared/identity/accounts/profile';
import { messageRoutes } from '@shared/messages/routes';
import type { Services } from '../services';
import { isPersonal, keyOf, queryClient } from './cache';
import { persistOptions } from './persistence';
import { persistedStore, withFallbacks } from './storage';
import { countUnsent, type UnsentCounts } from './unsent';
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

const ENDINGS = ['expired', 'revoked'] as const;
type Ending = (typeof ENDINGS)[number];

const ownerSchema = z.object({
  /** Whose data is on this phone. It outlasts an expired token, but not a wipe. */
  profile: storedProfileSchema.nullable(),
  /** How the server ended the last session, if it did. */
  ending: z.enum(ENDINGS).nullable(),
  /** Set for the length of a wipe, so that one which is cut short is finished at the next start. */
  wiping: z.boolean(),
  /** Unsent work that was wiped, and that the user has yet to be told of. */
  losses: z.record(z.string(), z.int()),
});

const useOwner = persistedStore('owner', ownerSchema, {
  profile: null,
  ending: null,
  wiping: false,
  losses: {},
});

/** Kept from the start, since any call may learn that the session is over. */
let phone: Services;

/** Both are set, or neither. */
export const useSession = create<{ token: string | null; profile: Profile | null }>(() => ({
  token: null,
  profile: null,
}));

export function useProfile(): Profile | null {
  return useSession((session) => session.profile);
}

export function useEnding(): Ending | null {
  return useOwner((owner) => owner.ending);
}

export function useLosses(): UnsentCounts {
  return useOwner((owner) => owner.losses);
}

export function dismissLosses(): void {
  useOwner.setState({ losses: {} });
}

export async function restoreSession(services: Services): Promise<void> {
  phone = services;
  const { profile, ending, wiping } = useOwner.getState();
  if (wiping) return closeSession(services).catch(noop);
  if (ending) return;
  // A keystore that has lost its key throws. That only means signing in again.
  const token = await services.tokenStore.read(TOKEN_NAME).catch(() => null);
  // On iOS a token outlives an uninstall, and the profile does not.
  if (token && profile) useSession.setState({ token, profile });
}

export async function openSession(
  services: Services,
  token: string,
  profile: Profile,
): Promise<void> {
  const { profile: owner, wiping } = useOwner.getState();
  if (wiping || (owner && owner.id !== profile.id)) await wipeUnasked(services);
  // An answer to the previous user may have come in after they signed out.
  if (!owner) queryClient.removeQueries({ predicate: isPersonal });
  await services.tokenStore.write(TOKEN_NAME, token);
  useOwner.setState({ ending: null });
  useSession.setState({ token, profile });
  adoptProfile(profile);
}

/** Takes in the server's latest word on the signed-in profile. */
export function adoptProfile(profile: Profile): void {
  if (useSession.getState().profile?.id !== profile.id) return;
  if (useOwner.getState().profile?.workerRef !== profile.workerRef) {
    queryClient.removeQueries({ queryKey: ['worker'] });
    // The conversation is the account's, but part of it was the worker's.
    void queryClient.resetQueries({ queryKey: keyOf(messageRoutes.list) });
    void queryClient.resetQueries({ queryKey: keyOf(messageRoutes.attachment) });
  }
  useOwner.setState({ profile });
  useSession.setState({ profile });
}

/** The server no longer takes the token. Expiry wipes nothing, in case the same person comes back. */
export async function endSession(ending: Ending): Promise<void> {
  useSession.setState({ token: null, profile: null });
  useOwner.setState({ ending, wiping: ending === 'revoked' });
  const forgetting =
    ending === 'revoked' ? wipeUnasked(phone) : phone.tokenStore.remove(TOKEN_NAME);
  await forgetting.catch(noop);
}

/** Forgets the user on this phone. It needs no network. */
export async function closeSession(services: Services): Promise<void> {
  useSession.setState({ token: null, profile: null });
  useOwner.setState({ profile: null, wiping: true });
  queryClient.clear();
  await Promise.all([
    services.tokenStore.remove(TOKEN_NAME),
    persistOptions.persister.removeClient(),
    runWipes(services.files),
  ]);
  useOwner.setState({ wiping: false });
}

/** No confirmation has named what is lost, so the user is told afterwards. */
function wipeUnasked(services: Services): Promise<void> {
  useOwner.setState({ losses: countUnsent() });
  return closeSession(services);
}
