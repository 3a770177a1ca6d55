import type { Feature } from '../../navigation/feature';
import { DiaryScreen } from './DiaryScreen';
import { DraftSender } from './DraftSender';

declare module '../../navigation/feature' {
  interface StackScreens {
    Diary: undefined;
  }
}

export const diary: Feature = {
  screens: {
    Diary: { component: DiaryScreen, path: 'diary', title: 'diary.title', access: 'account' },
  },
  Background: DraftSender,
};
