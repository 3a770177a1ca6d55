import type { Feature } from '../../navigation/feature';
import { useDocumentsToReplace } from '../hiring/documents/useDocumentsToReplace';
import { useUnread } from '../identity/notifications/useUnread';
import { AccountScreen } from './AccountScreen';
import { DisplayScreen } from './DisplayScreen';
import { ProfileScreen } from './ProfileScreen';
import { texts } from './texts';

export const settings: Feature = {
  texts: () => texts,
  tabs: {
    Account: {
      getComponent: () => AccountScreen,
      title: 'settings.tab',
      access: 'public',
      icon: { idle: 'person-circle-outline', active: 'person-circle' },
      useWaiting: () => ({ count: useDocumentsToReplace().count + useUnread('messages').count }),
    },
  },
  screens: {
    Profile: {
      getComponent: () => ProfileScreen,
      title: 'settings.profile.title',
      access: 'account',
    },
    Display: {
      getComponent: () => DisplayScreen,
      title: 'settings.displayMenu.title',
      access: 'public',
      menu: { group: 'settings', rank: 2, icon: 'language', hint: 'settings.displayMenu.hint' },
    },
  },
};
