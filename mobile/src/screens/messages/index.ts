import { messageRoutes } from '@shared/messages/routes';
import type { Subject } from '@shared/messages/subject';
import { answersOf } from '../../data/cache';
import type { Feature } from '../../navigation/feature';
import { MessageFileScreen } from './MessageFileScreen';
import { MessagesScreen } from './MessagesScreen';
import { texts } from './texts';

declare module '../../navigation/feature' {
  interface OptionalParams {
    /** The record that the next message is about. */
    Messages: Partial<Subject>;
  }
}

export const messages: Feature = {
  texts: () => texts,
  screens: {
    Messages: { getComponent: () => MessagesScreen, title: 'messages.title', access: 'account' },
    MessageFile: {
      getComponent: () => MessageFileScreen,
      title: 'messages.file',
      access: 'account',
    },
  },
  lastingFiles: () => answersOf(messageRoutes.attachment).map(({ storageKey }) => storageKey),
};
