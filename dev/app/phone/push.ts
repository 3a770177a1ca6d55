import * as Notifications from 'expo-notifications';
import { localPush } from '../localPush';

const CHANNEL = 'jalon';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const phonePush = localPush({
  async askPermission() {
    // Android only asks once the app has a channel.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Jalon',
      importance: Notifications.AndroidImportance.HIGH,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  show: (wording, link) =>
    void Notifications.scheduleNotificationAsync({
      content: { ...wording, data: { link } },
      trigger: { channelId: CHANNEL },
    }),
  onNotification(open) {
    function follow(response: Notifications.NotificationResponse | null): void {
      const link = response?.notification.request.content.data?.link;
      if (typeof link !== 'string') return;
      Notifications.clearLastNotificationResponse();
      open(link);
    }

    // The tap may be what started the app.
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
});
