import type { Feature } from '../../navigation/feature';
import { LockInBackground } from './lock';

declare module '../../navigation/feature' {
  interface StackScreens {
    Vault: undefined;
    VaultItem: { id: string };
    /** The payslips of one month, `YYYY-MM`. */
    Payslips: { period: string };
  }
}

export const vault: Feature = { Background: LockInBackground };
