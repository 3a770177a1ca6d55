import { z } from 'zod';
import { expecting } from '../../api/causes';
import { idParams, monthField } from '../../api/fields';
import { pageOf, pageQuery } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { payslipObjectionSchema, VAULT_KINDS, vaultItemSchema } from './vaultItem';

const yearField = z.string().regex(/^\d{4}$/, expecting('year'));

export const vaultRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/vault-items',
    access: 'worker',
    summary: 'List my vault, latest period first',
    query: pageQuery.extend({
      year: yearField.optional(),
      period: monthField.optional(),
      kind: z.enum(VAULT_KINDS).optional(),
    }),
    output: pageOf(vaultItemSchema).extend({
      /** Every year that holds something, whatever the filters, latest first. */
      years: z.array(yearField),
    }),
  },
  read: {
    method: 'GET',
    path: '/v1/vault-items/:id',
    access: 'worker',
    summary: 'Read one item of my vault',
    params: idParams,
    output: vaultItemSchema,
  },
  archive: {
    method: 'GET',
    path: '/v1/vault-archives/:year',
    access: 'worker',
    summary: 'Download a year of my vault as a ZIP',
    params: z.object({ year: yearField }),
    produces: 'application/zip',
  },
  readObjection: {
    method: 'GET',
    path: '/v1/payslip-objection',
    access: 'worker',
    summary: 'Read whether I object to electronic payslips',
    output: payslipObjectionSchema,
  },
  setObjection: {
    method: 'PUT',
    path: '/v1/payslip-objection',
    access: 'worker',
    summary: 'Object to electronic payslips, or accept them again',
    body: payslipObjectionSchema.pick({ objects: true }),
    output: payslipObjectionSchema,
  },
});
