import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import Papa from 'papaparse';
import { offerSchema, type Offer } from '@shared/hiring/offers/offer';

const COLUMNS = offerSchema.keyof().options;

/** Streams offers into a CSV file of our own columns, as `agency offers import` reads it. */
export function writeOffersCsv(file: string, offers: Iterable<Offer>): Promise<void> {
  function* lines(): Generator<string> {
    yield `${COLUMNS.join(',')}\n`;
    for (const offer of offers) yield `${Papa.unparse([COLUMNS.map((name) => offer[name])])}\n`;
  }
  return pipeline(lines, createWriteStream(file));
}
