import { readFileSync } from 'node:fs';
import type { City } from '@shared/hiring/cities/routes';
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

function parseLine(line: string): Commune {
  const [code = '', name = '', postcodes, population, lat, lng, formerCodes, formerNames] =
    line.split('\t');
  return {
    code,
    name,
    department: code.slice(0, code.startsWith('97') ? 3 : 2),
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

/** A lookup that is built when it is first used. Its answers are most populous first. */
export function communesBy(keysOf: (commune: Commune) => string[]): (key: string) => Commune[] {
  const index = new Map<string, Commune[]>();
  return (wanted) => {
    if (index.size === 0) {
      for (const commune of allCommunes()) {
        for (const key of new Set(keysOf(commune))) {
          if (!index.has(key)) index.set(key, []);
          index.get(key)!.push(commune);
        }
      }
    }
    return index.get(wanted) ?? [];
  };
}

const withCode = communesBy(({ code }) => [code]);
const withFormerCode = communesBy(({ formerCodes }) => formerCodes);

/** By INSEE's code. That of a former commune gives the one that absorbed it. */
export function cityByCode(code: string): Commune | null {
  return withCode(code)[0] ?? withFormerCode(code)[0] ?? null;
}
