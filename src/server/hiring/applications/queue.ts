import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Format } from '@shared/format';
import { canMove, type ApplicationDecision } from '@shared/hiring/applications/application';
import type { Interview } from '@shared/hiring/applications/interview';
import { employerOf } from '@shared/hiring/offers/wording';
import type { Translated } from '@shared/language';
import { MESSAGE_FIELD, reasonIn } from '../../identity/queue/choices';
import { defineQueueKind, type Card, type Choice } from '../../identity/queue/kind';
import type { Context } from '../../platform/context';
import type { Field } from '../../platform/pages/field';
import { decide } from './decisions';
import { interviewChoice } from './interviewChoice';
import { applications, type ApplicationRow } from './tables';

const DECISIONS: { name: ApplicationDecision; label: Translated; fields?: Field[] }[] = [
  { name: 'hired', label: { fr: 'Embaucher', en: 'Hire' }, fields: [MESSAGE_FIELD] },
  { name: 'rejected', label: { fr: 'Refuser', en: 'Refuse' }, fields: [MESSAGE_FIELD] },
  { name: 'viewed', label: { fr: 'Marquer comme vue', en: 'Mark as viewed' } },
];

const ANSWER_NAMES: Record<Interview['answer'], Translated> = {
  pending: { fr: 'Pas encore de réponse', en: 'No answer yet' },
  confirmed: { fr: 'A confirmé', en: 'Has confirmed' },
  changeRequested: { fr: 'Demande un autre horaire', en: 'Asks for another time' },
};

function interviewFacts(
  { at, contact, answer, note }: Interview,
  format: Format,
): NonNullable<Card['facts']> {
  return [
    [
      { fr: 'Entretien', en: 'Interview' },
      `${format.weekdayDate(at)}, ${format.time(at)} · ${contact}`,
    ],
    [{ fr: 'Réponse du candidat', en: 'The candidate’s answer' }, ANSWER_NAMES[answer]],
    [{ fr: 'Ses disponibilités', en: 'When they can come' }, note],
  ];
}

function describe(row: ApplicationRow, format: Format, { settings }: Context): Card {
  const decisions = DECISIONS.filter(({ name }) => canMove(row.status, name)).map(
    (decision): Choice => ({
      ...decision,
      decide: (ctx, typed) =>
        decide(ctx, row.id, { status: decision.name, reason: reasonIn(typed) }),
    }),
  );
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
      ...(row.interview ? interviewFacts(row.interview, format) : []),
    ],
    fileKey: row.storageKey,
    choices: [interviewChoice(row, format.timeZone, settings.AGENCY_ADDRESS), ...decisions],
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
    name: 'interviews-to-move',
    title: { fr: 'Entretien à déplacer', en: 'Interview to move' },
    rank: 'urgent',
    waiting: () =>
      and(
        eq(applications.status, 'interview'),
        sql`${applications.interview} ->> 'answer' = 'changeRequested'`,
      ),
    since: applications.updatedAt,
  }),
  defineQueueKind({
    ...received,
    name: 'interviews',
    title: { fr: 'En entretien', en: 'At interview' },
    rank: 'followUp',
    waiting: () => eq(applications.status, 'interview'),
  }),
];
