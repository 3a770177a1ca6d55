import { HOLIDAYS, minimumWage, monday, plus, sum, weekday } from './calendar';
import type { Job } from './career';
import { rateOn } from './wages';
import type { Year } from './year';

/** Notes that the year plainly calls for. It may call for others. */
export function notesDue({ jobs, habits, assignments, runs, items }: Year): string[] {
  const codes = [];
  const isPaid = (day: string) => day <= runs.at(-1)!.to;
  // Pay that nothing proves may be taken to answer a doubt of about the same time.
  const isPlain = ({ from, to }: Job) =>
    !items.some(({ unproven, on }) => unproven && on >= plus(from, -31) && on <= plus(to, 62));
  for (const job of jobs.filter(isPlain)) {
    const { days, holidays, contractType, endedBy, to } = job;
    const worked = days.filter(({ minutes }) => minutes > 0).map(({ date }) => date);
    const inWorkedWeeks = (day: string) =>
      worked.some((date) => monday(date) === monday(day)) && worked.includes(plus(day, -7));
    if (
      job.namesRenewals &&
      holidays === 'omitted' &&
      !items.some((item) => item.job === job && item.kind === 'level') &&
      days.some(({ date, offMinutes }) => offMinutes && inWorkedWeeks(date) && isPaid(date))
    )
      codes.push('holiday_unpaid');
    if (!habits.thorough && worked.includes('2026-05-01')) codes.push('holiday_worked');
    if (
      contractType !== 'APPRENTISSAGE' &&
      worked.some((date) => rateOn(job, date) < minimumWage(date))
    )
      codes.push('below_minimum_wage');

    const idleAfter = jobs.every(({ from }) => from <= to || from > plus(to, 8));
    const cutShort = ['agency', 'client'].includes(endedBy!) && job.pieces.at(-1)!.to > plus(to, 3);
    if (
      contractType === 'INTERIM' &&
      job.namesRenewals &&
      cutShort &&
      idleAfter &&
      worked.length > 5 &&
      isPaid(to)
    )
      codes.push('ended_early');

    const others = jobs.filter((other) => other !== job).flatMap((other) => other.days);
    const inWeek = ({ date }: { date: string }) =>
      !HOLIDAYS.includes(date) && monday(date) === monday(job.from);
    const weekMinutes = sum(others.filter(inWeek), ({ minutes }) => minutes);
    if (
      job.from === to &&
      weekday(to) === 5 &&
      days.some(inWeek) &&
      weekMinutes >= 35 * 60 &&
      !habits.thorough
    )
      codes.push('overtime_across');

    const inMonth = [...days, ...others].filter(({ date }) => date.startsWith(to.slice(0, 7)));
    if (
      contractType === 'CDI_INT' &&
      worked.length > 0 &&
      inMonth.length < 6 &&
      isPaid(plus(to, 31))
    )
      codes.push('below_guarantee');
  }
  const pending = assignments.filter(({ allowances }) => allowances[0]?.choice === 'pending');
  if (!items.some(({ unproven }) => unproven) && pending.some(({ endAt }) => isPaid(endAt)))
    codes.push('allowance_waiting');
  return codes;
}
