import { useEffect } from 'react';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { call } from '../data/api';
import { catchUp } from '../data/cache';
import { useOnline } from '../data/connection';
import { followChanges } from '../data/live';
import { adoptProfile, useSession } from '../data/session';
import { useServices } from '../services';
import { useForeground } from './useForeground';

/** While the app is in view, keeps the profile and the open screen in step with the server. */
export function useLiveSession(): void {
  const { apiUrl } = useServices();
  const token = useSession((session) => session.token);
  const online = useOnline();
  const foreground = useForeground();

  useEffect(() => {
    if (!token || !online || !foreground) return;
    return followChanges(apiUrl, token, () => {
      void catchUp();
      // A failure marks the app offline, and the next connection signals again.
      call(accountRoutes.read, {}).then(adoptProfile, () => undefined);
    });
  }, [apiUrl, token, online, foreground]);
}
