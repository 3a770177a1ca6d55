import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { create } from 'zustand';

const PROBE_EVERY_MS = 3000;

/** How the last call went. With `serverDown`, a proxy answered in the server's place. */
export type Reach = 'answered' | 'silent' | 'serverDown';

interface Connection {
  connected: boolean;
  reach: Reach;
}

/** One bar of signal often means a phone that is connected and a server that is out of reach. */
const useConnection = create<Connection>(() => ({ connected: true, reach: 'answered' }));

const online = ({ connected, reach }: Connection): boolean => connected && reach === 'answered';
const serverDown = ({ connected, reach }: Connection): boolean =>
  connected && reach === 'serverDown';

export function useOnline(): boolean {
  return useConnection(online);
}

export function isOnline(): boolean {
  return online(useConnection.getState());
}

/** The app is offline, but the phone's signal is not to blame. */
export function useServerDown(): boolean {
  return useConnection(serverDown);
}

export function hasNetwork(): boolean {
  return useConnection.getState().connected;
}

/** Every call reports whether the server answered. */
export function reportReach(reach: Reach): void {
  useConnection.setState(reach === 'silent' ? { reach } : { connected: true, reach });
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
