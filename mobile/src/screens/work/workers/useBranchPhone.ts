import { workerRoutes } from '@shared/work/workers/routes';
import { useRead } from '../../../hooks';
import { useAgency } from '../../identity/agency/useAgency';

/** The number to call: the worker's own branch, or else the agency. */
export function useBranchPhone(): string | null {
  const { phone } = useAgency();
  return useRead(workerRoutes.branch, {}).data?.branchPhone ?? phone;
}
