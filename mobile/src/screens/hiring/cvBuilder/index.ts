import type { Feature } from '../../../navigation/feature';
import { CvBuilderScreen } from './CvBuilderScreen';
import { texts } from './texts';

export const cvBuilder: Feature = {
  texts,
  screens: {
    CvBuilder: {
      component: CvBuilderScreen,
      title: 'cvBuilder.title',
      access: 'account',
    },
  },
};
