import { decisionRoutes } from '../../api/agencyRoutes';
import { defineRoutes } from '../../api/route';
import { workerRecordRoutes } from '../../work/workers/recordRoutes';
import { statementInputSchema, statementSchema } from './statement';

export const agencyStatementRoutes = workerRecordRoutes(
  'activity-statements',
  statementInputSchema,
  statementSchema,
);

const { read, decide } = decisionRoutes('activity-statements', ['refused'], statementSchema);

/** The agency accepts a dispute by putting the corrected statement. */
export const agencyDisputeRoutes = defineRoutes({
  read,
  decide: { ...decide, summary: 'Turn down the dispute of a statement, with a reason' },
});
