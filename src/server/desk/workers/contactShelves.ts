import { eq, ne, not } from 'drizzle-orm';
import { subjectTitle } from '@shared/messages/subject';
import { incidentName } from '@shared/work/incidents/wording';
import { AUTHOR_NAMES, isForPayroll } from '../../messages/queue';
import { messages } from '../../messages/tables';
import { incidents } from '../../work/incidents/tables';
import { dateAndTime } from '../kit/parts';
import { WORDS } from '../kit/words';
import { defineShelf } from './shelf';

const ANSWER = { fr: 'Réponse', en: 'Answer' };

const conversation = defineShelf({
  name: 'messages',
  title: { fr: 'Messages', en: 'Messages' },
  role: 'recruiter',
  table: messages,
  owner: ['profileId', messages.profileId],
  latestBy: messages.createdAt,
  only: not(isForPayroll),
  columns: (ctx) => [
    ['Date', ({ createdAt }) => dateAndTime(ctx, createdAt)],
    ['Type', ({ author }) => AUTHOR_NAMES[author]],
    [{ fr: 'Sujet', en: 'About' }, ({ about }) => about && subjectTitle(about, ctx.format)],
    ['Message', ({ text }) => text],
  ],
  file: ({ attachmentKey }) => ({
    key: attachmentKey,
    name: { fr: 'Fichier joint', en: 'Attached file' },
  }),
});

/** What a person has told the agency, and what it answered. */
export const CONTACT_SHELVES = [
  conversation,
  defineShelf({
    ...conversation,
    name: 'pay-messages',
    title: { fr: 'Messages pour la paie', en: 'Messages for payroll' },
    role: 'payroll',
    only: isForPayroll,
  }),
  defineShelf({
    name: 'incidents',
    title: { fr: 'Retards et absences signalés', en: 'Lateness and absences reported' },
    role: 'recruiter',
    table: incidents,
    owner: ['workerRef', incidents.workerRef],
    latestBy: incidents.createdAt,
    only: ne(incidents.kind, 'accident'),
    columns: (ctx) => [
      ['Date', ({ date }) => ctx.format.date(date)],
      ['Type', (incident) => incidentName(incident, ctx.format)],
      [WORDS.sentOn, ({ createdAt }) => dateAndTime(ctx, createdAt)],
      [ANSWER, ({ reason }) => reason],
    ],
  }),
  defineShelf({
    name: 'accidents',
    title: { fr: 'Accidents', en: 'Accidents' },
    role: 'payroll',
    table: incidents,
    owner: ['workerRef', incidents.workerRef],
    latestBy: incidents.createdAt,
    only: eq(incidents.kind, 'accident'),
    columns: (ctx) => [
      ['Date', ({ occurredAt, createdAt }) => dateAndTime(ctx, occurredAt ?? createdAt)],
      [{ fr: 'Ce qui s’est passé', en: 'What happened' }, ({ text }) => text],
      [{ fr: 'Témoin', en: 'Witness' }, ({ witness }) => witness],
      [ANSWER, ({ reason }) => reason],
    ],
    file: ({ photoKey }) => ({ key: photoKey, name: { fr: 'Photo', en: 'Photo' } }),
  }),
];
