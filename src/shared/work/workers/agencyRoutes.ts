import { z } from 'zod';
import { changesRoute } from '../../api/agencyRoutes';
import { emailField, idField, instantField } from '../../api/fields';
import { defineRoutes } from '../../api/route';
import { workerParams } from './record';
import { workerInputSchema, workerSchema } from './worker';

const path = '/agency/v1/workers/:workerRef';
const one = { access: 'agency', params: workerParams, output: workerSchema } as const;

export const agencyWorkerRoutes = defineRoutes({
  put: {
    ...one,
    method: 'PUT',
    path,
    summary: 'Create or update a worker',
    body: workerInputSchema,
  },
  read: { ...one, method: 'GET', path, summary: 'Read a worker' },
  remove: {
    access: 'agency',
    params: workerParams,
    method: 'DELETE',
    path,
    summary: 'Delete a worker made by mistake, who has no records',
  },
  list: changesRoute('workers', workerSchema),
  createLinkCode: {
    ...one,
    method: 'POST',
    path: `${path}/link-codes`,
    summary: 'Create the single-use code that the worker types; it replaces any earlier one',
    secret: true,
    output: z.object({ code: z.string(), expiresAt: instantField }),
  },
  link: {
    ...one,
    method: 'PUT',
    path: `${path}/link`,
    summary: 'Link a worker to the account that has both this id and this e-mail address',
    body: z.object({ profileId: idField, email: emailField }),
  },
  unlink: {
    ...one,
    method: 'DELETE',
    path: `${path}/link`,
    summary: "End the linked account's access at once, and void any link code or invitation",
  },
});
