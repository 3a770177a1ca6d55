import { liveRoutes } from '@shared/live/routes';
import { Content, serve, type Endpoint } from '../http/endpoint';
import type { Hub } from './hub';

export function liveEndpoint(hub: Hub): Endpoint {
  const route = liveRoutes.stream;
  return serve(route, async ({ profile }) => new Content(route.produces, hub.open(profile.id)));
}
