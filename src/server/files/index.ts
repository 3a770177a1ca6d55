import { eq } from 'drizzle-orm';
import { agencyFileRoutes } from '@shared/files/agencyRoutes';
import { fileRoutes } from '@shared/files/routes';
import { HOUR_MS } from '@shared/time';
import type { Domain } from '../domain';
import { serve } from '../http/endpoint';
import { spend, type RateLimit } from '../limits/spend';
import { eraseJob } from './files';
import { receiveUpload, type ReceivedUpload } from './receive';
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
