import { idParams } from '../../api/fields';
import { pageOf, pageQuery } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { openApplicationInputSchema, openApplicationSchema } from './openApplication';

export const openApplicationRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/open-applications',
    access: 'account',
    summary: 'List my open applications, latest first',
    query: pageQuery,
    output: pageOf(openApplicationSchema),
  },
  create: {
    method: 'POST',
    path: '/v1/open-applications',
    access: 'account',
    summary: 'Tell the agency what work I am looking for, with or without a CV',
    body: openApplicationInputSchema,
    output: openApplicationSchema,
  },
  withdraw: {
    method: 'POST',
    path: '/v1/open-applications/:id/withdrawal',
    access: 'account',
    summary: 'Withdraw an open application',
    params: idParams,
    output: openApplicationSchema,
  },
});
