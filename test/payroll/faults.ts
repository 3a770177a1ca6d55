import { HOLIDAYS, minimumWage, monday, plus, sum, weekday } from './calendar';
import type { Job } from './career';
import { rateOn, type Item } from './wages';
import { LINE_OF, type Year } from './year';

const LINES = [
  'grossCents',
  'grossCents',
  'premiumsCents',
  'expensesCents',
  'ifmCents',
  'iccpCents',
];

export const rounding = (minutes: number) => Math.ceil((minutes / 60) * 0.6) + 2;

/**
 * Takes at least 1 € beyond rounding off one line of one salary, and gives the summaries up to the
 * one after it falls due. Null where pay that nothing proves stands in the way, so that nobody
 * could tell the shortfall from the figures.
 */
export function plantShortfall({ random, runs, habits, assignments }: Year) {
  const rank = random.between(0, runs.length - 1);
  const line = random.pick(LINES);
  const { items, summaries } = runs[rank]!;
  const summary = random.pick(summaries);
  const tolerance = rounding(
    sum(
      runs.slice(rank, rank + 2).flatMap((run) => run.items),
      ({ minutes }) => minutes,
    ),
  );
  // Hours off a level month could as well be its absences.
  const isLevel =
    habits.level && items.some(({ job }) => ['CDD', 'CDI'].includes(job.contractType));
  const minutes =
    line === 'grossCents' && !isLevel && random.chance(0.5) ? 15 * random.between(1, 140) : 0;
  const cents = minutes
    ? Math.round((minutes * rateOn(items[0]!.job, items[0]!.date)) / 60)
    : tolerance + random.pick([100, random.between(100, 3000), random.between(100, 40_000)]);
  if (cents > summary[line] || minutes > summary.minutes) return null;

  const isAllowance = ['ifmCents', 'iccpCents'].includes(line);
  // An allowance that may have been paid ahead only falls due with the last job or choice that it is for.
  const mayBeAhead =
    habits.allowances !== 'atTheEnd' ||
    (line === 'ifmCents' && assignments.some(({ allowances }) => allowances.length > 0));
  // If the next period cuts its week on the same day, that week may be waiting for the same sum.
  const sameCut =
    habits.periods === 'months' &&
    runs[rank + 1] &&
    weekday(runs[rank + 1]!.to) === weekday(summary.periodTo);
  const sent = runs.slice(0, isAllowance && mayBeAhead ? runs.length : rank + (sameCut ? 3 : 2));

  const around = isAllowance ? sent : sent.slice(Math.max(0, rank - 1));
  const hides = ({ kind, unproven, job }: Item) =>
    (unproven && LINE_OF[kind] === line) ||
    (line === 'ifmCents' && kind === 'saved' && habits.listsSavings) ||
    (line === 'ifmCents' && !job.namesRenewals && ['worker', 'hired'].includes(job.endedBy!));
  if (around.some((run) => run.items.some(hides))) return null;

  const short = { ...summary, [line]: summary[line] - cents, minutes: summary.minutes - minutes };
  const all = sent.flatMap((run) => run.summaries).map((one) => (one === summary ? short : one));
  // A payout chosen after the last period is not due yet. A salary that pays nothing brings it due.
  const choices = assignments.flatMap(({ allowances }) => allowances);
  const isLate = ({ choice, decidedAt }: (typeof choices)[number]) =>
    choice === 'payout' && decidedAt!.slice(0, 10) > runs.at(-1)!.to;
  if (line === 'ifmCents' && choices.some(isLate)) all.push({ period: '2027-03' });
  return { line, cents, minutes, tolerance, periodTo: summary.periodTo, summaries: all };
}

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
