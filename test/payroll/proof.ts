import {
  centsOf,
  earlier,
  fullTime,
  HOLIDAYS,
  later,
  minutesOf,
  monday,
  plus,
  rounding,
  span,
  sum,
  sunday,
  weekday,
} from './calendar';
import { papersOf, type Job } from './career';
import type { Fault } from './faults';
import { rateOn, type Item } from './wages';
import { isAllowance, LINE_OF, type Run } from './year';

/**
 * How much of a shortfall the contracts and statements prove. It is all of it, unless a payroll that
 * owed less could have sent the very same summaries.
 */
export function provenOf(jobs: Job[], sent: Run[], fault: Fault): number {
  const cover =
    fault.line === 'grossCents' ? coverOnHours(jobs, sent, fault) : coverOnSums(sent, fault);
  return Math.max(0, Math.round(fault.cents - cover));
}

export const mayBeLevel = ({ contractType }: Job) => !['INTERIM', 'CDI_INT'].includes(contractType);

export const unprovenOn = (line: string, runs: Run[]) =>
  runs.flatMap(({ items }) =>
    items.filter(({ kind, unproven }) => unproven && LINE_OF[kind] === line),
  );

/** Pay with no terms may as well be what was due, back pay, or a sum paid ahead. */
function coverOnSums(sent: Run[], fault: Fault) {
  const { rank, line } = fault;
  if (looksLikeDayOff(sent[rank]!, fault)) return fault.cents;
  const onLine = (runs: Run[]) =>
    runs.flatMap(({ items }) => items).filter(({ kind }) => LINE_OF[kind] === line);
  const couldBeAhead = (from: number) =>
    onLine(sent.slice(from)).some(
      ({ job, date, dueOn }) =>
        (isAllowance(line) ? job.from : dueOn ? monday(date) : date) <= sent[from - 1]!.to,
    );
  // What one salary may have paid ahead, the next has to spare.
  let first = rank;
  while (first > 0 && couldBeAhead(first)) first -= 1;

  // Beside such pay, nothing shows whether the last salary paid its cut week's sums, or back pay.
  const last = sent.at(-1)!;
  const isBlurred = !isAllowance(line) && unprovenOn(line, [last]).length > 0;
  const ahead = onLine([last]).filter(({ dueOn }) => isBlurred && dueOn! > last.to);
  return centsOf([...unprovenOn(line, sent.slice(first)), ...ahead]);
}

/** Just what a public holiday's hours earn by the contract: they may have been a day off. */
function looksLikeDayOff(run: Run, { line, cents }: Fault) {
  const { items } = run;
  const lack = cents - centsOf(unprovenOn(line, [run]));
  const earned = items.filter(({ kind, onHoliday }) => onHoliday && LINE_OF[kind] === line);
  return Math.abs(centsOf(earned) - lack) <= rounding(minutesOf(items)) + 1;
}

/** Hours with no statement may stand for hours that are missing. They never stand for money. */
function coverOnHours(jobs: Job[], sent: Run[], fault: Fault) {
  const { rank, line, minutes } = fault;
  const run = sent[rank]!;
  const unstated = minutesOf(unprovenOn(line, [run]));
  if (
    minutes > 0 &&
    jobs.some((job) => [minutes, minutes - unstated].some((off) => looksLevel(job, run, off)))
  )
    return fault.cents;
  const level = run.items.find(({ kind }) => kind === 'level');
  // A month that lists 151.67 h pays its holidays within them.
  const isFlat = level && minutes === 0 && minutesOf(plainOf(level.job, run)) === 9100;
  const unproven = [
    ...unprovenOn(line, [run]).filter(
      ({ kind, job }) => !(isFlat && kind === 'plain' && job === level.job),
    ),
    ...(minutes > 0 ? leanestMonth(run, sent.slice(0, rank)) : []),
  ];
  const next = unprovenOn(line, sent.slice(rank + 1)).filter(
    (item) => minutes > 0 || item.minutes === 0,
  );
  // Beside such pay, nothing shows whether the last salary paid its cut week's uplift, or back pay.
  const last = sent.at(-1)!;
  const uplift = last.items.filter(
    ({ kind, date }) => next.length > 0 && kind === 'uplift' && date >= monday(plus(last.to, 1)),
  );
  const beyond = { minutes: minutesOf(unproven) - minutes, cents: centsOf(unproven) - fault.cents };
  // What the previous salary paid without proof may have been part of the week that it cut.
  const waited = run.items.filter(({ kind, date }) => LINE_OF[kind] === line && date < run.from);
  const before = unprovenOn(line, sent.slice(0, rank).slice(-1));
  const ofCutWeek = before.filter(({ date }) => date >= monday(run.from));
  const prepaid = Math.min(centsOf([...waited, ...ofCutWeek]), centsOf(before));
  return (
    centsOf([...unproven, ...next, ...uplift]) +
    prepaid -
    (beyond.minutes > 0 ? setAside(jobs, sent, beyond, fault) : 0)
  );
}

/**
 * Paid hours that no statement shows count at the salary's average rate, up to their own: that of the
 * holidays and weeks that they leave out. At the very rate of another job, or of a holiday that the
 * previous salary could have paid, they may be those hours instead.
 */
function setAside(
  jobs: Job[],
  sent: Run[],
  beyond: { minutes: number; cents: number },
  fault: Fault,
) {
  const run = sent[fault.rank]!;
  const at = (rate: number) => (beyond.minutes * rate) / 60;
  const prices = (days: ReturnType<typeof daysOf>) =>
    days.map(({ job, date }) => at(rateOn(job, date)));
  const days = daysOf(jobs, run);
  const late = daysOf(jobs, sent[fault.rank - 1] ?? run).filter(isUnstatedHoliday);
  const paidMinutes = minutesOf(run.summaries);
  const isFair = (cents: number) => Math.abs(cents - beyond.cents) <= rounding(paidMinutes);
  if (prices([...days, ...late]).some(isFair)) return 0;

  const average = (60 * sum(run.summaries, (one) => one.grossCents)) / paidMinutes;
  return Math.min(
    at(average),
    ...prices(
      fault.minutes > 0
        ? days
        : days.filter((day) => isUnstatedHoliday(day) || hasNoStatement(day)),
    ),
  );
}

function daysOf(jobs: Job[], { from, to }: Run) {
  return jobs.flatMap((job) =>
    span(later(job.from, monday(from)), earlier(job.to, to)).map((date) => ({ job, date })),
  );
}

function isUnstatedHoliday({ job, date }: { job: Job; date: string }) {
  if (!HOLIDAYS.includes(date) || weekday(date) > 4) return false;
  if (['stated', 'inHours'].includes(job.holidays)) return false;
  return !job.days.some((day) => day.date === date && day.minutes > 0);
}

function hasNoStatement({ job, date }: { job: Job; date: string }) {
  const { weeks } = papersOf(job).find(({ endAt }) => date <= endAt)!;
  return (
    (weekday(date) < 5 || date === job.from) &&
    weeks.every(({ weekStart }) => weekStart !== monday(date))
  );
}

/**
 * A whole month of a contract that may be paid level no longer shows how it was counted once its hours
 * are wrong. This is what it would owe less if it were level with its absences taken off, or by the
 * hour, unless an earlier month of that contract rules that way out.
 */
function leanestMonth(run: Run, earlierRuns: Run[]) {
  const { from, to, items } = run;
  const { job } = items.find((item) => item.job.from <= from && to <= item.job.to) ?? {};
  if (!job || !mayBeLevel(job)) return [];
  if (![28, 29, 30, 31].includes(span(from, to).length)) return [];
  const levelling = (some: Item[]) => some.find(({ kind }) => kind === 'level');
  const stated = minutesOf(
    plainOf(job, run).filter(({ kind, unproven }) => kind === 'plain' && !unproven),
  );
  const toLevel = 9100 - Math.max(stated, fullTime(from, to));

  const telling = earlierRuns.findLast(
    (one) => one.from >= job.from && rateOn(job, one.from) === rateOn(job, one.to),
  );
  const least = telling ? (levelling(telling.items) ? toLevel : 0) : Math.min(toLevel, 0);
  const minutes = (levelling(items)?.minutes ?? 0) - least;
  return minutes > 0 ? [{ minutes, cents: (minutes * rateOn(job, to)) / 60 }] : [];
}

/** With just those hours off, it is a level month less its absences, which any month may be. */
function looksLevel(job: Job, run: Run, minutes: number) {
  const { from, to, summaries } = run;
  const plain = plainOf(job, run);
  if (!mayBeLevel(job) || plain.length === 0) return false;
  const stated = papersOf(job)
    .flatMap(({ weeks }) => weeks.flatMap(({ days }) => days))
    .filter(({ date }) => from <= date && date <= to);
  const absent = sum([...new Set(span(from, to).map(monday))], (week) => {
    const days = stated.filter(({ date }) => monday(date) === week);
    const usual = fullTime(later(week, from), earlier(sunday(week), to));
    return Math.max(0, usual - sum(days, (day) => day.minutes + day.holidayMinutes));
  });
  const weekByWeek =
    absent +
    minutesOf(
      plain.filter(({ kind, unproven, date }) => kind === 'plain' && !unproven && date >= from),
    );
  const levelled = minutesOf(plain.filter(({ kind }) => kind === 'level')) - minutes;
  return [fullTime(from, to), weekByWeek].some(
    (counted) =>
      (Math.abs(counted + levelled - 9100) * job.rate) / 60 <= rounding(minutesOf(summaries)),
  );
}

function plainOf(job: Job, { items }: Run) {
  return items.filter((item) => item.job === job && ['plain', 'level'].includes(item.kind));
}
