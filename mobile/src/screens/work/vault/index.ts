import { vaultRefusals } from '@shared/work/vault/refusals';
import type { Feature } from '../../../navigation/feature';
import { LockInBackground } from './lock';
import { PayslipObjectionScreen } from './PayslipObjectionScreen';
import { PayslipsScreen } from './PayslipsScreen';
import { texts } from './texts';
import { behindUnlock } from './UnlockGate';
import { VaultItemScreen } from './VaultItemScreen';
import { VaultScreen } from './VaultScreen';

export const vault: Feature = {
  texts: () => texts,
  refusals: () => [vaultRefusals],
  screens: {
    Vault: {
      getComponent: () => behindUnlock(VaultScreen),
      title: 'vault.title',
      access: 'worker',
      menu: { group: 'papers', rank: 2, icon: 'lock-closed', hint: 'vault.menuHint' },
    },
    VaultItem: {
      getComponent: () => behindUnlock(VaultItemScreen),
      title: 'vault.title',
      access: 'worker',
    },
    Payslips: {
      getComponent: () => behindUnlock(PayslipsScreen),
      title: 'vault.kinds.payslip',
      access: 'worker',
    },
    PayslipObjection: {
      getComponent: () => PayslipObjectionScreen,
      title: 'vault.objection.title',
      access: 'worker',
    },
  },
  Background: LockInBackground,
};
