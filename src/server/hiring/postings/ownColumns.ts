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
import { postingSchema, type Posting } from '@shared/hiring/postings/posting';
import { cells, optional, required } from '../../platform/imports';
import { offerFrom } from './posting';

const contractTypeCell = cells.choice<ContractType>({
  CDI: ['permanent'],
  CDD: ['fixed-term', 'saisonnier'],
  CDI_INT: ['CDI intérimaire', 'CDII', 'permanent-temporary'],
  INTERIM: ['mission', 'mission intérimaire', 'temporary'],
  ALTERNANCE: ['professionnalisation', 'work-study'],
  APPRENTISSAGE: ['apprenticeship'],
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
  sales: ['commerce', 'vente'],
  media: ['communication', 'médias'],
  construction: ['BTP', 'bâtiment'],
  hospitality: ['hôtellerie', 'restauration', 'hôtellerie-restauration', 'tourisme'],
  industry: ['industrie'],
  maintenance: ['installation'],
  health: ['santé'],
  services: ['services à la personne'],
  entertainment: ['spectacle'],
  office: ['tertiaire', 'support à l’entreprise'],
  transport: ['logistique', 'transport et logistique'],
  other: ['autre'],
});

const answerCell = cells.choice({
  yes: ['oui', 'true', 'vrai', '1'],
  no: ['non', 'false', 'faux', '0'],
});

function yesOrNoCell(cell: string, header: string): boolean {
  return answerCell(cell, header) === 'yes';
}

/** The fields of `PUT /agency/v1/offers/:id`. */
export const OWN_COLUMNS = {
  id: required(cells.text, 'référence', 'réf', 'identifiant'),
  title: required(cells.line, 'intitulé', 'titre', 'poste'),
  description: required(cells.text, 'descriptif'),
  contractType: required(contractTypeCell, 'contrat', 'type de contrat', 'contract'),
  city: required(cells.text, 'ville', 'commune'),
  postcode: optional(cells.placeCode, 'code postal', 'CP'),
  publishedAt: required(cells.instant, 'date de publication', 'publiée le', 'published'),
  company: optional(cells.line, 'entreprise', 'société'),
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
  salaryPeriod: optional(periodCell, 'période du salaire', 'période'),
  startDate: optional(cells.day, 'date de début', 'début'),
  expiresAt: optional(cells.deadline, 'date d’expiration', 'expire le'),
};

const rowSchema = z.compile(postingSchema.extend(offerParams.shape));

/** Holds a row to the same rules as the API. */
export function checkedOffer(row: Posting & { id: string }, reachKm?: number): Offer {
  const posting = parseOrRefuse(rowSchema, row);
  return offerFrom(posting.id, posting, reachKm);
}
