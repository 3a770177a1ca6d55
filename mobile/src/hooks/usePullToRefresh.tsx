import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { refreshFromTop } from '../data/cache';
import { isOnline } from '../data/connection';
import { useTheme } from '../theme';

/** Reads again everything on the screen in view. It spins for a pull, not for a background refresh. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const theme = useTheme();
  const [pulled, setPulled] = useState(false);

  function pull(): void {
    if (!isOnline()) return;
    setPulled(true);
    void refreshFromTop().finally(() => setPulled(false));
  }

  return (
    <RefreshControl
      refreshing={pulled}
      onRefresh={pull}
      tintColor={theme.accent}
      colors={[theme.accent]}
      progressBackgroundColor={theme.surface}
    />
  );
}
