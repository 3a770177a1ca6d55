import { z } from 'zod';
import { idField, idParams } from '../../api/fields';
import { pageOf, pageQuery } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { codeField, sentCodeSchema } from '../../identity/codes/code';
import { comparedContractSchema, contractSchema, openingSchema } from './contract';

export const contractRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/contracts',
    access: 'worker',
    summary: 'List my contracts to sign, then my signed ones',
    query: pageQuery.extend({ assignmentId: idField.optional() }),
    output: pageOf(contractSchema),
  },
  read: {
    method: 'GET',
    path: '/v1/contracts/:id',
    access: 'worker',
    summary: 'Read a contract, and how it differs from the proposal that I accepted',
    params: idParams,
    output: comparedContractSchema,
  },
  open: {
    method: 'POST',
    path: '/v1/contracts/:id/opening',
    access: 'worker',
    summary: 'Record that the PDF was shown to me, or handed to another app',
    params: idParams,
    body: openingSchema,
    output: contractSchema,
  },
  requestCode: {
    method: 'POST',
    path: '/v1/contracts/:id/codes',
    access: 'worker',
    summary: 'E-mail me a code to sign a contract that I have opened',
    params: idParams,
    output: sentCodeSchema,
  },
  sign: {
    method: 'POST',
    path: '/v1/contracts/:id/signature',
    access: 'worker',
    summary: 'Sign a contract, and put it in my vault with its certificate',
    params: idParams,
    body: z.object({ code: codeField }),
    output: contractSchema,
  },
});
