import { z } from 'zod';
import { personalStore } from './storage';

/** The server knows nothing of push, so the choice is this phone's. */
export const usePushChoice = personalStore('push', z.object({ enabled: z.boolean() }), {
  enabled: false,
});
