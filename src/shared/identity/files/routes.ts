import { z } from 'zod';
import { defineRoutes } from '../../api/route';
import { storageKeyField, storedFileSchema, UPLOAD_PURPOSES } from '../../platform/files/file';

export const upload = { method: 'POST', upload: true, output: storedFileSchema } as const;

export const download = {
  method: 'GET',
  params: z.object({ storageKey: storageKeyField }),
  produces: 'application/octet-stream',
} as const;

export const fileRoutes = defineRoutes({
  upload: {
    ...upload,
    path: '/v1/files',
    access: 'account',
    summary: 'Upload a file, to be attached within a day',
    query: z.object({ purpose: z.enum(UPLOAD_PURPOSES) }),
  },
  download: {
    ...download,
    path: '/v1/files/:storageKey',
    access: 'account',
    summary: 'Download one of my files',
  },
});
