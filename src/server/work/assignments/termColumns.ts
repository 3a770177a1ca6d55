import { payRulesSchema } from '@shared/work/wages/rules';
import { contractTypeCell } from '../../hiring/postings/ownColumns';
import { cells, filledIn, optional, required } from '../../platform/imports';
import { PREMIUM_COLUMNS } from './premiumCells';
import { shiftsCell } from './shiftCells';

const PAY_RULES = payRulesSchema.keyof().options;

/** The columns that assignments and proposals share. */
export const TERM_COLUMNS = {
  title: required(cells.line, 'poste', 'intitulé', 'titre', 'emploi'),
  client: required(cells.line, 'entreprise', 'société', 'entreprise utilisatrice'),
  contractType: optional(contractTypeCell, 'type de contrat', 'contrat'),
  hourlyRateCents: required(cells.hourlyRate, 'taux horaire', 'taux', 'rate'),
  postcode: optional(cells.placeCode, 'code postal', 'CP'),
  lat: optional(cells.decimal, 'latitude'),
  lng: optional(cells.decimal, 'longitude'),
  shifts: optional(shiftsCell, 'horaires', 'planning'),
  ...PREMIUM_COLUMNS,
  ...Object.fromEntries(PAY_RULES.map((rule) => [`payRules.${rule}`, optional(cells.decimal)])),
};

export const TERMS_MADE_FROM = { premiums: Object.keys(PREMIUM_COLUMNS) };

export function payRulesIn(row: Record<string, unknown>): Record<string, unknown> {
  return filledIn(Object.fromEntries(PAY_RULES.map((rule) => [rule, row[`payRules.${rule}`]])));
}
