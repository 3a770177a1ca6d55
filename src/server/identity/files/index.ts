import { eq } from 'drizzle-orm';
import { agencyFileRoutes } from '@shared/identity/files/agencyRoutes';
import { fileRoutes } from '@shared/identity/files/routes';
import { HOUR_MS } from '@shared/time';
import { receiveUpload, type ReceivedUpload } from '../../platform/files/receive';
import { spend, type RateLimit } from '../../platform/limits/spend';
import type { Domain } from '../access/domain';
import { serve } from '../access/serve';
import { addFileCommands } from './commands';
import { eraseJob } from './files';
import { sweepFilesJob } from './sweep';
import { files } from './tables';
import { downloadFile, downloadMyFile, storeAgencyUpload, storeUpload } from './transfers';

const UPLOADS: RateLimit = { name: 'uploads', max: 120, windowMs: HOUR_MS };

export const filesDomain: Domain = {
  endpoints: [
    serve<typeof fileRoutes.upload, ReceivedUpload>(
      fileRoutes.upload,
      (ctx, { query, received }) => storeUpload(ctx, query.purpose, received),
      async (request, { query }, ctx) => {
        await spend(ctx, UPLOADS, ctx.profile.id);
        return receiveUpload(ctx, request, { purpose: query.purpose, who: ctx.profile.id });
      },
    ),
    serve(fileRoutes.download, (ctx, { params }) => downloadMyFile(ctx, params.storageKey)),
    serve<typeof agencyFileRoutes.upload, ReceivedUpload>(
      agencyFileRoutes.upload,
      (ctx, { received }) => storeAgencyUpload(ctx, received),
      (request, _input, ctx) =>
        receiveUpload(ctx, request, { purpose: 'agency', who: ctx.agencyKeyId }),
    ),
    serve(agencyFileRoutes.download, (ctx, { params }) =>
      downloadFile(ctx, params.storageKey, eq(files.agencyMayRead, true)),
    ),
  ],
  jobs: [eraseJob, sweepFilesJob],
  commands: addFileCommands,
};
