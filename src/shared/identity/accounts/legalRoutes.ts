import { z } from 'zod';
import { defineRoutes } from '../../api/route';
import { LANGUAGES } from '../../language';

const page = {
  method: 'GET',
  access: 'public',
  query: z.object({ language: z.enum(LANGUAGES).optional() }),
  produces: 'text/html',
} as const;

/** In the browser's language, unless the link names one. */
export const legalRoutes = defineRoutes({
  privacy: { ...page, path: '/privacy', summary: 'The privacy policy' },
  notice: { ...page, path: '/legal', summary: 'The legal notice' },
  deletion: { ...page, path: '/delete-account', summary: 'How to have an account deleted' },
});
export type LegalPageName = keyof typeof legalRoutes;
