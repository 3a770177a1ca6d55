import { localPush } from '../localPush';

const listeners = new Set<(link: string) => void>();

export const browserPush = localPush({
  askPermission: async () => (await Notification.requestPermission()) === 'granted',
  show({ title, body }, link) {
    new Notification(title, { body }).addEventListener('click', () => {
      window.focus();
      listeners.forEach((open) => open(link));
    });
  },
  onNotification(open) {
    listeners.add(open);
    return () => listeners.delete(open);
  },
});
