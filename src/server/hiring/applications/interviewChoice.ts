import { z } from 'zod';
import { dayField } from '@shared/api/fields';
import { parseOrRefuse } from '@shared/api/refusals';
import { interviewInputSchema, type InterviewInput } from '@shared/hiring/applications/interview';
import { instantAt, wallClockIn } from '@shared/time';
import { MESSAGE_FIELD, reasonIn } from '../../identity/queue/choices';
import type { Choice } from '../../identity/queue/kind';
import type { Typed } from '../../platform/pages/field';
import { decide } from './decisions';
import type { ApplicationRow } from './tables';

const momentSchema = z.object({ day: dayField, time: z.iso.time({ precision: -1 }) });

const NO_TIME_YET = {
  fr: 'Sans jour, heure ni personne, le candidat lit « Entretien à fixer ».',
  en: 'With no day, time or person, the candidate reads that it is still to be arranged.',
};

function interviewIn(typed: Typed, timeZone: string): InterviewInput | null {
  // The address comes filled in, so it alone does not make an appointment.
  if (!(typed.day ?? typed.time ?? typed.contact ?? typed.bring)) return null;
  const { day, time } = parseOrRefuse(momentSchema, typed);
  return parseOrRefuse(interviewInputSchema, { ...typed, at: instantAt(timeZone, day, time) });
}

/** The desk's form, to invite a candidate or to move their interview. */
export function interviewChoice(
  { id, status, interview }: ApplicationRow,
  timeZone: string,
  usualAddress: string | undefined,
): Choice {
  const [day, time] = interview ? wallClockIn(timeZone, interview.at).split('T') : [];
  const required = status === 'interview';
  const first = required
    ? { fr: 'Fixer l’entretien', en: 'Set the interview’s time' }
    : { fr: 'Proposer un entretien', en: 'Invite to an interview' };
  return {
    name: 'interview',
    label: interview ? { fr: 'Déplacer l’entretien', en: 'Move the interview' } : first,
    fields: [
      {
        name: 'day',
        type: 'date',
        label: { fr: 'Jour', en: 'Day' },
        value: day,
        required,
        hint: required ? undefined : NO_TIME_YET,
      },
      { name: 'time', type: 'time', label: { fr: 'Heure', en: 'Time' }, value: time, required },
      {
        name: 'address',
        label: { fr: 'Adresse', en: 'Address' },
        value: interview?.address ?? usualAddress,
        required,
      },
      {
        name: 'contact',
        label: { fr: 'Personne à demander', en: 'Person to ask for' },
        value: interview?.contact,
        required,
      },
      { name: 'bring', label: { fr: 'À apporter', en: 'What to bring' }, value: interview?.bring },
      MESSAGE_FIELD,
    ],
    decide: (ctx, typed) =>
      decide(ctx, id, {
        status: 'interview',
        reason: reasonIn(typed),
        interview: interviewIn(typed, timeZone),
      }),
  };
}
