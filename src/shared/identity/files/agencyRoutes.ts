import { defineRoutes } from '../../api/route';
import { download, upload } from './routes';

export const agencyFileRoutes = defineRoutes({
  upload: {
    ...upload,
    path: '/agency/v1/files',
    access: 'agency',
    summary: 'Upload a file, to be attached within a day. A PDF is kept byte for byte',
  },
  download: {
    ...download,
    path: '/agency/v1/files/:storageKey',
    access: 'agency',
    summary: "Download one of the agency's files, or one that a user has sent to it",
  },
});
