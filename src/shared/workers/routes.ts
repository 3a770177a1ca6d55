import { z } from 'zod';
import { profileSchema } from '../accounts/profile';
import { changesRoute } from '../agency/routes';
import { emailField, idField, instantField } from '../api/fields';
import { defineRoutes } from '../api/route';
import { homeSchema } from './home';
import { linkCodeField } from './linkCode';
import { workerParams } from './recordRoutes';
import { branchSchema, workerInputSchema, workerSchema } from './worker';

export const workerRoutes = defineRoutes({
  link: {
    method: 'POST',
    path: '/v1/me/link',
    access: 'account',
    summary: "Link my account to my worker record, with the agency's code",
    body: z.object({ code: linkCodeField }),
    output: profileSchema,
  },
  home: {
    method: 'GET',
    path: '/v1/work',
    access: 'worker',
    summary: 'Read my assignment, what needs doing and my pay figures',
    output: homeSchema,
  },
  branch: {
    method: 'GET',
    path: '/v1/me/branch',
    access: 'worker',
    summary: 'Read how to reach my branch',
    output: branchSchema,
  },
});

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
    summary: "End the linked account's access at once, and void any link code",
  },
});
