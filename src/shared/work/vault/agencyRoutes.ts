import { z } from 'zod';
import { changesRoute } from '../../api/agencyRoutes';
import { line } from '../../api/fields';
import { defineRoutes } from '../../api/route';
import { workerParams, workerRecordParams } from '../workers/record';
import { workerRecordRoutes } from '../workers/recordRoutes';
import { agencyVaultItemSchema, payslipObjectionSchema, vaultItemInputSchema } from './vaultItem';

export const agencyVaultRoutes = defineRoutes({
  ...workerRecordRoutes('vault-items', vaultItemInputSchema, agencyVaultItemSchema),
  retract: {
    method: 'POST',
    path: '/agency/v1/workers/:workerRef/vault-items/:ref/retraction',
    access: 'agency',
    summary: 'Take a misdirected item out of a vault, and log who did and why',
    params: workerRecordParams,
    body: z.object({ reason: line(500) }),
    output: agencyVaultItemSchema,
  },
  readObjection: {
    method: 'GET',
    path: '/agency/v1/workers/:workerRef/payslip-objection',
    access: 'agency',
    summary: 'Read whether a worker objects to electronic payslips',
    params: workerParams,
    output: payslipObjectionSchema,
  },
  listObjections: changesRoute('payslip-objections', payslipObjectionSchema),
});
