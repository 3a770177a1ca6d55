import type { Feature } from '../../../navigation/feature';
import { CvBuilderScreen } from './CvBuilderScreen';
import { texts } from './texts';

declare module '../../../navigation/feature' {
  interface OptionalParams {
    /** `id` edits a CV that was written here. */
    CvBuilder: { id?: string };
  }
}

export const cvBuilder: Feature = {
  texts: () => texts,
  screens: {
    CvBuilder: {
      getComponent: () => CvBuilderScreen,
      title: 'cvBuilder.title',
      access: 'account',
    },
  },
};
