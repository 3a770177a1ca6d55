import type { Random } from '../../dev/random';
import { earlier, HOLIDAYS, monday, plus, span, weekday } from './calendar';

const TYPES = [...Array(10).fill('INTERIM'), 'CDD', 'CDD', 'CDI_INT', 'CDI', 'APPRENTISSAGE'];

const PREMIUMS = [
  { label: 'Nuit', kind: 'premium', per: 'nightHour', percent: 25 },
  { label: 'Froid', kind: 'premium', per: 'hour', cents: 47 },
  { label: 'Dimanche', kind: 'premium', per: 'sundayHour', percent: 50 },
  { label: 'Férié', kind: 'premium', per: 'holidayHour', cents: 500 },
  { label: '13e mois', kind: 'bonus', per: 'hour', percent: 8.33 },
  { label: 'Panier', kind: 'expense', per: 'day', cents: 710 },
  { label: 'Trajet', kind: 'expense', per: 'day', cents: 325 },
];

/** How an agency treats a public holiday. `inHours` puts a paid day off among the hours worked. */
const HOLIDAY_WAYS = ['stated', 'stated', 'inHours', 'worked', 'paidUnstated', 'omitted'] as const;

export type Job = ReturnType<typeof drawJob>;

/** One worker's 2026: jobs end to end or with gaps, and now and then a Saturday elsewhere. */
export function drawCareer(random: Random) {
  const jobs = [];
  let from = plus('2026-01-02', random.between(0, 20));
  while (from < '2026-12-20') {
    const job = drawJob(random, `J${jobs.length}`, from, random.pick([4, 12, 30, 60, 120]));
    jobs.push(job);
    const saturday = plus(monday(from), 12);
    if (saturday < job.to && random.chance(0.1))
      jobs.push(drawJob(random, `J${jobs.length}`, saturday, 0));
    from = plus(job.to, random.pick([1, 1, 3, 10, 35]));
  }
  return jobs.filter(({ days }) => days.length > 0);
}

/** A job is an assignment and its renewals, which the agency may or may not name as such. */
function drawJob(random: Random, name: string, from: string, length: number) {
  const contractType: string = length > 0 ? random.pick(TYPES) : 'INTERIM';
  const pieces = [];
  let start = from;
  const renewalOdds = length === 4 ? random.pick([0.3, 0.85]) : 0.3;
  do {
    const end = earlier(plus(start, random.between(length / 2, length)), '2026-12-31');
    pieces.push({ ref: `${name}-${pieces.length}`, from: start, to: end });
    start = plus(end, 1);
  } while (length > 0 && start < '2026-12-20' && random.chance(renewalOdds));

  const last = pieces.at(-1)!;
  const endedBy =
    length > 4 && random.chance(0.2) ? random.pick(['agency', 'client', 'worker', 'hired']) : null;
  const to = endedBy ? random.pick(span(last.from, last.to)) : last.to;
  const rate = random.chance(0.05) ? 1202 : random.between(1251, 1900);
  const raise = random.chance(0.3)
    ? { from: random.pick(span(from, to)), hourlyRateCents: rate + random.between(5, 120) }
    : null;
  const holidays = random.pick(HOLIDAY_WAYS);
  return {
    ...{ name, from, to, pieces, contractType, endedBy, rate, raise, holidays },
    namesRenewals: contractType !== 'INTERIM' || random.chance(0.7),
    premiums: random.some(PREMIUMS, random.pick([0, 1, 2, 4])) as Partial<
      (typeof PREMIUMS)[number]
    >[],
    /** Listed as a sum on each statement. "Panier" then stands for the contract's own. */
    weeklySum: random.chance(0.25)
      ? {
          ...random.pick([
            { label: 'Panier', kind: 'expense' },
            { label: 'Qualité', kind: 'premium' },
          ]),
          cents: random.between(500, 4000),
        }
      : null,
    /** Paid each day, and never sent to Jalon. */
    unsentCents: random.chance(0.06) ? 450 : 0,
    days: drawDays(random, span(from, to), holidays),
  };
}

function drawDays(random: Random, dates: string[], holidays: string) {
  const length = random.pick([
    () => 420,
    () => 468,
    (date: string) => (weekday(date) < 4 ? 480 : 420),
    () => 15 * random.between(24, 40),
    () => random.between(300, 600),
  ]);
  const weekdays = random.pick([1, 0.98]);
  const weekends = random.chance(0.25) ? 0.3 : 0;
  const nights = random.pick([0, 0, 0.3, 1]);
  return dates.flatMap((date) => {
    const isHoliday = HOLIDAYS.includes(date) && holidays !== 'worked';
    if (isHoliday)
      return weekday(date) < 5 ? { date, minutes: 0, nightMinutes: 0, offMinutes: 420 } : [];
    if (date !== dates[0] && !random.chance(weekday(date) < 5 ? weekdays : weekends)) return [];
    const minutes = length(date);
    return { date, minutes, nightMinutes: Math.round(minutes * nights), offMinutes: 0 };
  });
}

/** The bodies that the agency sends for a job. */
export function papersOf(job: Job) {
  return job.pieces.map(({ ref, from, to }, index) => {
    const days = job.days
      .filter(({ date }) => from <= date && date <= to)
      .map(({ offMinutes, ...day }) => ({
        ...day,
        minutes: day.minutes + (job.holidays === 'inHours' ? offMinutes : 0),
        holidayMinutes: job.holidays === 'stated' ? offMinutes : 0,
      }))
      .filter(({ minutes, holidayMinutes }) => minutes + holidayMinutes > 0);
    const isCut = job.endedBy && index === job.pieces.length - 1;
    return {
      ref,
      renews: (job.namesRenewals && job.pieces[index - 1]?.ref) || null,
      title: 'Cariste',
      client: job.name,
      contractType: job.contractType,
      startAt: `${from}T06:00:00.000Z`,
      endAt: to,
      hourlyRateCents: job.rate,
      rates: job.raise ? [job.raise] : [],
      premiums: job.premiums,
      cancellation: isCut ? { by: job.endedBy, lastDay: job.to } : null,
      weeks: [...new Set(days.map(({ date }) => monday(date)))].map((weekStart) => {
        const own = days.filter(({ date }) => monday(date) === weekStart);
        const worked = own.some(({ minutes }) => minutes > 0);
        return { weekStart, days: own, extras: job.weeklySum && worked ? [job.weeklySum] : [] };
      }),
    };
  });
}
