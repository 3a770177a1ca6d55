import { onWipe } from './session';
import { persistedStore } from './storage';

/** The server knows nothing of push, so the choice is this phone's. */
export const usePushChoice = persistedStore('push', { enabled: false });

onWipe(() => usePushChoice.setState({ enabled: false }));
