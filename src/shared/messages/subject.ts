import { z } from 'zod';
import { idField } from '../api/fields';
import type { Format } from '../format';
import type { Translated } from '../language';

export const SUBJECT_KINDS = [
  'application',
  'proposal',
  'assignment',
  'contract',
  'statement',
  'salary',
] as const;
export type SubjectKind = (typeof SUBJECT_KINDS)[number];

/** The record that a message is about. */
export const subjectKeySchema = z.object({ kind: z.enum(SUBJECT_KINDS), id: idField });
export type SubjectKey = z.infer<typeof subjectKeySchema>;

export const subjectSchema = subjectKeySchema.extend({
  /** A statement's Monday, a salary's month, or else the job's title. */
  name: z.string(),
});
export type Subject = z.infer<typeof subjectSchema>;

const KIND_NAMES: Record<SubjectKind, Translated> = {
  application: { fr: 'Candidature', en: 'Application' },
  proposal: { fr: 'Proposition', en: 'Proposal' },
  assignment: { fr: 'Mission', en: 'Assignment' },
  contract: { fr: 'Contrat', en: 'Contract' },
  statement: { fr: 'Relevé d’heures', en: 'Statement' },
  salary: { fr: 'Paie', en: 'Salary' },
};

/** "Paie · janvier 2027". */
export function subjectTitle({ kind, name }: Subject, format: Format): string {
  const word = kind === 'statement' ? format.date : kind === 'salary' ? format.month : String;
  return `${KIND_NAMES[kind][format.language]} · ${word(name)}`;
}
