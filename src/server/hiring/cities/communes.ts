import { readFileSync } from 'node:fs';
import type { City } from '@shared/hiring/cities/city';
import { lookup } from './lookup';
import { nameKey } from './nameKey';

export interface Commune extends City {
  postcodes: string[];
  population: number;
  /** The `nameKey` of its name, then of each commune that it has absorbed. */
  keys: string[];
  formerCodes: string[];
}

// The build copies this file beside the bundle, so one relative address serves both.
const FILE = new URL('./communes.tsv', import.meta.url);

let loaded: Commune[] | undefined;

/** Every commune and arrondissement, most populous first. */
export function allCommunes(): Commune[] {
  return (loaded ??= readFileSync(FILE, 'utf8').trimEnd().split(/\r?\n/).slice(1).map(parseLine));
}

/** The department in a commune's INSEE code. */
export function departmentOf(cityCode: string): string {
  return cityCode.slice(0, cityCode.startsWith('97') ? 3 : 2);
}

function parseLine(line: string): Commune {
  const [code = '', name = '', postcodes, population, lat, lng, formerCodes, formerNames] =
    line.split('\t');
  return {
    kind: 'commune',
    code,
    name,
    department: departmentOf(code),
    lat: Number(lat),
    lng: Number(lng),
    postcodes: listIn(postcodes),
    population: Number(population),
    keys: [name, ...listIn(formerNames)].map(nameKey),
    formerCodes: listIn(formerCodes),
  };
}

function listIn(cell: string | undefined): string[] {
  return cell ? cell.split('|') : [];
}

const withCode = lookup(allCommunes, ({ code }) => [code]);
const withFormerCode = lookup(allCommunes, ({ formerCodes }) => formerCodes);

/** By INSEE's code. That of a former commune gives the one that absorbed it. */
export function cityByCode(code: string): Commune | null {
  return withCode(code)[0] ?? withFormerCode(code)[0] ?? null;
}
