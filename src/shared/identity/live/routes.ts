import { defineRoutes } from '../../api/route';

/** The server writes at least this often, so a longer silence means that the line is dead. */
export const HEARTBEAT_MS = 25_000;

export const liveRoutes = defineRoutes({
  stream: {
    method: 'GET',
    path: '/v1/live',
    access: 'account',
    summary: 'Server-sent events: `changed`, on connection and whenever any of my records changes',
    produces: 'text/event-stream',
  },
});
