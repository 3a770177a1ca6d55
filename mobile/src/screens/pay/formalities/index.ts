import type { Feature } from '../../../navigation/feature';
import { behindUnlock } from '../../work/vault/UnlockGate';
import { FormalitiesScreen } from './FormalitiesScreen';
import { LandlordFileScreen } from './LandlordFileScreen';
import { texts } from './texts';

export const formalities: Feature = {
  texts: () => texts,
  screens: {
    Formalities: {
      getComponent: () => FormalitiesScreen,
      title: 'formalities.title',
      access: 'worker',
      menu: { group: 'papers', rank: 3, icon: 'home', hint: 'formalities.menuHint' },
    },
    LandlordFile: {
      getComponent: () => behindUnlock(LandlordFileScreen),
      title: 'formalities.landlord.file',
      access: 'worker',
    },
  },
};
