import { z } from 'zod';
import { defineRoutes } from '../../api/route';
import { wishesSchema } from './wishes';

const own = { path: '/v1/job-wishes', access: 'account' } as const;
const output = z.object({ wishes: wishesSchema.nullable() });

export const wishRoutes = defineRoutes({
  read: { ...own, method: 'GET', summary: 'Read what work I am looking for', output },
  put: {
    ...own,
    method: 'PUT',
    summary: 'Say what work I am looking for. The agency does not see it.',
    body: wishesSchema.partial(),
    output,
  },
  remove: { ...own, method: 'DELETE', summary: 'Forget what work I am looking for' },
});
