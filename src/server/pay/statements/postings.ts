import { groupBy } from '@shared/lists';
import type { AllowanceChoice, Posting } from '@shared/pay/account/records';
import { agencyDay } from '@shared/time';
import type { WorkedWeek } from '@shared/work/wages/lines';
import { payRulesOf } from '@shared/work/wages/rules';
import { assignments, type AssignmentRow } from '../../work/assignments/tables';
import { holidaysOfWeeks } from '../../work/wages/holidays';

/** What pay depends on. */
export const TERMS_COLUMNS = {
  id: assignments.id,
  ref: assignments.ref,
  renews: assignments.renews,
  title: assignments.title,
  client: assignments.client,
  department: assignments.department,
  contractType: assignments.contractType,
  startAt: assignments.startAt,
  endAt: assignments.endAt,
  cancellation: assignments.cancellation,
  hourlyRateCents: assignments.hourlyRateCents,
  rates: assignments.rates,
  premiums: assignments.premiums,
  payRules: assignments.payRules,
};

type OfAssignment<Row> = readonly (Row & { assignmentId: string })[];

/** Gives each assignment its statements and allowances, and the terms that price them. */
export function postingsOf(
  rows: readonly Pick<AssignmentRow, keyof typeof TERMS_COLUMNS>[],
  stated: OfAssignment<Omit<WorkedWeek, 'terms'>>,
  offered: OfAssignment<AllowanceChoice> = [],
): Posting[] {
  const statements = groupBy(stated, ({ assignmentId }) => assignmentId);
  const allowances = groupBy(offered, ({ assignmentId }) => assignmentId);
  return rows.map((row) => {
    const { id, department, rates, premiums, startAt } = row;
    const weeks = statements.get(id) ?? [];
    const startsOn = agencyDay(startAt);
    const holidays = holidaysOfWeeks(department, [
      startsOn,
      ...weeks.map(({ weekStart }) => weekStart),
    ]);
    const terms = { rules: payRulesOf(row), rates, premiums, holidays };
    return {
      ...row,
      startsOn,
      terms,
      weeks: weeks.map(({ weekStart, hourlyRateCents, baseRateCents, days, extras }) => ({
        terms,
        weekStart,
        hourlyRateCents,
        baseRateCents,
        days,
        extras,
      })),
      allowances: allowances.get(id) ?? [],
    };
  });
}
