import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { isNamed, type Profile } from '@shared/identity/accounts/profile';
import { accountRoutes } from '@shared/identity/accounts/routes';
import type { Language } from '@shared/language';
import { call } from '../../../data/api';
import { useOnline } from '../../../data/connection';
import { adoptProfile, useProfile, useSession } from '../../../data/session';
import { revokeRetiredTokens } from '../../../data/signOut';
import { useForeground } from '../../../hooks';
import { deviceTimeZone } from '../../../lib/locale';
import { useServices } from '../../../services';
import { useMailLanguage } from './mailLanguage';

async function saveQuietly(body: Partial<Pick<Profile, 'language' | 'timeZone'>>): Promise<void> {
  const { id } = await call(accountRoutes.update, { body });
  // The user may have saved something else meanwhile, which the answer would undo.
  const { profile } = useSession.getState();
  if (profile?.id === id) adoptProfile({ ...profile, ...body });
}

/** Daily alerts go by the profile's clock. */
async function sendTimeZone(): Promise<void> {
  const { profile } = useSession.getState();
  const timeZone = deviceTimeZone();
  if (profile && profile.timeZone !== timeZone) await saveQuietly({ timeZone });
}

async function sendMailLanguage(language: Language | null): Promise<void> {
  if (!language || !useSession.getState().profile) return;
  await saveQuietly({ language });
  if (useMailLanguage.getState().toSend === language) useMailLanguage.setState({ toSend: null });
}

/** Whenever the server is within reach, tells it what has changed on the phone. */
export function AccountUpkeep(): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const { toSend: language } = useMailLanguage();
  const profile = useProfile();
  const profileId = profile?.id;
  const online = useOnline();
  const foreground = useForeground();

  useEffect(() => {
    if (!online || !foreground) return;
    // What fails is tried again at the next return to the app or to the network.
    void Promise.allSettled([
      revokeRetiredTokens(services),
      sendTimeZone(),
      sendMailLanguage(language),
    ]);
  }, [services, profileId, language, online, foreground]);

  // The app may have been closed on the name step.
  const nameless = profile !== null && !isNamed(profile);
  useEffect(() => {
    if (nameless && online) navigation.navigate('SignIn');
  }, [nameless, online, navigation]);
  return null;
}
