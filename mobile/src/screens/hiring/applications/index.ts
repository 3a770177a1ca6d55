import { applicationRefusals } from '@shared/hiring/applications/refusals';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import { answersOf } from '../../../data/cache';
import type { Feature } from '../../../navigation/feature';
import { useUnread } from '../../identity/notifications/useUnread';
import { ApplicationScreen } from './ApplicationScreen';
import { ApplicationsScreen } from './ApplicationsScreen';
import { SentCvScreen } from './SentCvScreen';
import { texts } from './texts';

export const applications: Feature = {
  texts: () => texts,
  refusals: () => [applicationRefusals],
  tabs: {
    Applications: {
      getComponent: () => ApplicationsScreen,
      title: 'applications.tab',
      access: 'account',
      icon: { idle: 'paper-plane-outline', active: 'paper-plane' },
      useWaiting: () => useUnread('applications'),
    },
  },
  screens: {
    Application: {
      getComponent: () => ApplicationScreen,
      title: 'applications.title',
      access: 'account',
    },
    SentCv: {
      getComponent: () => SentCvScreen,
      title: 'applications.sentCv',
      access: 'account',
    },
  },
  lastingFiles: () => answersOf(applicationRoutes.read).map(({ cv }) => cv.storageKey),
};
