import { liveRoutes } from '@shared/identity/live/routes';
import { Content, type Endpoint } from '../../platform/http/endpoint';
import { serve } from '../access/serve';
import type { Hub } from './hub';

export function liveEndpoint(hub: Hub): Endpoint {
  const route = liveRoutes.stream;
  return serve(route, async ({ profile }) => new Content(route.produces, hub.open(profile.id)));
}
