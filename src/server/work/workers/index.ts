import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import { workerRoutes } from '@shared/work/workers/routes';
import { workerSchema } from '@shared/work/workers/worker';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { sweepJob } from '../../platform/jobs/sweep';
import { addWorkerCommands } from './commands';
import { deleteWorker } from './deletion';
import { workerImport } from './import';
import { createLinkCode, linkByCode } from './linkCodes';
import { linkByProfile, unlinkAccount } from './linking';
import { linkCodes } from './tables';
import { listWorkers, putWorker, readWorker } from './workers';

export const workersDomain: Domain = {
  endpoints: [
    serve(workerRoutes.link, (ctx, { body }) => linkByCode(ctx, body.code)),
    serve(workerRoutes.branch, (ctx) => readWorker(ctx, ctx.workerRef)),
    serve(agencyWorkerRoutes.put, async (ctx, { params, body }) => {
      await putWorker(ctx, params.workerRef, body);
      return readWorker(ctx, params.workerRef);
    }),
    serve(agencyWorkerRoutes.read, (ctx, { params }) => readWorker(ctx, params.workerRef)),
    serve(agencyWorkerRoutes.remove, (ctx, { params }) => deleteWorker(ctx, params.workerRef)),
    serve(agencyWorkerRoutes.list, (ctx, { query }) => listWorkers(ctx, query)),
    serve(agencyWorkerRoutes.createLinkCode, (ctx, { params }) =>
      createLinkCode(ctx, params.workerRef, ctx.agencyKeyId),
    ),
    serve(agencyWorkerRoutes.link, async (ctx, { params, body }) => {
      await linkByProfile(ctx, params.workerRef, body);
      return readWorker(ctx, params.workerRef);
    }),
    serve(agencyWorkerRoutes.unlink, async (ctx, { params }) => {
      await unlinkAccount(ctx, params.workerRef);
      return readWorker(ctx, params.workerRef);
    }),
  ],
  jobs: [sweepJob(linkCodes)],
  commands: addWorkerCommands,
  imports: [workerImport],
  async personalData(ctx) {
    const { workerRef } = ctx.profile;
    return workerRef ? { worker: workerSchema.parse(await readWorker(ctx, workerRef)) } : {};
  },
};
