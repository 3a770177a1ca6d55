import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import type { Sector } from '@shared/hiring/offers/offer';

export interface Trade {
  sector: Exclude<Sector, 'other'>;
  /** How often it is advertised, beside the others. */
  share: number;
  hourlyCents: number;
  titles: string[];
  specialities: string[];
  tasks: string[];
  needs: string[];
}

const LISTS = ['titles', 'specialities', 'tasks', 'needs'];

export const TRADES: Trade[] = Papa.parse<Trade>(
  readFileSync(new URL('./trades.csv', import.meta.url), 'utf8'),
  {
    delimiter: ';',
    header: true,
    skipEmptyLines: true,
    dynamicTyping: { share: true, hourlyCents: true },
    transform: (cell, column) => (LISTS.includes(String(column)) ? cell.split('|') : cell),
  },
).data;
