import { z } from 'zod';
import { centsField, idParams } from '../../api/fields';
import { pageOf, pageQuery } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { allowanceSchema, PLACEMENTS } from './allowance';

export const allowanceRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/allowances',
    access: 'worker',
    summary: 'List my end-of-assignment allowances',
    query: pageQuery,
    output: pageOf(allowanceSchema),
  },
  choose: {
    method: 'POST',
    path: '/v1/allowances/:id/choice',
    access: 'worker',
    summary:
      'Have an allowance paid out or saved, for good; `amountCents` is the amount that was shown',
    params: idParams,
    body: z.object({ choice: z.enum(PLACEMENTS), amountCents: centsField.optional() }),
    output: allowanceSchema,
  },
});
