import type { Feature } from '../../navigation/feature';
import { InboxScreen } from './InboxScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { PushListener } from './PushListener';

declare module '../../navigation/feature' {
  interface StackScreens {
    Inbox: undefined;
    NotificationSettings: undefined;
  }
}

export const notifications: Feature = {
  screens: {
    Inbox: {
      component: InboxScreen,
      path: 'inbox',
      title: 'notifications.title',
      access: 'account',
    },
    NotificationSettings: {
      component: NotificationSettingsScreen,
      path: 'notification-settings',
      title: 'notifications.settings.title',
      access: 'account',
    },
  },
  Background: PushListener,
};
