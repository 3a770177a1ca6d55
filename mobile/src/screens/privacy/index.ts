import type { Feature } from '../../navigation/feature';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ExportScreen } from './ExportScreen';
import { texts } from './texts';

export const privacy: Feature = {
  texts: () => texts,
  screens: {
    Export: {
      getComponent: () => ExportScreen,
      title: 'privacy.exportMenu.title',
      access: 'account',
      menu: { group: 'data', rank: 1, icon: 'download', hint: 'privacy.exportMenu.hint' },
    },
    DeleteAccount: {
      getComponent: () => DeleteAccountScreen,
      title: 'privacy.deletionMenu.title',
      access: 'account',
      menu: { group: 'data', rank: 2, icon: 'trash', hint: 'privacy.deletionMenu.hint' },
    },
  },
};
