import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const listener = AppState.addEventListener('change', onChange);
  return () => listener.remove();
}

/** Stays true under a system prompt, which iOS reports as `inactive`. */
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function useForeground(): boolean {
  return useSyncExternalStore(subscribe, isForeground);
}

/** Acts as the app leaves the screen, when it may get no time to render. */
export function useOnBackground(action: () => void): void {
  const act = useEffectEvent(action);
  useEffect(() => subscribe(() => isForeground() || act()), []);
}

export function useOnForeground(action: () => void): void {
  const act = useEffectEvent(action);
  useEffect(() => subscribe(() => isForeground() && act()), []);
}
