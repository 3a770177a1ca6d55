import { eq, inArray } from 'drizzle-orm';
import { OFFER_WORDS } from '@shared/hiring/offers/wording';
import { canAdvance } from '@shared/hiring/openApplications/openApplication';
import { MESSAGE_FIELD, reasonIn } from '../../identity/queue/choices';
import { defineQueueKind } from '../../identity/queue/kind';
import { decide } from './decisions';
import { openApplications } from './tables';

const DECISIONS = [
  { name: 'shortlisted', label: { fr: 'Retenir', en: 'Shortlist' } },
  { name: 'closed', label: { fr: 'Classer', en: 'Close' } },
] as const;

const TRANSPORTS = {
  car: { fr: 'En voiture', en: 'By car' },
  scooter: { fr: 'En deux-roues', en: 'On two wheels' },
  transit: { fr: 'En transports en commun', en: 'By public transport' },
  foot: { fr: 'À pied', en: 'On foot' },
};

const STARTS = {
  now: { fr: 'Tout de suite', en: 'Right away' },
  month: { fr: 'Dans un mois', en: 'In a month' },
  later: { fr: 'Plus tard', en: 'Later' },
};

const received = defineQueueKind({
  name: 'open-applications',
  title: { fr: 'Candidature spontanée', en: 'Open application' },
  role: 'recruiter',
  rank: 'normal',
  table: openApplications,
  waiting: () => inArray(openApplications.status, ['sent', 'viewed']),
  since: openApplications.createdAt,
  sender: { profileId: openApplications.userId },
  describe: ({ id, status, wishes, message, cv }, { language, distance, money }) => ({
    summary: wishes.trades.join(', ') || { fr: 'Tout métier', en: 'Any trade' },
    facts: [
      [
        { fr: 'Autour de', en: 'Around' },
        wishes.location && `${wishes.location}, ${distance(wishes.radiusKm)}`,
      ],
      [{ fr: 'Se déplace', en: 'Gets around' }, wishes.transport && TRANSPORTS[wishes.transport]],
      [{ fr: 'Peut commencer', en: 'Can start' }, wishes.start && STARTS[wishes.start]],
      [
        OFFER_WORDS[language].hours,
        wishes.workingTime && OFFER_WORDS[language].workingTimes[wishes.workingTime],
      ],
      [
        { fr: 'Taux horaire souhaité', en: 'Hourly rate wanted' },
        wishes.minHourlyCents ? money(wishes.minHourlyCents) : null,
      ],
      ['Message', message],
    ],
    fileKey: cv?.storageKey,
    choices: DECISIONS.filter(({ name }) => canAdvance(status, name)).map((decision) => ({
      ...decision,
      fields: [MESSAGE_FIELD],
      decide: (ctx, typed) => decide(ctx, id, { status: decision.name, reason: reasonIn(typed) }),
    })),
  }),
});

export const openApplicationQueue = [
  received,
  defineQueueKind({
    ...received,
    name: 'shortlist',
    title: { fr: 'Profil retenu', en: 'Shortlisted' },
    rank: 'followUp',
    waiting: () => eq(openApplications.status, 'shortlisted'),
  }),
];
