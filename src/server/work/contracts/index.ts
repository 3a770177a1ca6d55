import { eq } from 'drizzle-orm';
import { agencyContractRoutes } from '@shared/work/contracts/agencyRoutes';
import { contractSchema } from '@shared/work/contracts/contract';
import { contractRoutes } from '@shared/work/contracts/routes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { uploadedPdf } from '../pdfs/agencyPdf';
import { serveWorkerRecordReads } from '../workers/records';
import { putContract, withdrawContract } from './agency';
import { contractImport } from './import';
import { listMyContracts, presentContracts, readMyContract } from './reads';
import { contracts } from './tables';

export const contractsDomain: Domain = {
  endpoints: [
    serve(contractRoutes.list, listMyContracts),
    serve(contractRoutes.read, (ctx, { params }) => readMyContract(ctx, params.id)),
    serve(agencyContractRoutes.put, async (ctx, { params, body }) => {
      const pdf = await uploadedPdf(ctx, body.pdfKey, 'pdfKey');
      return (await putContract(ctx, params, body, pdf)).contract;
    }),
    ...serveWorkerRecordReads(agencyContractRoutes, contracts, presentContracts),
    serve(agencyContractRoutes.withdraw, (ctx, { params }) => withdrawContract(ctx, params)),
  ],
  imports: [contractImport],
  async personalData(ctx) {
    const { workerRef } = ctx.profile;
    if (workerRef === null) return {};
    const rows = await ctx.db.select().from(contracts).where(eq(contracts.workerRef, workerRef));
    return { contracts: contractSchema.array().parse(await presentContracts(ctx, rows)) };
  },
};
