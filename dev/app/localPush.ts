import { call } from '@jalon/mobile/src/data/api';
import type { PushService } from '@jalon/mobile/src/services/push';
import i18next from 'i18next';
import type { Wording } from '@shared/identity/notifications/notification';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import type { Language } from '@shared/language';

const ASK_EVERY_MS = 5000;

/** The system's own notifications. */
interface Tray extends Pick<PushService, 'onNotification'> {
  askPermission(): Promise<boolean>;
  show(wording: Wording, link: string): void;
}

/** Stands for a push vendor: while the app runs, it asks the server what is new. */
export function localPush({ askPermission, show, onNotification }: Tray): PushService {
  let timer: ReturnType<typeof setInterval> | undefined;
  /** Null until the first answer, which holds only what was there before. */
  let known: Set<string> | null = null;

  async function showNews(): Promise<void> {
    const page = await call(notificationRoutes.list, {}).catch(() => null);
    if (!page) return;
    for (const { id, wording, link, readAt } of [...page.items].reverse()) {
      if (known?.has(id) === false && !readAt) show(wording[i18next.language as Language], link);
    }
    known = new Set(page.items.map(({ id }) => id));
  }

  return {
    onNotification,
    async register() {
      if (!(await askPermission())) return false;
      known = null;
      clearInterval(timer);
      timer = setInterval(showNews, ASK_EVERY_MS);
      void showNews();
      return true;
    },
    unregister: async () => clearInterval(timer),
  };
}
