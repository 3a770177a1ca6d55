import { contractRoutes } from '@shared/work/contracts/routes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { openContract, requestSigningCode, signContract } from './signing';
import { addContractCommands } from './verify';

export const signaturesDomain: Domain = {
  endpoints: [
    serve(contractRoutes.open, (ctx, { params, body }) => openContract(ctx, params.id, body)),
    serve(contractRoutes.requestCode, (ctx, { params }) => requestSigningCode(ctx, params.id)),
    serve(contractRoutes.sign, (ctx, { params, body }) => signContract(ctx, params.id, body.code)),
  ],
  commands: addContractCommands,
};
