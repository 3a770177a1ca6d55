import type { Feature } from '../../navigation/feature';
import { LockInBackground } from './lock';
import { PayslipObjectionScreen } from './PayslipObjectionScreen';
import { PayslipsScreen } from './PayslipsScreen';
import { behindUnlock } from './UnlockGate';
import { VaultItemScreen } from './VaultItemScreen';
import { VaultScreen } from './VaultScreen';

declare module '../../navigation/feature' {
  interface StackScreens {
    Vault: undefined;
    VaultItem: { id: string };
    /** The payslips of one month, `YYYY-MM`. */
    Payslips: { period: string };
    PayslipObjection: undefined;
  }
}

export const vault: Feature = {
  screens: {
    Vault: {
      component: behindUnlock(VaultScreen),
      path: 'vault',
      title: 'vault.title',
      access: 'worker',
    },
    VaultItem: {
      component: behindUnlock(VaultItemScreen),
      path: 'vault/:id',
      title: 'vault.title',
      access: 'worker',
    },
    Payslips: {
      component: behindUnlock(PayslipsScreen),
      path: 'payslips/:period',
      title: 'vault.kinds.payslip',
      access: 'worker',
    },
    PayslipObjection: {
      component: PayslipObjectionScreen,
      path: 'paper-payslips',
      title: 'vault.objection.title',
      access: 'worker',
    },
  },
  Background: LockInBackground,
};
