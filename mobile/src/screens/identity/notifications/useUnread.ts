import { notificationRoutes } from '@shared/identity/notifications/routes';
import type { Topic } from '@shared/identity/notifications/topics';
import { isOnline } from '../../../data/connection';
import { useRead, useWrite } from '../../../hooks';
import type { Waiting } from '../../../navigation/feature';

/** The badge of a tab that shows one topic's news. */
export function useUnread(topic: Topic): Waiting {
  const count = useRead(notificationRoutes.unread, {}).data?.byTopic[topic] ?? 0;
  const markRead = useWrite(notificationRoutes.markRead, { about: topic });

  return {
    count,
    onOpen() {
      if (count > 0 && isOnline())
        markRead.send({ body: { topic, until: new Date().toISOString() } });
    },
  };
}
