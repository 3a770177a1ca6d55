import {
  SECTORS,
  type ContractType,
  type Offer,
  type SalaryPeriod,
  type WorkingTime,
} from '@shared/hiring/offers/offer';
import { checkPay, ROME_CODE, type PostedPay } from '@shared/hiring/postings/posting';
import { parseEuros } from '@shared/money';
import { cells, optional, required, type RowOf } from '../../platform/imports';
import { cleanText, cleanTitle } from './feedText';
import { checkedOffer } from './ownColumns';
import { offerIdIn } from './sources';

/** The feed's coordinates are those of the commune, or wrong. */
const REACH_KM = 20;

const CONTRACTS = new Map<string, ContractType>([
  ['CDI', 'CDI'],
  ['CDD', 'CDD'],
  ['SAI', 'CDD'],
  ['DDI', 'CDD'],
  ['MIS', 'INTERIM'],
  ['TTI', 'INTERIM'],
  ['DIN', 'CDI_INT'],
]);

/** A liberal profession, a franchise, a sales agency and a business to take over. */
const SELF_EMPLOYED = ['LIB', 'FRA', 'CCE', 'REP'];

/** Experience is not needed (débutant), wished for (souhaitée) or required (exigée). */
const BEGINNERS = new Map([
  ['D', true],
  ['S', false],
  ['E', false],
]);

const PERIODS: Record<string, SalaryPeriod | null> = {
  horaire: 'hour',
  mensuel: 'month',
  annuel: 'year',
  autre: null,
};

const PAY = /^(horaire|mensuel|annuel|autre) de ([\d.,]+) euros(?: à ([\d.,]+) euros)?/i;

function contractType(code: string): ContractType {
  if (SELF_EMPLOYED.includes(code))
    cells.reject(code, {
      fr: 'n’est pas un contrat de travail',
      en: 'is not an employment contract',
    });
  return (
    CONTRACTS.get(code.toUpperCase()) ??
    cells.reject(code, { fr: 'n’est pas un contrat connu', en: 'is not a known contract' })
  );
}

function feedText(cell: string): string {
  return cleanText(cells.text(cell));
}

/** The names of France Travail's API, which its flattened CSV joins with a dot. */
export const FRANCE_TRAVAIL_COLUMNS = {
  id: required(offerIdIn('france-travail')),
  intitule: required((cell) => cleanTitle(cells.text(cell))),
  description: required(feedText),
  dateCreation: required(cells.instant),
  typeContrat: required(contractType),
  natureContrat: optional(cells.text),
  romeCode: optional(cells.text),
  experienceExige: optional(cells.text),
  permis: optional(cells.text),
  dureeTravailLibelle: optional(feedText),
  dureeTravailLibelleConverti: optional(cells.text),
  'entreprise.nom': optional(feedText),
  'salaire.libelle': optional(cells.text),
  'lieuTravail.libelle': required(cells.text),
  'lieuTravail.commune': optional(cells.placeCode),
  'lieuTravail.codePostal': optional(cells.placeCode),
  'lieuTravail.latitude': optional(cells.decimal),
  'lieuTravail.longitude': optional(cells.decimal),
};
type Row = RowOf<typeof FRANCE_TRAVAIL_COLUMNS>;

export const FRANCE_TRAVAIL_MADE_FROM = {
  title: ['intitule'],
  company: ['entreprise.nom'],
  hours: ['dureeTravailLibelle'],
  city: ['lieuTravail.libelle'],
  cityCode: ['lieuTravail.commune'],
  postcode: ['lieuTravail.codePostal'],
  lat: ['lieuTravail.latitude'],
  lng: ['lieuTravail.longitude'],
  publishedAt: ['dateCreation'],
};

export function fromFranceTravail(row: Row): Offer {
  return checkedOffer(
    {
      id: row.id,
      title: row.intitule,
      description: row.description,
      company: row['entreprise.nom'],
      contractType: workStudy(row.natureContrat ?? '') ?? row.typeContrat,
      workingTime: workingTime(row.dureeTravailLibelleConverti ?? row.dureeTravailLibelle ?? ''),
      hours: hours(row.dureeTravailLibelle ?? ''),
      sector: SECTORS['ABCDEFGHIJKLMN'.indexOf(row.romeCode?.[0]?.toUpperCase() ?? '?')],
      romeCode: row.romeCode?.toUpperCase().match(ROME_CODE)?.[0],
      beginnersWelcome: BEGINNERS.get(row.experienceExige ?? ''),
      licenceRequired: licenceRequired(row.permis ?? ''),
      city: row['lieuTravail.libelle'].replace(/ \(Dept\.\)$/, ''),
      cityCode: row['lieuTravail.commune'],
      postcode: row['lieuTravail.codePostal'],
      lat: row['lieuTravail.latitude'],
      lng: row['lieuTravail.longitude'],
      ...pay(row['salaire.libelle'] ?? ''),
      publishedAt: row.dateCreation,
    },
    REACH_KM,
  );
}

function workStudy(nature: string): ContractType | null {
  if (/apprentissage/i.test(nature)) return 'APPRENTISSAGE';
  return /professionnalisation/i.test(nature) ? 'ALTERNANCE' : null;
}

function workingTime(label: string): WorkingTime | null {
  if (/temps partiel/i.test(label)) return 'part';
  return /temps plein/i.test(label) ? 'full' : null;
}

/** The cell lists licences. One that is only wished for counts too, since it decides who is called. */
function licenceRequired(list: string): boolean | null {
  const named = Array.from(list.matchAll(/libelle\W+([^'"]+)/g), ([, name]) => name);
  return named.length === 0 ? null : named.some((name) => name !== 'Aucun permis');
}

/** "temps partiel - 17H30 Travail en 2X8" becomes "17 h 30 par semaine, travail en 2x8". */
function hours(label: string): string {
  return label
    .toLowerCase()
    .replace(/^temps (plein|partiel)( - )?|\bautre$/g, '')
    .replace(
      /^(\d+) ?h(?:00|(\d\d))?(?:\/semaine)?/,
      (_, whole: string, minutes?: string) =>
        `${[whole, 'h', minutes].filter(Boolean).join('\u00a0')} par semaine\n`,
    )
    .split('\n')
    .map((part) => part.trim())
    .filter(Boolean)
    .join(', ');
}

/** Employers mistype it ("Annuel de 12,00 Euros"), and no pay is better than a wrong one. */
function pay(label: string): PostedPay {
  const [, period, least = '', most = least] = PAY.exec(label) ?? [];
  if (!period) return {};
  const read = {
    salaryMinCents: parseEuros(least),
    salaryMaxCents: parseEuros(most),
    salaryPeriod: PERIODS[period.toLowerCase()],
  };
  return checkPay(read) ? {} : read;
}
