import type { CodeUse } from '../../identity/codes/codes';
import type { Context } from '../../platform/context';
import { changeRow } from '../../platform/db/rows';
import type { FullContract } from './reads';
import { contracts, type ContractRow } from './tables';

export function codeUse({ id }: ContractRow, { email }: { email: string }): CodeUse {
  return { purpose: `contract:${id}`, email };
}

export async function updateContract(
  ctx: Context,
  contract: FullContract,
  changes: Partial<ContractRow>,
): Promise<FullContract> {
  return { ...contract, ...(await changeRow(ctx, contracts, contract.id, changes)) };
}
