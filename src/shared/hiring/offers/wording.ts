import type { Format } from '../../format';
import type { Translated } from '../../language';
import type { ContractType, OfferCard, SalaryPeriod, Sector, WorkingTime } from './offer';

type OfferWords = {
  confidential: string;
  contractTypes: Record<ContractType, string>;
  workingTimes: Record<WorkingTime, string>;
  sectors: Record<Sector, string>;
  contractType: string;
  pay: string;
  hours: string;
  startDate: string;
  description: string;
};

/** What the app, the desk and an offer's public page all say. */
export const OFFER_WORDS: Translated<OfferWords> = {
  en: {
    confidential: 'Confidential',
    contractTypes: {
      CDI: 'Permanent',
      CDD: 'Fixed-term',
      CDI_INT: 'Permanent-temporary',
      INTERIM: 'Temporary',
      ALTERNANCE: 'Work-study',
      APPRENTISSAGE: 'Apprenticeship',
      JOB: 'Short job',
    },
    workingTimes: { full: 'Full-time', part: 'Part-time' },
    sectors: {
      agriculture: 'Farming and nature',
      crafts: 'Arts and crafts',
      finance: 'Banking and property',
      sales: 'Retail and sales',
      media: 'Communication and media',
      construction: 'Construction',
      hospitality: 'Hospitality and leisure',
      industry: 'Industry',
      maintenance: 'Maintenance',
      health: 'Health',
      services: 'Personal and public services',
      entertainment: 'Entertainment',
      office: 'Office and IT',
      transport: 'Transport and logistics',
      other: 'Other',
    },
    contractType: 'Contract type',
    pay: 'Gross pay',
    hours: 'Hours',
    startDate: 'Start date',
    description: 'The job',
  },
  fr: {
    confidential: 'Confidentiel',
    contractTypes: {
      CDI: 'CDI',
      CDD: 'CDD',
      CDI_INT: 'CDI intérimaire',
      INTERIM: 'Intérim',
      ALTERNANCE: 'Alternance',
      APPRENTISSAGE: 'Apprentissage',
      JOB: 'Petit job',
    },
    workingTimes: { full: 'Temps plein', part: 'Temps partiel' },
    sectors: {
      agriculture: 'Agriculture et nature',
      crafts: 'Artisanat d’art',
      finance: 'Banque et immobilier',
      sales: 'Commerce et vente',
      media: 'Communication et médias',
      construction: 'BTP',
      hospitality: 'Hôtellerie, restauration, loisirs',
      industry: 'Industrie',
      maintenance: 'Maintenance',
      health: 'Santé',
      services: 'Services à la personne et collectivités',
      entertainment: 'Spectacle',
      office: 'Bureau et informatique',
      transport: 'Transport et logistique',
      other: 'Autre',
    },
    contractType: 'Type de contrat',
    pay: 'Salaire brut',
    hours: 'Horaires',
    startDate: 'Début',
    description: 'Le poste',
  },
};

const PERIODS: Translated<Record<SalaryPeriod, string>> = {
  en: { hour: '/h', month: '/month', year: '/year' },
  fr: { hour: '/h', month: '/mois', year: '/an' },
};
const UP_TO: Translated = { en: 'Up to', fr: 'Jusqu’à' };

/** "Confidentiel · Vénissieux". */
export function employerOf({ company, city }: OfferCard, { language }: Format): string {
  return `${company ?? OFFER_WORDS[language].confidential} · ${city}`;
}

/** "14,50–16 € /h", "Jusqu’à 2 300 € /mois". Null if the offer gives no pay. */
export function payOf(offer: OfferCard, { language, money }: Format): string | null {
  const { salaryMinCents, salaryMaxCents, salaryPeriod } = offer;
  const bounds = [...new Set([salaryMinCents, salaryMaxCents])].filter((cents) => cents !== null);
  if (bounds.length === 0) return null;
  const amount = bounds.map(money).join('–').replace(/\s€–/, '–');
  const rate = salaryPeriod ? `${amount}\u00a0${PERIODS[language][salaryPeriod]}` : amount;
  return salaryMinCents === null ? `${UP_TO[language]} ${rate}` : rate;
}

/** "Temps partiel · 24 h, le matin". Empty if the offer says nothing of it. */
export function hoursOf({ workingTime, hours }: OfferCard, { language }: Format): string {
  const time = workingTime && OFFER_WORDS[language].workingTimes[workingTime];
  return [time, hours].filter(Boolean).join(' · ');
}
