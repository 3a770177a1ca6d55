import { agencyVaultRoutes } from '@shared/work/vault/agencyRoutes';
import { vaultRoutes } from '@shared/work/vault/routes';
import { vaultItemSchema } from '@shared/work/vault/vaultItem';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { readChanges } from '../../platform/db/page';
import { uploadedPdf } from '../pdfs/agencyPdf';
import { serveWorkerRecordReads } from '../workers/records';
import { archiveYear } from './archive';
import { putVaultItem } from './deposit';
import { listVault, myVaultItem, wholeVault } from './items';
import { readObjection, setObjection } from './objection';
import { objectionQueue } from './queue';
import { retractVaultItem } from './retraction';
import { payslipObjections, vaultItems } from './tables';

export const vaultDomain: Domain = {
  endpoints: [
    serve(vaultRoutes.list, listVault),
    serve(vaultRoutes.read, (ctx, { params }) => myVaultItem(ctx, params.id)),
    serve(vaultRoutes.archive, (ctx, { params }) => archiveYear(ctx, params.year)),
    serve(vaultRoutes.readObjection, (ctx) => readObjection(ctx, ctx.workerRef)),
    serve(vaultRoutes.setObjection, (ctx, { body }) => setObjection(ctx, body.objects)),
    serve(agencyVaultRoutes.put, async (ctx, { params, body }) => {
      const pdf = await uploadedPdf(ctx, body.fileKey, 'fileKey');
      return (await putVaultItem(ctx, params, body, pdf)).row;
    }),
    ...serveWorkerRecordReads(agencyVaultRoutes, vaultItems, (_ctx, rows) => rows),
    serve(agencyVaultRoutes.retract, retractVaultItem),
    serve(agencyVaultRoutes.readObjection, (ctx, { params }) =>
      readObjection(ctx, params.workerRef),
    ),
    serve(agencyVaultRoutes.listObjections, ({ db }, { query }) =>
      readChanges(db.select().from(payslipObjections).$dynamic(), payslipObjections, query),
    ),
  ],
  queue: objectionQueue,
  async personalData(ctx) {
    const { workerRef } = ctx.profile;
    if (workerRef === null) return {};
    return {
      vault: vaultItemSchema.array().parse(await wholeVault(ctx, workerRef)),
      payslipObjection: await readObjection(ctx, workerRef),
    };
  },
};
