import { z } from 'zod';
import { instantField } from '@shared/api/fields';
import { wishesSchema } from '@shared/hiring/wishes/wishes';
import { HOUR_MS } from '@shared/time';
import { personalStore } from './storage';

/** Someone with no account may say what they are looking for too. */
export const useGuestWishes = personalStore(
  'wishes',
  z.object({ wishes: wishesSchema.nullable() }),
  { wishes: null },
);

/** When the visit to the offers that is under way began, and when the one before it did. */
export const useVisits = personalStore(
  'visits',
  z.object({ current: instantField.nullable(), last: instantField.nullable() }),
  { current: null, last: null },
);

let visitedSinceLaunch = false;

/** Coming back within the hour is the same visit, unless the app was closed meanwhile. */
export function noteVisit(): void {
  const { current } = useVisits.getState();
  if (visitedSinceLaunch && current && Date.now() - Date.parse(current) < HOUR_MS) return;
  visitedSinceLaunch = true;
  useVisits.setState({ current: new Date().toISOString(), last: current });
}
