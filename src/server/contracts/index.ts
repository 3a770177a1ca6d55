import { eq } from 'drizzle-orm';
import { agencyContractRoutes } from '@shared/contracts/agencyRoutes';
import { contractSchema } from '@shared/contracts/contract';
import { contractRoutes } from '@shared/contracts/routes';
import { withAssignments } from '../assignments/find';
import type { Domain } from '../domain';
import { downloadMyFile } from '../files/transfers';
import { serve } from '../http/endpoint';
import { serveWorkerRecordReads } from '../workers/records';
import { putContract, withdrawContract } from './agency';
import { listMyContracts, myContractToSign, readMyContract } from './reads';
import { openContract, requestSigningCode, signContract } from './signing';
import { contracts } from './tables';
import { addContractCommands } from './verify';

export const contractsDomain: Domain = {
  endpoints: [
    serve(contractRoutes.list, (ctx, { query }) => listMyContracts(ctx, query.cursor)),
    serve(contractRoutes.read, (ctx, { params }) => readMyContract(ctx, params.id)),
    serve(contractRoutes.fileToSign, async (ctx, { params }) =>
      downloadMyFile(ctx, (await myContractToSign(ctx, params.id)).pdfKey),
    ),
    serve(contractRoutes.open, (ctx, { params }) => openContract(ctx, params.id)),
    serve(contractRoutes.requestCode, (ctx, { params }) => requestSigningCode(ctx, params.id)),
    serve(contractRoutes.sign, (ctx, { params, body }) => signContract(ctx, params.id, body.code)),
    serve(agencyContractRoutes.put, putContract),
    ...serveWorkerRecordReads(agencyContractRoutes, contracts, withAssignments),
    serve(agencyContractRoutes.withdraw, (ctx, { params }) => withdrawContract(ctx, params)),
  ],
  commands: addContractCommands,
  async personalData(ctx) {
    const { workerRef } = ctx.profile;
    if (workerRef === null) return {};
    const rows = await ctx.db.select().from(contracts).where(eq(contracts.workerRef, workerRef));
    return { contracts: contractSchema.array().parse(await withAssignments(ctx, rows)) };
  },
};
