import type { Feature } from '../../navigation/feature';
import { CvBuilderScreen } from './CvBuilderScreen';
import { CvFileScreen } from './CvFileScreen';
import { CvsScreen } from './CvsScreen';

declare module '../../navigation/feature' {
  interface StackScreens {
    Cvs: undefined;
    CvFile: { id: string };
    CvBuilder: undefined;
  }
}

export const cvs: Feature = {
  screens: {
    Cvs: { component: CvsScreen, path: 'cvs', title: 'cvs.title', access: 'account' },
    CvBuilder: {
      component: CvBuilderScreen,
      path: 'cv-builder',
      title: 'cvBuilder.title',
      access: 'account',
    },
    CvFile: {
      component: CvFileScreen,
      path: 'cvs/:id/file',
      title: 'cvs.title',
      access: 'account',
    },
  },
};
