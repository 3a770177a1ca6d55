import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { create } from 'zustand';

const PROBE_EVERY_MS = 3000;

/** One bar of signal often means a phone that is connected and a server that is out of reach. */
const useConnection = create(() => ({ connected: true, reachable: true }));

export function useOnline(): boolean {
  return useConnection(({ connected, reachable }) => connected && reachable);
}

export function isOnline(): boolean {
  const { connected, reachable } = useConnection.getState();
  return connected && reachable;
}

export function hasNetwork(): boolean {
  return useConnection.getState().connected;
}

/** Every call reports whether the server answered. */
export function reportReach(reachable: boolean): void {
  useConnection.setState(reachable ? { connected: true, reachable } : { reachable });
}

/** Follows the network and, for as long as the server is out of reach, keeps calling `probe`. */
export function watchConnection(probe: () => Promise<unknown>): () => void {
  const tryServer = (): void => void (isOnline() || probe().catch(() => undefined));
  function follow({ isConnected }: NetworkState): void {
    useConnection.setState({ connected: isConnected !== false });
    if (isConnected) tryServer();
  }

  const unsubscribe = useConnection.subscribe(() => onlineManager.setOnline(isOnline()));
  const listener = addNetworkStateListener(follow);
  const timer = setInterval(tryServer, PROBE_EVERY_MS);
  void getNetworkStateAsync().then(follow);
  return () => {
    unsubscribe();
    listener.remove();
    clearInterval(timer);
  };
}
