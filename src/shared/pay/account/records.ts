import type { Day } from '../../time';
import type { Assignment } from '../../work/assignments/assignment';
import type { PayTerms, WorkedWeek } from '../../work/wages/lines';
import type { MinimumWages } from '../../work/wages/minimumWage';
import type { Allowance } from '../allowances/allowance';
import type { PayFigures } from '../salaries/payLines';
import type { Salary } from '../salaries/salary';

export type AllowanceChoice = Pick<Allowance, 'amountCents' | 'choice' | 'decidedAt'>;

/** An assignment, with what the agency has sent about it. */
export interface Posting extends Pick<
  Assignment,
  | 'ref'
  | 'renews'
  | 'title'
  | 'client'
  | 'contractType'
  | 'endAt'
  | 'hourlyRateCents'
  | 'cancellation'
> {
  startsOn: Day;
  department: string | null;
  terms: PayTerms;
  weeks: WorkedWeek[];
  allowances: AllowanceChoice[];
}

export type PaidSalary = Pick<
  Salary,
  | keyof PayFigures
  | 'id'
  | 'period'
  | 'periodFrom'
  | 'periodTo'
  | 'savingsCents'
  | 'netCents'
  | 'advancesCents'
  | 'paidOn'
>;

/** What one worker's account is worked out from. */
export interface PayRecords {
  postings: Posting[];
  salaries: PaidSalary[];
  minimumWages: MinimumWages;
  /** The records are complete from this day on. Null if they all are. */
  since: Day | null;
  today: Day;
}
