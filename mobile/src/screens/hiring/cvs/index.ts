import { cvRefusals } from '@shared/hiring/cvs/refusals';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { answersOf } from '../../../data/cache';
import type { Feature } from '../../../navigation/feature';
import { CvFileScreen } from './CvFileScreen';
import { CvsScreen } from './CvsScreen';
import { useCvDrafts } from './drafts';
import { texts } from './texts';

export const cvs: Feature = {
  texts: () => texts,
  refusals: () => [cvRefusals],
  unsent: () => [useCvDrafts],
  screens: {
    Cvs: {
      getComponent: () => CvsScreen,
      title: 'cvs.title',
      access: 'account',
      menu: { group: 'file', rank: 1, icon: 'document-text', hint: 'cvs.menuHint' },
    },
    CvFile: {
      getComponent: () => CvFileScreen,
      title: 'cvs.title',
      access: 'account',
    },
  },
  lastingFiles: () =>
    answersOf(cvRoutes.list).flatMap(({ items }) => items.map(({ storageKey }) => storageKey)),
};
