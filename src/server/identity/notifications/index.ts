import { linkRoutes } from '@shared/identity/notifications/linkRoutes';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import type { Domain } from '../access/domain';
import { serve } from '../access/serve';
import { mailNotificationJob, textNotificationJob } from './delivery';
import {
  countUnread,
  exportNotifications,
  listNotifications,
  markOneRead,
  markRead,
  sweepNotificationsJob,
} from './inbox';
import { askToUnsubscribe, openAppPage, unsubscribe } from './pages';
import { readToggles, setToggles } from './toggles';

export const notificationsDomain: Domain = {
  endpoints: [
    serve(notificationRoutes.list, (ctx, { query }) => listNotifications(ctx, query.cursor)),
    serve(notificationRoutes.unread, countUnread),
    serve(notificationRoutes.markRead, markRead),
    serve(notificationRoutes.markOneRead, (ctx, { params }) => markOneRead(ctx, params.id)),
    serve(notificationRoutes.toggles, (ctx) => readToggles(ctx, ctx.profile)),
    serve(notificationRoutes.setToggles, (ctx, { body }) => setToggles(ctx, ctx.profile, body)),
    serve(linkRoutes.open, async (ctx, { query }) => openAppPage(ctx, query.to)),
    serve(linkRoutes.askToUnsubscribe, (ctx, { params }) => askToUnsubscribe(ctx, params)),
    serve(linkRoutes.unsubscribe, (ctx, { params }) => unsubscribe(ctx, params)),
  ],
  jobs: [mailNotificationJob, textNotificationJob, sweepNotificationsJob],
  personalData: async (ctx) => ({
    notifications: await exportNotifications(ctx),
    notificationToggles: await readToggles(ctx, ctx.profile),
  }),
};
