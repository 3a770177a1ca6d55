import { defineRoutes } from '../api/route';
import { homeSchema } from './home';

export const homeRoutes = defineRoutes({
  read: {
    method: 'GET',
    path: '/v1/work',
    access: 'worker',
    summary: 'Read my assignment, what needs doing and my pay figures',
    output: homeSchema,
  },
});
