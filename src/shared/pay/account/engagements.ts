import { groupBy } from '../../lists';
import { plainWords } from '../../plainWords';
import { isWeekday, latestOf, shiftDay, type Day, type DayRange } from '../../time';
import { lastDayOf } from '../../work/assignments/schedule';
import { wageLinesOf } from '../../work/wages/calculation';
import type { WageLine } from '../../work/wages/lines';
import type { PayRules } from '../../work/wages/rules';
import type { Posting } from './records';

/** An assignment and its renewals. They share their weeks' overtime, and end once. */
export interface Engagement extends DayRange {
  postings: [Posting, ...Posting[]];
  lines: WageLine[];
  /** The worker ended it, or the client hired them (L1251-32, L1251-33). */
  forfeitsIfm: boolean;
  /** The same job, taken up again by the next working day: it may be a renewal that is not named so. */
  sequel: Engagement | null;
  /** Shared by all the engagements that follow each other so. */
  job: DayRange;
}

/** Earliest first. */
export function engagementsOf(postings: readonly Posting[]): Engagement[] {
  const byRef = new Map(postings.map((posting) => [posting.ref, posting]));
  const firsts = new Map<Posting, Posting>();

  function firstOf(posting: Posting): Posting {
    if (!firsts.has(posting)) {
      // Set before looking further, so that assignments that renew each other end the search.
      firsts.set(posting, posting);
      const renewed = byRef.get(posting.renews ?? '');
      if (renewed) firsts.set(posting, firstOf(renewed));
    }
    return firsts.get(posting)!;
  }

  const inOrder = [...postings].sort((a, b) => (a.startsOn + a.ref < b.startsOn + b.ref ? -1 : 1));
  const engagements = [...groupBy(inOrder, firstOf).values()].map(engagementOf);
  const byJob = groupBy(
    engagements.filter(({ from, to }) => from <= to),
    ({ postings }) => jobOf(postings[0]),
  );
  for (const one of [...engagements].reverse()) {
    one.sequel = sequelOf(one, byJob.get(jobOf(one.postings.at(-1)!)) ?? []);
    one.job = one.sequel?.job ?? one.job;
    one.job.from = one.from;
  }
  return engagements;
}

function engagementOf(postings: Engagement['postings']): Engagement {
  const lines = wageLinesOf(postings.flatMap(({ weeks }) => weeks));
  const from = lines.reduce(
    (first, { date }) => (date < first ? date : first),
    postings[0].startsOn,
  );
  const to = latestOf([...postings.map(lastDayOf), ...lines.map(({ date }) => date)]);
  return {
    postings,
    lines,
    from,
    to,
    sequel: null,
    job: { from, to },
    forfeitsIfm: postings.some(
      ({ cancellation }) => cancellation?.by === 'worker' || cancellation?.by === 'hired',
    ),
  };
}

export function rulesWithin({ forfeitsIfm }: Engagement, rules: PayRules): PayRules {
  return forfeitsIfm ? { ...rules, ifmPercent: 0 } : rules;
}

function jobOf({ client, title }: Posting): string {
  return plainWords(`${client} ${title}`);
}

function sequelOf({ to, postings }: Engagement, sameJob: readonly Engagement[]): Engagement | null {
  const next = sameJob.find(({ from }) => from > to);
  return next && next.from <= workingDayAfter(to, 1, postings.at(-1)!.terms.holidays) ? next : null;
}

export function workingDayAfter(day: Day, count: number, holidays: ReadonlySet<Day>): Day {
  if (count === 0) return day;
  const next = shiftDay(day, 1);
  return workingDayAfter(
    next,
    isWeekday(next) && !holidays.has(next) ? count - 1 : count,
    holidays,
  );
}
