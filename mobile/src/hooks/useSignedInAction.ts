import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { isNamed } from '@shared/identity/accounts/profile';
import { useSession } from '../data/session';

function isSignedIn(): boolean {
  const { profile } = useSession.getState();
  return profile !== null && isNamed(profile);
}

/** Wraps an action that needs an account. Signed out, it asks for sign-in first, then carries on. */
export function useSignedInAction<Args extends unknown[]>(
  action: (...args: Args) => void,
): (...args: Args) => void {
  const navigation = useNavigation();
  const waiting = useRef<Args | null>(null);
  const latest = useRef(action);
  useEffect(() => {
    latest.current = action;
  });

  useFocusEffect(
    useCallback(() => {
      const args = waiting.current;
      waiting.current = null;
      if (args && isSignedIn()) latest.current(...args);
    }, []),
  );

  return useCallback(
    (...args) => {
      if (isSignedIn()) return latest.current(...args);
      waiting.current = args;
      navigation.navigate('SignIn');
    },
    [navigation],
  );
}
