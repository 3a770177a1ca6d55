import { hash } from 'node:crypto';
import type { Offer } from '@shared/hiring/offers/offer';
import { TRADE_RULES } from '../trades/offerTrades';
import { MEANINGS } from '../words/abbreviations';
import { FRENCH_RULES } from '../words/french';
import { cardFieldsOf } from './cards';
import { WORDINGS } from './conditions';
import { entryOf } from './entry';
import { createLexicon } from './lexicon';
import { TRAITS } from './traits';

/** Its entry shows the form of every column and key. */
const SAMPLE: Offer = {
  id: 'sample',
  title: 'Magasinière cariste (H/F)',
  description: 'Chargement de poids lourds. Débutants acceptés, dès que possible.',
  company: 'Entrepôts du Rhône',
  contractType: 'INTERIM',
  workingTime: 'full',
  hours: '39 h par semaine, en 3x8',
  sector: 'transport',
  romeCode: 'N1101',
  beginnersWelcome: null,
  licenceRequired: null,
  city: 'Lyon',
  cityCode: '69123',
  postcode: '69001',
  // Where sines are exact, and so the same on every machine.
  lat: 0,
  lng: 0,
  salaryMinCents: 2000_00,
  salaryMaxCents: 2200_00,
  salaryPeriod: 'month',
  startDate: null,
  publishedAt: '2026-01-05T08:00:00.000Z',
  expiresAt: null,
};

/**
 * A digest of the lists and rules that entries are made from, and of one entry. It changes by
 * itself when they do, which is how a server knows that the stored index is not its own.
 */
export function indexKind(): string {
  const rules = [...FRENCH_RULES, ...Object.values(WORDINGS)].map(String);
  const sample = [entryOf(SAMPLE, createLexicon()), cardFieldsOf(SAMPLE)];
  return hash('sha256', JSON.stringify([TRAITS, TRADE_RULES, MEANINGS, rules, sample]));
}
