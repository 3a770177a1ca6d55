import type { Feature } from '../../navigation/feature';
import { ApplicationScreen } from './ApplicationScreen';
import { ApplicationsScreen } from './ApplicationsScreen';
import { SentCvScreen } from './SentCvScreen';

declare module '../../navigation/feature' {
  interface StackScreens {
    Application: { id: string };
    SentCv: { id: string };
  }
}

export const applications: Feature = {
  tabs: {
    Applications: {
      component: ApplicationsScreen,
      path: 'applications',
      title: 'applications.tab',
      access: 'account',
      icon: { idle: 'paper-plane-outline', active: 'paper-plane' },
    },
  },
  screens: {
    Application: {
      component: ApplicationScreen,
      path: 'applications/:id',
      title: 'applications.title',
      access: 'account',
    },
    SentCv: {
      component: SentCvScreen,
      path: 'applications/:id/cv',
      title: 'applications.sentCv',
      access: 'account',
    },
  },
};
