import { z } from 'zod';
import { decisionRoutes } from '../../api/agencyRoutes';
import { dayField } from '../../api/fields';
import { defineRoutes } from '../../api/route';
import { ADVANCE_DECISIONS, advanceSchema } from './advance';

const { list, read, decide } = decisionRoutes('advances', ADVANCE_DECISIONS, advanceSchema);

export const agencyAdvanceRoutes = defineRoutes({
  list,
  read,
  // The day of a payment says which salary deducts it, and a bank file may be reported days later.
  decide: { ...decide, body: decide.body.and(z.object({ paidOn: dayField.optional() })) },
});
