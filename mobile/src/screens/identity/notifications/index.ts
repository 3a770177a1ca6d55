import { notificationRefusals } from '@shared/identity/notifications/refusals';
import type { Feature } from '../../../navigation/feature';
import { InboxScreen } from './InboxScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { PushListener } from './PushListener';
import { texts } from './texts';

export const notifications: Feature = {
  texts: () => texts,
  refusals: () => [notificationRefusals],
  screens: {
    Inbox: {
      getComponent: () => InboxScreen,
      title: 'notifications.title',
      access: 'account',
      menu: {
        group: 'file',
        rank: 3,
        icon: 'mail',
        title: 'notifications.inboxMenu.title',
        hint: 'notifications.inboxMenu.hint',
      },
    },
    NotificationSettings: {
      getComponent: () => NotificationSettingsScreen,
      title: 'notifications.settings.title',
      access: 'account',
      menu: {
        group: 'settings',
        rank: 1,
        icon: 'notifications',
        title: 'notifications.settingsMenu.title',
        hint: 'notifications.settingsMenu.hint',
      },
    },
  },
  Background: PushListener,
};
