import { eq, inArray } from 'drizzle-orm';
import type { Format } from '@shared/format';
import { canMove, type ApplicationDecision } from '@shared/hiring/applications/application';
import { employerOf } from '@shared/hiring/offers/wording';
import type { Translated } from '@shared/language';
import { MESSAGE_FIELD, reasonIn } from '../../identity/queue/choices';
import { defineQueueKind, type Card } from '../../identity/queue/kind';
import type { Field } from '../../platform/pages/field';
import { decide } from './decisions';
import { applications, type ApplicationRow } from './tables';

const DECISIONS: { name: ApplicationDecision; label: Translated; fields?: Field[] }[] = [
  {
    name: 'interview',
    label: { fr: 'Proposer un entretien', en: 'Invite to an interview' },
    fields: [MESSAGE_FIELD],
  },
  { name: 'hired', label: { fr: 'Embaucher', en: 'Hire' }, fields: [MESSAGE_FIELD] },
  { name: 'rejected', label: { fr: 'Refuser', en: 'Refuse' }, fields: [MESSAGE_FIELD] },
  { name: 'viewed', label: { fr: 'Marquer comme vue', en: 'Mark as viewed' } },
];

function describe(row: ApplicationRow, format: Format): Card {
  return {
    summary: row.offerSnapshot.title,
    facts: [
      [{ fr: 'Offre', en: 'Offer' }, employerOf(row.offerSnapshot, format)],
      ['Message', row.message],
      [
        { fr: 'Vue le', en: 'Viewed on' },
        row.status === 'viewed' ? format.date(row.updatedAt) : null,
      ],
      [{ fr: 'Réponse de l’agence', en: 'The agency’s answer' }, row.reason],
    ],
    fileKey: row.storageKey,
    choices: DECISIONS.filter(({ name }) => canMove(row.status, name)).map((decision) => ({
      ...decision,
      decide: (ctx, typed) =>
        decide(ctx, row.id, { status: decision.name, reason: reasonIn(typed) }),
    })),
  };
}

const received = defineQueueKind({
  name: 'applications',
  title: { fr: 'Candidature', en: 'Application' },
  role: 'recruiter',
  rank: 'normal',
  table: applications,
  waiting: () => inArray(applications.status, ['sent', 'viewed']),
  since: applications.createdAt,
  sender: { profileId: applications.userId },
  describe,
});

export const applicationQueue = [
  received,
  defineQueueKind({
    ...received,
    name: 'interviews',
    title: { fr: 'En entretien', en: 'At interview' },
    rank: 'followUp',
    waiting: () => eq(applications.status, 'interview'),
  }),
];
