import { z } from 'zod';
import { parseOrRefuse } from '@shared/api/refusals';
import type {
  ContractType,
  Offer,
  SalaryPeriod,
  Sector,
  WorkingTime,
} from '@shared/hiring/offers/offer';
import { offerParams } from '@shared/hiring/offers/routes';
import { postingSchema, type PostedPay, type Posting } from '@shared/hiring/postings/posting';
import { cells, optional, required, type RowOf } from '../../platform/imports';
import { offerFrom } from './posting';
import { offerIdIn } from './sources';

export const contractTypeCell = cells.choice<ContractType>({
  CDI: ['contrat à durée indéterminée', 'permanent'],
  CDD: ['contrat à durée déterminée', 'fixed-term', 'saisonnier'],
  CDI_INT: ['CDI intérimaire', 'CDII', 'CDI-I', 'permanent-temporary'],
  INTERIM: [
    'mission',
    'mission intérimaire',
    'mission d’intérim',
    'CTT',
    'contrat de travail temporaire',
    'travail temporaire',
    'contrat de mission',
    'temporary',
  ],
  ALTERNANCE: [
    'contrat de professionnalisation',
    'contrat pro',
    'professionnalisation',
    'work-study',
  ],
  APPRENTISSAGE: ['contrat d’apprentissage', 'apprenticeship'],
  JOB: ['job étudiant', 'short job'],
});

const workingTimeCell = cells.choice<WorkingTime>({
  full: ['full-time', 'temps plein', 'temps complet', 'plein'],
  part: ['part-time', 'temps partiel', 'partiel'],
});

const periodCell = cells.choice<SalaryPeriod>({
  hour: ['hourly', 'heure', 'horaire'],
  month: ['monthly', 'mois', 'mensuel'],
  year: ['yearly', 'an', 'année', 'annuel'],
});

const sectorCell = cells.choice<Sector>({
  agriculture: ['espaces verts'],
  crafts: ['artisanat'],
  finance: ['banque', 'assurance', 'immobilier'],
  sales: ['commerce', 'vente', 'distribution', 'grande distribution'],
  media: ['communication', 'médias'],
  construction: ['BTP', 'bâtiment', 'travaux publics', 'gros œuvre', 'second œuvre'],
  hospitality: ['hôtellerie', 'restauration', 'hôtellerie-restauration', 'tourisme'],
  industry: [
    'industrie',
    'agroalimentaire',
    'agro-alimentaire',
    'production',
    'métallurgie',
    'chimie',
    'plasturgie',
    'pharmaceutique',
    'automobile',
    'aéronautique',
  ],
  maintenance: ['installation'],
  health: ['santé', 'médical', 'paramédical'],
  services: ['services à la personne', 'nettoyage', 'propreté', 'sécurité'],
  entertainment: ['spectacle'],
  office: ['tertiaire', 'administratif', 'comptabilité', 'informatique', 'support à l’entreprise'],
  transport: ['logistique', 'transports', 'transport logistique', 'manutention'],
  other: ['autre'],
});

const answerCell = cells.choice({
  yes: ['oui', 'true', 'vrai', '1'],
  no: ['non', 'false', 'faux', '0'],
});

function yesOrNoCell(cell: string): boolean {
  return answerCell(cell) === 'yes';
}

/** "12,50 €", or "12,50 à 13,20". */
function hourlyRange(cell: string, header: string): PostedPay {
  const [least, most = least] = cell
    .replace(/^de /i, '')
    .split(/ à |[-–]/, 2)
    .map((rate) => cells.hourlyRate(rate.trim(), header));
  return { salaryMinCents: least, salaryMaxCents: most, salaryPeriod: 'hour' };
}

/** The fields of `PUT /agency/v1/offers/:id`. */
export const OWN_COLUMNS = {
  id: required(offerIdIn('agency'), 'référence', 'réf', 'identifiant'),
  title: required(cells.line, 'intitulé', 'titre', 'poste'),
  description: required(cells.text, 'descriptif'),
  contractType: required(contractTypeCell, 'contrat', 'type de contrat', 'contract'),
  city: required(cells.text, 'ville', 'commune'),
  postcode: optional(cells.placeCode, 'code postal', 'CP'),
  publishedAt: optional(cells.instant, 'date de publication', 'publiée le', 'published'),
  company: optional(cells.line, 'entreprise', 'société'),
  client: optional(cells.line),
  workingTime: optional(workingTimeCell, 'temps de travail'),
  hours: optional(cells.text, 'horaires'),
  sector: optional(sectorCell, 'secteur'),
  romeCode: optional((cell) => cells.text(cell).toUpperCase(), 'code ROME', 'ROME'),
  beginnersWelcome: optional(yesOrNoCell, 'débutant accepté', 'débutants acceptés'),
  licenceRequired: optional(yesOrNoCell, 'permis exigé', 'permis obligatoire'),
  cityCode: optional(cells.placeCode, 'code INSEE'),
  lat: optional(cells.decimal, 'latitude'),
  lng: optional(cells.decimal, 'longitude'),
  salaryMinCents: optional(cells.money, 'salaire min', 'salaire minimum'),
  salaryMaxCents: optional(cells.money, 'salaire max', 'salaire maximum'),
  hourlyRateCents: optional(hourlyRange, 'taux horaire', 'taux horaire brut', 'taux'),
  salaryPeriod: optional(periodCell, 'période du salaire', 'période'),
  startDate: optional(cells.day, 'date de début', 'début'),
  expiresAt: optional(cells.deadline, 'date d’expiration', 'expire le'),
};

export const OWN_MADE_FROM = {
  company: ['client'],
  salaryMinCents: ['hourlyRateCents'],
  salaryMaxCents: ['hourlyRateCents'],
  salaryPeriod: ['hourlyRateCents', 'salaryMinCents', 'salaryMaxCents'],
};

const rowSchema = z.compile(postingSchema.extend(offerParams.shape));

/** Holds a row to the same rules as the API. */
export function checkedOffer(row: Posting & { id: string }, reachKm?: number): Offer {
  const posting = parseOrRefuse(rowSchema, row);
  return offerFrom(posting.id, posting, reachKm);
}

/** The date of an offer whose row gives none, until it is written. */
export const UNDATED = '1900-01-01T00:00:00.000Z';

export function fromOwnColumns(row: RowOf<typeof OWN_COLUMNS>): Offer {
  const hasSalary = row.salaryMinCents !== null || row.salaryMaxCents !== null;
  return checkedOffer({
    ...row,
    ...(hasSalary ? null : row.hourlyRateCents),
    company: row.company ?? row.client,
    publishedAt: row.publishedAt ?? UNDATED,
  });
}
