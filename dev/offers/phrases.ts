import type { ContractType } from '@shared/hiring/offers/offer';
import type { Trade } from './trades';

interface Workplaces {
  /** Followed by a family name, they make an employer. */
  firms: string[];
  settings: string[];
  shifts: string[];
}

const DAYTIME = ['en journée', 'du lundi au vendredi'];
const SHIFTS = ['en journée', 'en 2x8', 'en 3x8', 'en équipe fixe'];
const ROTA = ['selon planning', 'un week-end sur deux', 'sans coupure'];

export const WORKPLACES: Record<Trade['sector'], Workplaces> = {
  agriculture: {
    firms: ['Domaine', 'Pépinières', 'Vergers'],
    settings: ['une exploitation familiale', 'une coopérative de producteurs'],
    shifts: DAYTIME,
  },
  crafts: {
    firms: ['Atelier', 'Manufacture'],
    settings: ['un atelier au savoir-faire reconnu', 'une maison centenaire'],
    shifts: DAYTIME,
  },
  finance: {
    firms: ['Cabinet', 'Groupe'],
    settings: ['une agence de quartier', 'un réseau mutualiste', 'un cabinet indépendant'],
    shifts: DAYTIME,
  },
  sales: {
    firms: ['Comptoir', 'Halles', 'Maison'],
    settings: [
      'une enseigne régionale',
      'un commerce de centre-ville',
      'un distributeur en plein essor',
    ],
    shifts: ['du mardi au samedi', 'selon planning'],
  },
  media: {
    firms: ['Studio', 'Éditions'],
    settings: ['une agence créative', 'un éditeur indépendant'],
    shifts: DAYTIME,
  },
  construction: {
    firms: ['Constructions', 'Bâtiments', 'Entreprise'],
    settings: [
      'une entreprise artisanale',
      'le chantier d’un écoquartier',
      'la réhabilitation d’un lycée',
      'un constructeur de maisons',
    ],
    shifts: DAYTIME,
  },
  hospitality: {
    firms: ['Maison', 'Relais', 'Auberge'],
    settings: [
      'un établissement récemment rénové',
      'une adresse appréciée des habitués',
      'un complexe touristique',
    ],
    shifts: ROTA,
  },
  industry: {
    firms: ['Ateliers', 'Industries', 'Établissements'],
    settings: [
      'une usine moderne',
      'un sous-traitant de premier rang',
      'une PME exportatrice',
      'un atelier à taille humaine',
    ],
    shifts: SHIFTS,
  },
  maintenance: {
    firms: ['Services', 'Techniques', 'Établissements'],
    settings: ['un prestataire multitechnique', 'un atelier bien équipé', 'une agence régionale'],
    shifts: [...DAYTIME, 'avec astreintes'],
  },
  health: {
    firms: ['Clinique', 'Centre', 'Fondation'],
    settings: ['un établissement associatif', 'un pôle de santé', 'une équipe pluridisciplinaire'],
    shifts: ROTA,
  },
  services: {
    firms: ['Services', 'Association', 'Groupe'],
    settings: [
      'une structure de proximité',
      'un acteur de l’économie solidaire',
      'un réseau bien implanté',
    ],
    shifts: ROTA,
  },
  entertainment: {
    firms: ['Productions', 'Théâtre'],
    settings: ['une salle de spectacles', 'un festival'],
    shifts: ['selon la programmation'],
  },
  office: {
    firms: ['Groupe', 'Cabinet', 'Société'],
    settings: ['un siège social', 'une jeune entreprise', 'la filiale d’un groupe européen'],
    shifts: [...DAYTIME, 'dont un jour de télétravail'],
  },
  transport: {
    firms: ['Transports', 'Logistique', 'Messageries'],
    settings: ['une plateforme toute neuve', 'un transporteur familial', 'un dépôt régional'],
    shifts: SHIFTS,
  },
};

export const FAMILY_NAMES =
  `Abrial Arvière Balmont Bastidon Belcastel Bréval Calvaire Cazenove Chantemerle Corbelin Dalbret
  Delorme Escoffan Estrade Fauvel Ferrandier Gaillardon Garrigou Hautefeuille Izard Jaubertie Kerbrat
  Lachenal Lavergne Malaval Marsollier Montagnier Noirot Ollagnier Peyrache Quentel Ravanel Rochebrune
  Sauvestre Tissandier Urvoy Valadier Vernhes Wattiez Ziegler`.split(/\s+/);

export const OPENINGS = [
  'Vous rejoignez',
  'Nous recrutons pour',
  'Venez renforcer',
  'Une place vous attend dans',
];

export const TASK_HEADINGS = ['Vos missions', 'Au quotidien', 'Ce que vous ferez', 'Votre rôle'];

export const TERMS: Record<ContractType, string[]> = {
  INTERIM: [
    'Mission de deux semaines, renouvelable.',
    'Mission de trois mois, avec une embauche possible.',
    'Mission longue, pour un surcroît d’activité.',
  ],
  CDI: ['Il s’agit d’une création de poste.', 'Le poste se libère après un départ à la retraite.'],
  CDD: [
    'Contrat de six mois, pendant un congé parental.',
    'Contrat de quatre mois, pour la haute saison.',
  ],
  CDI_INT: ['En CDI intérimaire, votre salaire est garanti entre deux missions.'],
  ALTERNANCE: ['Contrat de professionnalisation d’un an, avec un tuteur.'],
  APPRENTISSAGE: ['Vous préparez votre diplôme en deux ans, auprès d’un maître d’apprentissage.'],
  JOB: [
    'Quelques jours de renfort, compatibles avec des études.',
    'Un complément de revenu, le temps des vacances.',
  ],
};

export const PROFILES = [
  'Les débutants motivés sont les bienvenus.',
  'Une première expérience est appréciée.',
  'Un binôme vous accompagne la première semaine.',
  'Le poste est ouvert aux personnes en situation de handicap.',
  'Votre sérieux compte plus que votre parcours.',
];

export const PERKS = [
  'titres-restaurant',
  'treizième mois',
  'prime d’assiduité',
  'indemnité de transport',
  'mutuelle familiale',
  'parking gratuit',
  'intéressement',
  'chèques-vacances',
  'forfait mobilité',
  'arrêt de bus à proximité',
];
