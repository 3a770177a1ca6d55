import { z } from 'zod';
import { idParams, line } from '../../api/fields';
import { pageOf } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { storageKeyField } from '../../platform/files/file';
import { MAX_NAME_LENGTH } from '../../platform/files/names';
import { cvSchema } from './cv';

export const cvRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/cvs',
    access: 'account',
    summary: 'List my CVs, latest first',
    output: pageOf(cvSchema),
  },
  create: {
    method: 'POST',
    path: '/v1/cvs',
    access: 'account',
    summary: 'Make a CV of an upload. The same upload always gives the same CV',
    body: z.object({ storageKey: storageKeyField }),
    output: cvSchema,
  },
  update: {
    method: 'PATCH',
    path: '/v1/cvs/:id',
    access: 'account',
    summary: 'Rename a CV, or make it the default',
    params: idParams,
    body: z.object({ fileName: line(MAX_NAME_LENGTH), isDefault: z.literal(true) }).partial(),
    output: cvSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/v1/cvs/:id',
    access: 'account',
    summary: 'Delete a CV. Applications already sent keep its file',
    params: idParams,
  },
});
