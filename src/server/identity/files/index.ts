import { eq } from 'drizzle-orm';
import { agencyFileRoutes } from '@shared/identity/files/agencyRoutes';
import { fileRoutes } from '@shared/identity/files/routes';
import { HOUR_MS } from '@shared/time';
import { receiveUpload, type ReceivedUpload } from '../../platform/files/receive';
import { spend, type RateLimit } from '../../platform/limits/spend';
import type { Domain } from '../access/domain';
import { serve } from '../access/serve';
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
        return receiveUpload(request, query.purpose);
      },
    ),
    serve(fileRoutes.download, (ctx, { params }) => downloadMyFile(ctx, params.storageKey)),
    serve<typeof agencyFileRoutes.upload, ReceivedUpload>(
      agencyFileRoutes.upload,
      (ctx, { received }) => storeAgencyUpload(ctx, received),
      (request) => receiveUpload(request, 'agency'),
    ),
    serve(agencyFileRoutes.download, (ctx, { params }) =>
      downloadFile(ctx, params.storageKey, eq(files.agencyMayRead, true)),
    ),
  ],
  jobs: [eraseJob, sweepFilesJob],
};
