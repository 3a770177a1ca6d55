import { allCommunes, cityByCode, type Commune } from '@server/hiring/cities/communes';
import { haversineKm } from '@shared/geo';
import { CONTRACT_TYPES, type ContractType, type Offer } from '@shared/hiring/offers/offer';
import {
  agencyDay,
  DAY_MS,
  DEFAULT_TIME_ZONE,
  HOUR_MS,
  instantAt,
  shiftDay,
  shiftInstant,
  type Instant,
} from '@shared/time';
import { createRandom, weighted, type Random } from '../random';
import {
  FAMILY_NAMES,
  OPENINGS,
  PERKS,
  PROFILES,
  TASK_HEADINGS,
  TERMS,
  WORKPLACES,
} from './phrases';
import { TRADES, type Trade } from './trades';

const OLDEST_DAYS = 29;
const MONTHLY_HOURS = 151.67;
/** About a kilometre and a half. */
const SCATTER_DEGREES = 0.015;

const CONTRACT_SHARES: Record<ContractType, number> = {
  INTERIM: 48,
  CDI: 24,
  CDD: 12,
  CDI_INT: 5,
  JOB: 5,
  ALTERNANCE: 3,
  APPRENTISSAGE: 3,
};

/** A catalogue opens with welders around Lyon, the first search that anyone tries. */
export const SHOWCASE = { count: 30, title: 'Soudeur', cityCode: '69123', radiusKm: 20 };

export interface Catalogue {
  count: number;
  /** Offers are published over the month before it, some on that very day. */
  now: Instant;
  seed?: number;
}

/** Believable offers, one at a time. The same seed gives the same ones, whatever the count. */
export function* generateOffers({ count, now, seed = 1 }: Catalogue): Generator<Offer> {
  const random = createRandom(seed);
  const anyTrade = weighted(TRADES, ({ share }) => share);
  const anyContract = weighted(CONTRACT_TYPES, (type) => CONTRACT_SHARES[type]);
  const anyTown = townsAmong(allCommunes());
  const centre = cityByCode(SHOWCASE.cityCode)!;
  const showcaseTown = townsAmong(
    allCommunes().filter((town) => haversineKm(town, centre) < SHOWCASE.radiusKm),
  );
  const showcaseTrade = TRADES.find(({ titles }) => titles.includes(SHOWCASE.title))!;
  const today = agencyDay(now);
  const midnight = instantAt(DEFAULT_TIME_ZONE, today);

  for (let index = 0; index < count; index += 1) {
    const inShowcase = index < SHOWCASE.count;
    const trade = inShowcase ? showcaseTrade : anyTrade(random);
    const town = (inShowcase ? showcaseTown : anyTown)(random);
    const contractType = anyContract(random);
    const { firms, shifts } = WORKPLACES[trade.sector];
    const partTime = contractType === 'JOB' || random.chance(0.12);
    yield {
      id: `J${seed}-${String(index + 1).padStart(6, '0')}`,
      title: titleOf(random, trade),
      description: descriptionOf(random, trade, town, contractType),
      company: random.chance(0.7) ? `${random.pick(firms)} ${random.pick(FAMILY_NAMES)}` : null,
      contractType,
      workingTime: partTime ? 'part' : 'full',
      hours: `${random.pick(partTime ? [16, 20, 24, 28] : [35, 35, 37, 39])}\u00a0h par semaine, ${random.pick(shifts)}`,
      sector: trade.sector,
      romeCode: null,
      beginnersWelcome: null,
      licenceRequired: null,
      city: town.name,
      cityCode: town.code,
      postcode: town.postcodes[0]!,
      lat: scatter(random, town.lat),
      lng: scatter(random, town.lng),
      ...payOf(random, trade, contractType, partTime),
      startDate: random.chance(0.6) ? shiftDay(today, random.between(2, 40)) : null,
      publishedAt: publication(random, midnight, now),
      expiresAt: random.chance(0.5)
        ? shiftInstant(midnight, random.between(15, 60) * DAY_MS)
        : null,
    };
  }
}

/** Paris, Lyon and Marseille are listed both whole and by arrondissement, so each counts for half. */
function townsAmong(towns: Commune[]): (random: Random) => Commune {
  return weighted(towns, ({ name, population }) =>
    /^(Paris|Lyon|Marseille)( \d|$)/.test(name) ? population / 2 : population,
  );
}

function scatter(random: Random, degrees: number): number {
  return Number((degrees + (random.next() * 2 - 1) * SCATTER_DEGREES).toFixed(5));
}

function publication(random: Random, midnight: Instant, now: Instant): Instant {
  const daysAgo = random.between(0, OLDEST_DAYS);
  const sinceMidnight =
    daysAgo === 0
      ? random.between(0, Date.parse(now) - Date.parse(midnight))
      : random.between(8 * HOUR_MS, 19 * HOUR_MS);
  return shiftInstant(midnight, sinceMidnight - daysAgo * DAY_MS);
}

function titleOf(random: Random, { titles, specialities }: Trade): string {
  const speciality = random.chance(0.6) ? ` ${random.pick(specialities)}` : '';
  return `${random.pick(titles)}${speciality} (H/F)`;
}

function descriptionOf(
  random: Random,
  trade: Trade,
  town: Commune,
  contractType: ContractType,
): string {
  const setting = random.pick(WORKPLACES[trade.sector].settings);
  const tasks = random.some(trade.tasks, random.between(3, 4)).map((task) => `- ${task}`);
  return [
    `${town.name} (${town.department}). ${random.pick(OPENINGS)} ${setting}. ${random.pick(TERMS[contractType])}`,
    [`${random.pick(TASK_HEADINGS)}\u00a0:`, ...tasks].join('\n'),
    `Le poste demande ${random.pick(trade.needs)}. ${random.pick(PROFILES)}`,
    `Vos avantages\u00a0: ${random.some(PERKS, random.between(2, 3)).join(', ')}.`,
  ].join('\n\n');
}

function payOf(
  random: Random,
  trade: Trade,
  contractType: ContractType,
  partTime: boolean,
): Pick<Offer, 'salaryMinCents' | 'salaryMaxCents' | 'salaryPeriod'> {
  if (['ALTERNANCE', 'APPRENTISSAGE'].includes(contractType) || random.chance(0.2)) {
    return { salaryMinCents: null, salaryMaxCents: null, salaryPeriod: null };
  }
  const salaried = ['CDI', 'CDD'].includes(contractType) && !partTime;
  const [salaryPeriod, hours, step] = salaried
    ? random.pick([
        ['month', MONTHLY_HOURS, 50_00],
        ['year', 12 * MONTHLY_HOURS, 1000_00],
      ] as const)
    : (['hour', 1, 10] as const);
  const rounded = (hourlyCents: number): number => Math.ceil((hourlyCents * hours) / step) * step;
  const least = trade.hourlyCents + random.between(20, 120);
  return {
    salaryMinCents: rounded(least),
    salaryMaxCents: rounded(random.chance(0.6) ? least * 1.15 : least),
    salaryPeriod,
  };
}
