import { isPublicHoliday } from '@server/work/wages/holidays';
import type { RouteInput } from '@shared/api/route';
import {
  daysFromTo,
  DEFAULT_TIME_ZONE,
  instantAt,
  isWeekday,
  shiftDay,
  type Day,
  type DayRange,
} from '@shared/time';
import type { agencyAssignmentRoutes } from '@shared/work/assignments/agencyRoutes';
import type { agencyProposalRoutes } from '@shared/work/proposals/agencyRoutes';
import type { Proposal } from '@shared/work/proposals/proposal';

const MORNING = { start: '06:00', end: '13:30', breakMinutes: 30 };
export const NIGHT = { start: '21:00', end: '04:30', breakMinutes: 30 };

export const MEAL = { label: 'Panier repas', kind: 'expense', per: 'day', cents: 680 } as const;

/** The agency's clients, all invented. */
export const SITES = [
  {
    title: 'Cariste CACES 3',
    client: 'Plateforme Sud',
    address: '12 avenue de l’Industrie, 69960 Corbas',
    city: 'Corbas',
    lat: 45.668,
    lng: 4.902,
    contactRole: 'Chef de quai',
    sitePhone: '04 65 71 31 42',
    hourlyRateCents: 1300,
    hours: MORNING,
    premiums: [MEAL],
    description: 'Chargement des semi-remorques et mise en stock des palettes.',
  },
  {
    title: 'Préparateur de commandes',
    client: 'Frais Rhône Logistique',
    address: '48 rue du Dauphiné, 69800 Saint-Priest',
    city: 'Saint-Priest',
    lat: 45.708,
    lng: 4.919,
    contactRole: 'Cheffe d’équipe',
    sitePhone: '04 65 71 08 77',
    hourlyRateCents: 1270,
    hours: NIGHT,
    premiums: [{ label: 'Heures de nuit', kind: 'premium', per: 'nightHour', percent: 20 }, MEAL],
    description: 'Préparation à la commande vocale, filmage et contrôle des palettes.',
  },
  {
    title: 'Agent de quai',
    client: 'Messageries Perrin',
    address: '5 rue des Frères Lumière, 69680 Chassieu',
    city: 'Chassieu',
    lat: 45.729,
    lng: 4.966,
    contactRole: 'Responsable d’exploitation',
    sitePhone: '04 65 71 54 03',
    hourlyRateCents: 1260,
    hours: MORNING,
    premiums: [{ label: 'Prime d’équipe', kind: 'premium', per: 'day', cents: 450 }],
    description: 'Tri des colis, scan et chargement des tournées du matin.',
  },
  {
    title: 'Magasinier cariste',
    client: 'Ateliers Morel',
    address: '27 avenue Lionel Terray, 69330 Meyzieu',
    city: 'Meyzieu',
    lat: 45.773,
    lng: 5.028,
    contactRole: 'Responsable du magasin',
    sitePhone: '04 65 71 66 19',
    hourlyRateCents: 1340,
    hours: MORNING,
    premiums: [],
    description: 'Réception des pièces, approvisionnement des lignes et inventaires.',
  },
] as const;
export type Site = (typeof SITES)[number];

export function siteOf({ client }: { client: string }): Site {
  return SITES.find((site) => site.client === client) ?? SITES[0];
}

export function proposalAt(
  { title, client, city, lat, lng, hourlyRateCents, description, hours, premiums }: Site,
  { from, to }: DayRange,
  deadline: Day,
): RouteInput<typeof agencyProposalRoutes.put>['body'] {
  return {
    ...{ title, client, city, lat, lng, hourlyRateCents, description },
    startDate: from,
    endDate: to,
    premiums: [...premiums],
    shifts: daysFromTo(from, to)
      .filter((date) => isWeekday(date) && !isPublicHoliday(null, date))
      .map((date) => ({ date, ...hours })),
    respondBy: instantAt(DEFAULT_TIME_ZONE, deadline, '18:00'),
  };
}

export function assignmentConfirming(
  proposal: Proposal,
): RouteInput<typeof agencyAssignmentRoutes.put>['body'] {
  const { ref, title, client, city, contractType, hourlyRateCents, startDate, endDate } = proposal;
  const { address, lat, lng, contactRole, sitePhone, hours } = siteOf(proposal);
  return {
    ...{ title, client, city, contractType, hourlyRateCents },
    ...{ address, lat, lng, contactRole, sitePhone },
    proposalRef: ref,
    premiums: proposal.premiums,
    shifts: proposal.shifts,
    startAt: instantAt(DEFAULT_TIME_ZONE, startDate, hours.start),
    endAt: endDate ?? shiftDay(startDate, 25),
    equipment: ['Chaussures de sécurité', 'Gilet haute visibilité', 'Gants de manutention'],
    documentsToBring: ['Pièce d’identité', 'CACES R489', 'Attestation de visite médicale'],
    checklist: [
      'Repérer le trajet',
      'Lire le livret de sécurité',
      'Retirer le badge à l’accueil',
    ].map((label) => ({ label })),
  };
}
