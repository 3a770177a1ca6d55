import type { Month } from '@shared/time';
import { vaultRoutes } from '@shared/work/vault/routes';
import type { VaultItem } from '@shared/work/vault/vaultItem';
import { usePages, type PagedRead } from '../../../hooks';

/** A screen that leads to them reads them ahead, so that the viewer starts at the tap. */
export function usePayslips(period: Month | undefined): PagedRead<VaultItem> {
  const query = { kind: 'payslip', period } as const;
  return usePages(vaultRoutes.list, { query }, { enabled: period !== undefined });
}
