import { z } from 'zod';
import { idField, instantField, text } from '../api/fields';
import { pageOf, pageQuery } from '../api/list';
import { defineRoutes } from '../api/route';
import { notificationSchema, TOGGLES } from './notification';
import { TOPICS } from './topics';

const togglesSchema = z.record(z.enum(TOGGLES), z.boolean());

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
    output: z.object({ count: z.int() }),
  },
  markRead: {
    method: 'POST',
    path: '/v1/notifications/reading',
    access: 'account',
    summary: 'Mark my notifications as read, up to a moment',
    body: z.object({ until: instantField }),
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

const page = { access: 'public', produces: 'text/html' } as const;

const subscriptionParams = z.object({
  profileId: idField,
  topic: z.enum(TOPICS),
  signature: text(100),
});
export type Subscription = z.infer<typeof subscriptionParams>;

const subscription = {
  ...page,
  path: '/unsubscribe/:profileId/:topic/:signature',
  params: subscriptionParams,
};

/** The pages that the links in a mail or an SMS lead to. */
export const linkRoutes = defineRoutes({
  open: {
    ...page,
    method: 'GET',
    path: '/open',
    summary: 'A page that opens the app at a deep link',
    query: z.object({ to: text(500).default('') }),
  },
  askToUnsubscribe: {
    ...subscription,
    method: 'GET',
    summary: 'A page that offers to stop the e-mails of a topic, and changes nothing',
  },
  unsubscribe: { ...subscription, method: 'POST', summary: 'Stop the e-mails of a topic' },
});
