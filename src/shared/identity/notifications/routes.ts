import { z } from 'zod';
import { idParams, instantField } from '../../api/fields';
import { pageOf, pageQuery } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { notificationSchema, TOGGLES } from './notification';
import { TOPICS } from './topics';

/** A topic that is newer than the phone's copy is on, as it is on the server. */
const togglesSchema = z.record(z.enum(TOGGLES), z.boolean().default(true));

export const notificationRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/notifications',
    access: 'account',
    summary: 'List my notifications, latest first',
    query: pageQuery,
    output: pageOf(notificationSchema),
  },
  unread: {
    method: 'GET',
    path: '/v1/notifications/unread',
    access: 'account',
    summary: 'Count my unread notifications',
    output: z.object({
      count: z.int(),
      byTopic: z.partialRecord(z.enum(TOPICS), z.int()).default({}),
    }),
  },
  markRead: {
    method: 'POST',
    path: '/v1/notifications/reading',
    access: 'account',
    summary: 'Mark my notifications, or those of one topic, as read up to a moment',
    body: z.object({ until: instantField, topic: z.enum(TOPICS).optional() }),
  },
  markOneRead: {
    method: 'POST',
    path: '/v1/notifications/:id/reading',
    access: 'account',
    summary: 'Mark one of my notifications as read',
    params: idParams,
    output: notificationSchema,
  },
  toggles: {
    method: 'GET',
    path: '/v1/me/notification-toggles',
    access: 'account',
    summary: 'Read what I receive by e-mail and by SMS',
    output: togglesSchema,
  },
  setToggles: {
    method: 'PATCH',
    path: '/v1/me/notification-toggles',
    access: 'account',
    summary: 'Change what I receive by e-mail and by SMS',
    body: z.partialRecord(z.enum(TOGGLES), z.boolean()),
    output: togglesSchema,
  },
});
