import { assignmentsDesk, proposalsDesk } from './assignments';
import { advancesDesk, applicationsDesk, documentsDesk, leaveDesk } from './decisions';
import type { Desk } from './desk';
import { offersDesk } from './offers';
import { payQueriesDesk, salariesDesk } from './salaries';
import { savingsDesk } from './savings';
import { statementsDesk } from './statements';
import { workersDesk } from './workers';

/** What waits for an answer comes first. */
export const DESKS: Desk[] = [
  applicationsDesk,
  documentsDesk,
  advancesDesk,
  leaveDesk,
  payQueriesDesk,
  proposalsDesk,
  assignmentsDesk,
  statementsDesk,
  salariesDesk,
  savingsDesk,
  workersDesk,
  offersDesk,
];
