import { sumOf } from '../../lists';
import type { Day, DayRange } from '../../time';
import { figuresBy, type PayFigures } from '../salaries/payLines';
import type { PaidSalary } from './records';

/** Summaries whose periods overlap (one per assignment, or a top-up) can only be judged together. */
export interface PayRun extends DayRange {
  salaries: PaidSalary[];
  /** The one paid last. What is found shows on it alone. */
  latest: PaidSalary;
  paid: PayFigures;
}

/** In order. No two overlap. */
export function payRunsOf(salaries: readonly PaidSalary[]): PayRun[] {
  const runs: Omit<PayRun, 'paid'>[] = [];
  const order = (salary: PaidSalary): string => salary.periodFrom + salary.paidOn + salary.id;
  for (const salary of [...salaries].sort((a, b) => (order(a) < order(b) ? -1 : 1))) {
    const run = runs.at(-1);
    if (run && salary.periodFrom <= run.to) {
      run.salaries.push(salary);
      if (salary.periodTo > run.to) run.to = salary.periodTo;
      if (salary.paidOn >= run.latest.paidOn) run.latest = salary;
    } else {
      runs.push({
        from: salary.periodFrom,
        to: salary.periodTo,
        salaries: [salary],
        latest: salary,
      });
    }
  }
  return runs.map((run) => ({
    ...run,
    paid: figuresBy((name) => sumOf(run.salaries, (salary) => salary[name])),
  }));
}

/** The rank of the first run that ends on or after a day, or the number of runs if none does. */
export function rankOfRun(runs: readonly DayRange[], day: Day): number {
  let low = 0;
  let high = runs.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (runs[middle]!.to < day) low = middle + 1;
    else high = middle;
  }
  return low;
}
