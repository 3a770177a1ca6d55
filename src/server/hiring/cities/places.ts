import type { City } from '@shared/hiring/cities/city';
import { allCommunes, cityByCode, type Commune } from './communes';
import { lookup } from './lookup';
import { nameKey } from './nameKey';
import { DEPARTMENTS, REGIONS } from './regions';
import { WORK_AREAS } from './workAreas';

/** Anywhere that someone may look for work. */
export interface Place extends City {
  /** What a department or a region covers. Null for a point. */
  departments: string[] | null;
  /** The `nameKey` of each name that it goes by. */
  names: string[];
  /** Those of the communes that it has absorbed. */
  formerNames: string[];
  /** The numbers that name it: a commune's postcodes, a department's code. */
  numbers: string[];
  /** How many people may mean it. For a commune, its population. */
  renown: number;
}

const WORK_AREA_RENOWN = 30_000;
/** Most people name a town, not its area: "Vienne" is the town before it is the department. */
const AREA_SHARE = 1 / 20;
const PARIS = '75';

/** People leave out the article of Le Havre and La Rochelle. */
function withAndWithoutArticle(key: string): string[] {
  return [...new Set([key, key.replace(/^(l|le|la|les) /, '')])];
}

function keysOf(names: string[]): string[] {
  return names.map(nameKey).flatMap(withAndWithoutArticle);
}

function fromCommune(commune: Commune): Place {
  const { kind, code, name, department, lat, lng, keys } = commune;
  return {
    kind,
    code,
    name,
    department,
    lat,
    lng,
    departments: null,
    names: withAndWithoutArticle(keys[0]!),
    formerNames: keys.slice(1),
    numbers: commune.postcodes,
    renown: commune.population,
  };
}

function workAreas(): Place[] {
  return WORK_AREAS.map(([code, department, lat, lng, ...names]) => ({
    kind: 'workArea',
    code,
    name: names[0]!,
    department,
    lat,
    lng,
    departments: null,
    names: keysOf(names),
    formerNames: [],
    numbers: [],
    renown: WORK_AREA_RENOWN,
  }));
}

const communesIn = lookup(allCommunes, ({ department }) => [department]);

function extentOf(departments: string[]): Pick<Place, 'departments' | 'lat' | 'lng' | 'renown'> {
  const communes = departments.flatMap(communesIn);
  const { lat, lng } = communes.reduce((a, b) => (b.population > a.population ? b : a));
  const people = communes.reduce((sum, { population }) => sum + population, 0);
  return { departments, lat, lng, renown: people * AREA_SHARE };
}

function departments(): Place[] {
  return DEPARTMENTS.map(({ code, name }) => ({
    ...extentOf([code]),
    kind: 'department',
    code,
    name,
    department: code,
    // By name, it would be a second Paris beside the town.
    names: code === PARIS ? [] : keysOf([name]),
    formerNames: [],
    numbers: [code.toLowerCase()],
  }));
}

function regions(): Place[] {
  return REGIONS.map((region) => ({
    ...extentOf(region.departments),
    kind: 'region',
    code: `R${region.code}`,
    name: region.names[0]!,
    department: '',
    names: keysOf(region.names),
    formerNames: [],
    numbers: [],
  }));
}

function otherThanCommunes(): Place[] {
  return [...workAreas(), ...departments(), ...regions()];
}

let listed: Place[] | undefined;

/** Best known first. */
export function allPlaces(): Place[] {
  return (listed ??= [...allCommunes().map(fromCommune), ...otherThanCommunes()].sort(
    (a, b) => b.renown - a.renown,
  ));
}

const otherWithCode = lookup(otherThanCommunes, ({ code }) => [code]);

export function placeByCode(code: string): Place | null {
  const commune = cityByCode(code);
  return commune ? fromCommune(commune) : (otherWithCode(code)[0] ?? null);
}
