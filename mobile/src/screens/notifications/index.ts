import type { Feature } from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface StackScreens {
    Inbox: undefined;
    NotificationSettings: undefined;
  }
}

export const notifications: Feature = {};
