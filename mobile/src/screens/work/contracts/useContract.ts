import type { ComparedContract } from '@shared/work/contracts/contract';
import { contractRoutes } from '@shared/work/contracts/routes';
import { seenRecord, useRead, type Read } from '../../../hooks';

export function useContract(id: string): Read<ComparedContract> {
  return useRead(contractRoutes.read, { params: { id } }, { seed: () => settledInList(id) });
}

/** A list leaves out how a contract differs from its proposal, which one to sign must show. */
function settledInList(id: string): ComparedContract | undefined {
  const listed = seenRecord(contractRoutes.list, id)();
  return listed && listed.status !== 'toSign' ? { ...listed, differences: [] } : undefined;
}
