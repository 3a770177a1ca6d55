import { openApplicationRefusals } from '@shared/hiring/openApplications/refusals';
import type { Feature } from '../../../navigation/feature';
import { OpenApplicationScreen } from './OpenApplicationScreen';
import { texts } from './texts';

export const openApplications: Feature = {
  texts: () => texts,
  refusals: () => [openApplicationRefusals],
  screens: {
    OpenApplication: {
      getComponent: () => OpenApplicationScreen,
      title: 'openApplications.title',
      access: 'account',
      menu: { group: 'file', rank: 9, icon: 'paper-plane', hint: 'openApplications.hint' },
    },
  },
};
