import { agencySavingsRoutes } from '@shared/pay/savings/agencyRoutes';
import { agencyWithdrawalRoutes } from '@shared/pay/withdrawals/agencyRoutes';
import { withdrawalRoutes } from '@shared/pay/withdrawals/routes';
import { withdrawalSchema } from '@shared/pay/withdrawals/withdrawal';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { readChanges } from '../../platform/db/page';
import { workerRowsAs } from '../../work/workers/personalData';
import { reopenAllowance } from '../allowances/allowances';
import { reverseMovement } from '../savings/movements';
import { decideWithdrawal, readWithdrawal, reopenWithdrawal } from './decisions';
import { withdrawalQueue } from './queue';
import { cancelWithdrawal, listWithdrawals, requestWithdrawal } from './requests';
import { withdrawals } from './tables';

export const withdrawalsDomain: Domain = {
  endpoints: [
    serve(withdrawalRoutes.list, (ctx, { query }) => listWithdrawals(ctx, query.cursor)),
    serve(withdrawalRoutes.request, (ctx, { body }) => requestWithdrawal(ctx, body.amountCents)),
    serve(withdrawalRoutes.cancel, (ctx, { params }) => cancelWithdrawal(ctx, params.id)),
    serve(agencyWithdrawalRoutes.list, ({ db }, { query }) =>
      readChanges(db.select().from(withdrawals).$dynamic(), withdrawals, query),
    ),
    serve(agencyWithdrawalRoutes.read, (ctx, { params }) => readWithdrawal(ctx, params.id)),
    serve(agencyWithdrawalRoutes.decide, (ctx, { params, body }) =>
      decideWithdrawal(ctx, params.id, body),
    ),
    // Served from here because reversing a movement reopens the allowance or withdrawal behind it.
    serve(agencySavingsRoutes.reverse, (ctx, { params, body }) =>
      reverseMovement(ctx, params, body.reason, {
        allowance: reopenAllowance,
        withdrawal: reopenWithdrawal,
      }),
    ),
  ],
  queue: withdrawalQueue,
  personalData: workerRowsAs('savingsWithdrawals', withdrawals, withdrawalSchema),
};
