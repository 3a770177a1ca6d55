import { and, eq, ne } from 'drizzle-orm';
import { incidentName } from '@shared/work/incidents/wording';
import { MESSAGE_FIELD, noting, reasonIn } from '../../identity/queue/choices';
import { defineQueueKind } from '../../identity/queue/kind';
import { only } from '../../platform/db/rows';
import { withAssignments } from '../assignments/find';
import { markSeen } from './agency';
import { incidents } from './tables';

const DUTY_TO_DECLARE = {
  fr: 'L’employeur a 48 heures pour déclarer un accident du travail à la CPAM.',
  en: 'An employer has 48 hours to declare an accident at work to the CPAM.',
};

const attendance = defineQueueKind({
  name: 'incidents',
  title: { fr: 'Retard ou absence', en: 'Late or absent' },
  role: 'recruiter',
  rank: 'urgent',
  table: incidents,
  waiting: () => and(eq(incidents.status, 'sent'), ne(incidents.kind, 'accident')),
  since: incidents.createdAt,
  sender: { workerRef: incidents.workerRef },
  async describe(incident, format, reader) {
    const { id, occurredAt, assignment } = only(await withAssignments(reader, [incident]));
    return {
      summary: incidentName(incident, format),
      warning: incident.kind === 'accident' ? DUTY_TO_DECLARE : null,
      facts: [
        [{ fr: 'Jour', en: 'Day' }, format.weekdayDate(incident.date)],
        [{ fr: 'Heure', en: 'Time' }, occurredAt && format.time(occurredAt)],
        [{ fr: 'Mission', en: 'Assignment' }, `${assignment.title}, ${assignment.client}`],
        [{ fr: 'Téléphone du site', en: 'Site’s phone' }, assignment.sitePhone],
        [{ fr: 'Ce qui s’est passé', en: 'What happened' }, incident.text],
        [{ fr: 'Témoin', en: 'Witness' }, incident.witness],
      ],
      fileKey: incident.photoKey,
      choices: [
        noting((ctx) => markSeen(ctx, id)),
        {
          name: 'answer',
          label: { fr: 'Répondre', en: 'Answer' },
          fields: [MESSAGE_FIELD],
          decide: (ctx, typed) => markSeen(ctx, id, reasonIn(typed)),
        },
      ],
    };
  },
});

export const incidentQueue = [
  attendance,
  defineQueueKind({
    ...attendance,
    name: 'accidents',
    title: { fr: 'Accident du travail', en: 'Accident at work' },
    role: 'payroll',
    waiting: () => and(eq(incidents.status, 'sent'), eq(incidents.kind, 'accident')),
  }),
];
