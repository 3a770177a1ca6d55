import { earlier, fullTime, HOLIDAYS, plus, span, sum, sunday } from './calendar';
import { papersOf, type Job } from './career';

export interface Habits {
  periods: 'months' | 'toThe20th' | 'wholeWeeks' | 'weeks';
  cutWeek: 'byDay' | 'upliftWaits' | 'overtimeWaits' | 'weekWaits';
  allowances: 'atTheEnd' | 'eachContract' | 'monthly';
  /** Rounds each hourly price to the cent before it multiplies. */
  roundsRates: boolean;
  level: boolean;
  deductsAbsences: boolean;
  /** Pays what Jalon can only doubt: 1 May twice, and overtime that a holiday or a renewal makes. */
  thorough: boolean;
  listsSavings: boolean;
  summaryPerJob: boolean;
}

/** `date` is when it was earned, and `on` picks the salary that pays it. Cents have fractions. */
export interface Item {
  job: Job;
  kind: string;
  date: string;
  on: string;
  minutes: number;
  cents: number;
  /** For an allowance or a statement's sum, the day by which it must be paid. */
  dueOn?: string;
  /** Earned on a public holiday, which a statement may list as worked though it was a day off. */
  onHoliday?: boolean;
  /** Jalon has no proof of it. */
  unproven?: boolean;
}

export const rateOn = ({ raise, rate }: Job, date: string) =>
  raise && raise.from <= date ? raise.hourlyRateCents : rate;

export function wagesOf(job: Job, habits: Habits): Item[] {
  const items: Item[] = [];
  function add(kind: string, date: string, minutes: number, cents: number, unproven = false) {
    const waits = {
      byDay: [],
      upliftWaits: ['uplift'],
      overtimeWaits: ['uplift', 'overtime'],
      weekWaits: [kind],
    }[habits.cutWeek];
    const on = waits.includes(kind) ? earlier(sunday(date), job.to) : date;
    if (cents !== 0) items.push({ job, kind, date, on, minutes, cents, unproven });
  }
  const price = (cents: number) => (habits.roundsRates ? Math.round(cents) : cents);

  const soFar = new Map<string, number>();
  function overtime(key: string, minutes: number, rate: number) {
    const total = (soFar.get(key) ?? 0) + minutes;
    soFar.set(key, total);
    const [past35, past43] = [35, 43].map((hours) =>
      Math.min(minutes, Math.max(0, total - 60 * hours)),
    ) as [number, number];
    return {
      minutes: past35,
      uplift: ((past35 - past43) * price(rate / 4) + past43 * price(rate / 2)) / 60,
    };
  }

  for (const { ref, weeks } of papersOf(job)) {
    for (const { weekStart, days, extras } of weeks) {
      for (const { date, minutes, nightMinutes, holidayMinutes } of days) {
        const rate = rateOn(job, date);
        const isHoliday = HOLIDAYS.includes(date);
        const reallyWorked = !isHoliday || job.holidays === 'worked';
        const proven = overtime(
          weekStart + (job.namesRenewals ? '' : ref),
          isHoliday ? 0 : minutes,
          rate,
        );
        const lawful = overtime(`all ${weekStart}`, reallyWorked ? minutes : 0, rate);
        const plain = minutes - proven.minutes + holidayMinutes;
        add('plain', date, plain, (plain * rate) / 60);
        add('overtime', date, proven.minutes, (proven.minutes * rate) / 60);
        add('uplift', date, 0, proven.uplift);
        if (habits.thorough) add('uplift', date, 0, lawful.uplift - proven.uplift, true);
        if (habits.thorough && reallyWorked && date === '2026-05-01')
          add('doubled', date, 0, (minutes * rate) / 60, true);

        const units = {
          hour: minutes,
          nightHour: nightMinutes,
          sundayHour: date === sunday(date) ? minutes : 0,
          holidayHour: isHoliday ? minutes : 0,
          day: minutes && 60,
        };
        for (const { label, kind, per, cents, percent } of job.premiums) {
          if (extras.some((extra) => extra.label === label)) continue;
          add(kind, date, 0, (units[per] / 60) * (cents ?? (rate * percent) / 100));
          if (isHoliday && units[per] > 0 && per !== 'nightHour')
            items.at(-1)!.onHoliday = job.premiums.every((one) => one.per !== 'holidayHour');
        }
        if (minutes > 0) add('premium', date, 0, job.unsentCents, true);
      }
      const lastWorked = days.findLast(({ minutes }) => minutes > 0);
      for (const { kind, cents } of extras) {
        add(kind, lastWorked!.date, 0, cents);
        items.at(-1)!.dueOn = earlier(sunday(weekStart), job.to);
      }
    }
  }
  for (const { date, offMinutes } of job.holidays === 'paidUnstated' ? job.days : []) {
    add('plain', date, offMinutes, (offMinutes * rateOn(job, date)) / 60, true);
  }
  return [
    ...items,
    ...(habits.level && ['CDD', 'CDI'].includes(job.contractType)
      ? levelled(job, items, habits)
      : []),
  ];
}

/** Brings each whole month at one rate to 151.67 h. */
function levelled(job: Job, items: Item[], { deductsAbsences }: Habits): Item[] {
  const firsts = span(job.from, job.to).filter((day) => day.endsWith('-01'));
  return firsts.slice(0, -1).flatMap((date, index) => {
    const rate = rateOn(job, date);
    const last = plus(firsts[index + 1]!, -1);
    if (rate !== rateOn(job, last)) return [];
    const plain = items.filter(
      (item) => item.kind === 'plain' && item.date.startsWith(date.slice(0, 7)),
    );
    const worked = sum(plain, ({ minutes }) => minutes);
    const counted = deductsAbsences ? Math.max(worked, fullTime(date, last)) : worked;
    return {
      job,
      kind: 'level',
      date,
      on: date,
      minutes: 9100 - counted,
      cents: (151.67 - counted / 60) * rate,
    };
  });
}
