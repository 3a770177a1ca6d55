import { useDrafts } from '../../../data/diaryDrafts';
import type { Feature } from '../../../navigation/feature';
import { DiaryScreen } from './DiaryScreen';
import { DraftSender } from './DraftSender';
import { texts } from './texts';

export const diary: Feature = {
  texts: () => texts,
  unsent: () => [useDrafts],
  screens: {
    Diary: {
      getComponent: () => DiaryScreen,
      title: 'diary.title',
      access: 'account',
      menu: { group: 'hours', rank: 2, icon: 'book', hint: 'diary.menuHint' },
    },
  },
  Background: DraftSender,
};
