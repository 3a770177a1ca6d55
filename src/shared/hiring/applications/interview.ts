import { z } from 'zod';
import { instantField, line, text } from '../../api/fields';

export const MAX_NOTE_LENGTH = 500;

const INTERVIEW_ANSWERS = ['confirmed', 'changeRequested'] as const;

export const interviewInputSchema = z.object({
  at: instantField,
  address: line(300),
  /** Whom to ask for. */
  contact: line(),
  /** What to bring. */
  bring: text(500).nullable().default(null),
});
export type InterviewInput = z.infer<typeof interviewInputSchema>;

export const interviewSchema = interviewInputSchema.extend({
  answer: z.enum(['pending', ...INTERVIEW_ANSWERS]),
  /** When the candidate could come instead. */
  note: z.string().nullable(),
});
export type Interview = z.infer<typeof interviewSchema>;

export const interviewAnswerSchema = z.object({
  /** The time that the candidate was shown, so that nobody confirms one that they have not seen. */
  at: instantField,
  answer: z.enum(INTERVIEW_ANSWERS),
  note: text(MAX_NOTE_LENGTH).nullish(),
});
export type InterviewAnswer = z.infer<typeof interviewAnswerSchema>;

/** A confirmation holds for as long as the time and the place do. */
export function arrange(sent: InterviewInput, earlier: Interview | null): Interview {
  const holds =
    earlier?.answer === 'confirmed' && earlier.at === sent.at && earlier.address === sent.address;
  return { ...sent, answer: holds ? 'confirmed' : 'pending', note: null };
}

export function isSameInterview(sent: InterviewInput, earlier: Interview | null): boolean {
  return interviewInputSchema.keyof().options.every((field) => sent[field] === earlier?.[field]);
}
