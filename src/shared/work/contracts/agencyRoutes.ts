import { defineRoutes } from '../../api/route';
import { workerRecordParams } from '../workers/record';
import { workerRecordRoutes } from '../workers/recordRoutes';
import { contractInputSchema, contractSchema } from './contract';

export const agencyContractRoutes = defineRoutes({
  ...workerRecordRoutes('contracts', contractInputSchema, contractSchema),
  withdraw: {
    method: 'POST',
    path: '/agency/v1/workers/:workerRef/contracts/:ref/withdrawal',
    access: 'agency',
    summary: 'Withdraw an unsigned contract, for good',
    params: workerRecordParams,
    output: contractSchema,
  },
});
