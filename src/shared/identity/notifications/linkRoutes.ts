import { z } from 'zod';
import { idField, text } from '../../api/fields';
import { defineRoutes } from '../../api/route';
import { TOPICS } from './topics';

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
