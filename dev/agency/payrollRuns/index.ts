import type { Run } from './run';
import { salariesRun } from './salaries';
import { savingsRun } from './savings';
import { statementsRun } from './statements';

export const PAYROLL_RUNS: Run[] = [statementsRun, salariesRun, savingsRun];
