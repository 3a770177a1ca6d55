import { alertRoutes } from '@shared/alerts/routes';
import type { RouteInput } from '@shared/api/route';
import type { Client } from '../../dev/client';

/** An instant alert that finds what `publishOffer` publishes. */
export function addAlert(
  user: Client,
  changes: RouteInput<typeof alertRoutes.update>['body'] = {},
) {
  return user.call(alertRoutes.create, {
    body: { name: 'Soudure', frequency: 'instant', keywords: 'soudeur', ...changes },
  });
}
