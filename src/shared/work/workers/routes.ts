import { z } from 'zod';
import { defineRoutes } from '../../api/route';
import { profileSchema } from '../../identity/accounts/profile';
import { linkCodeField } from './linkCode';
import { branchSchema } from './worker';

export const workerRoutes = defineRoutes({
  link: {
    method: 'POST',
    path: '/v1/me/link',
    access: 'account',
    summary: "Link my account to my worker record, with the agency's code",
    body: z.object({ code: linkCodeField }),
    output: profileSchema,
  },
  branch: {
    method: 'GET',
    path: '/v1/me/branch',
    access: 'worker',
    summary: 'Read how to reach my branch',
    output: branchSchema,
  },
});
