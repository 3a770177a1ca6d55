import { z } from 'zod';
import { defineRoutes } from '../api/route';

export const privacyRoutes = defineRoutes({
  export: {
    method: 'GET',
    path: '/v1/me/export',
    access: 'account',
    summary: 'Download all of my data and files',
    query: z.object({ files: z.enum(['all', 'profile']).default('all') }),
    produces: 'application/zip',
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/v1/me',
    access: 'account',
    summary: 'Delete my account; payroll records stay with the agency',
  },
});
