import { useEffect, type ReactNode } from 'react';
import type { Profile } from '@shared/identity/accounts/profile';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { call } from '../../../data/api';
import { useOnline } from '../../../data/connection';
import { adoptProfile, useProfile, useSession } from '../../../data/session';
import { revokeRetiredTokens } from '../../../data/signOut';
import { useForeground, useFormat } from '../../../hooks';
import { deviceTimeZone } from '../../../lib/locale';
import { useServices } from '../../../services';

/** Mails are written in the profile's language, and daily alerts go by its clock. */
async function alignProfile(body: Pick<Profile, 'language' | 'timeZone'>): Promise<void> {
  const before = useSession.getState().profile;
  if (!before || (before.language === body.language && before.timeZone === body.timeZone)) return;
  await call(accountRoutes.update, { body });
  // The user may have saved something else meanwhile, which the answer would undo.
  const after = useSession.getState().profile;
  if (after?.id === before.id) adoptProfile({ ...after, ...body });
}

/** Whenever the server is within reach, tells it what has changed on the phone. */
export function AccountUpkeep(): ReactNode {
  const services = useServices();
  const { language } = useFormat();
  const profileId = useProfile()?.id;
  const online = useOnline();
  const foreground = useForeground();

  useEffect(() => {
    if (!online || !foreground) return;
    // What fails is tried again at the next return to the app or to the network.
    void Promise.allSettled([
      revokeRetiredTokens(services),
      alignProfile({ language, timeZone: deviceTimeZone() }),
    ]);
  }, [services, profileId, language, online, foreground]);
  return null;
}
