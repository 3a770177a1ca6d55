import { z } from 'zod';
import { profileSchema } from '../accounts/profile';
import { defineRoutes } from '../api/route';
import { homeSchema } from './home';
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
