import { groupBy } from '../../lists';
import { mondayOf, shiftDay, type Day } from '../../time';
import type { MinimumWages } from '../../work/wages/minimumWage';
import { mixesOf, type Doubt } from './doubt';
import type { Engagement } from './engagements';
import { hoursOf, type Entry } from './entries';
import { extrasGapsOf } from './extrasFit';
import { possibleWaits } from './habits';
import { levelMonthsOf } from './levelling';
import { likeliestReadings } from './reading';
import { rankOfRun, type PayRun } from './runs';
import { withRates, type RatedRun } from './unstatedHours';
import type { Evidence, Way } from './ways';

export interface ScheduledRun extends RatedRun, Way {
  doubts: Doubt[];
  /** Among its own, and those of the week that the run before it cut. */
  paidDoubts: Doubt[];
}

interface Earned {
  engagements: readonly Engagement[];
  entries: readonly Entry[];
  doubts: readonly Doubt[];
  minimumWages: MinimumWages;
  /** No salary will come for what would fall due before this day. */
  lapsedBefore: Day;
}

/**
 * Reads payroll's habits off the runs, and moves the due day of what they put off. A wait only ever
 * says which of two salaries owes an entry: a wrong reading of one cannot make a debt go away.
 */
export function schedule(runs: readonly PayRun[], earned: Earned): ScheduledRun[] {
  const entries = groupBy(earned.entries, ({ dueOn }) => rankOfRun(runs, dueOn));
  const doubts = groupBy(earned.doubts, ({ date }) => rankOfRun(runs, date));

  const evidence = withRates(runs, earned.engagements, earned.minimumWages).map(
    (run, rank): Evidence => {
      const own = entries.get(rank) ?? [];
      const { minutes, cents } = hoursOf(own);
      const monday = mondayOf(run.from);
      const brought = doubts.get(rank - 1)?.filter(({ date }) => date >= monday) ?? [];
      const isLast = rank === runs.length - 1;
      const isFinal = isLast && shiftDay(run.to, 1) < earned.lapsedBefore;
      return {
        run,
        gap: { minutes: minutes - run.paid.minutes, cents: cents - run.paid.grossCents },
        extras: extrasGapsOf(run, own, entries.get(rank + 1) ?? []),
        mixes: mixesOf([...brought, ...(doubts.get(rank) ?? [])]),
        waits: possibleWaits(run, own).filter(({ scope }) => !isFinal || scope !== 'ended'),
        months: levelMonthsOf(run, own),
        isLast,
      };
    },
  );

  return likeliestReadings(evidence).map(({ wait, levelling, paidDoubts }, rank) => {
    const { run } = evidence[rank]!;
    const nextDay = shiftDay(run.to, 1);
    for (const entry of wait.entries) entry.dueOn = nextDay;
    return { wait, levelling, paidDoubts, doubts: doubts.get(rank) ?? [], ...run };
  });
}
