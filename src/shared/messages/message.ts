import { z } from 'zod';
import { idField, instantField, text } from '../api/fields';
import { storageKeyField } from '../platform/files/file';
import { subjectKeySchema, subjectSchema } from './subject';

export const AUTHORS = ['user', 'agency'] as const;

/** `open` waits for the agency. `closed` needs no answer, as the agency's own messages do not. */
export const MESSAGE_STATUSES = ['open', 'answered', 'closed'] as const;

export const MAX_TEXT_LENGTH = 2000;
export const messageTextField = text(MAX_TEXT_LENGTH).min(1);

export const messageInputSchema = z.object({
  /** It may be empty if there is a file. */
  text: text(MAX_TEXT_LENGTH),
  attachmentKey: storageKeyField.nullish(),
  about: subjectKeySchema.nullish(),
});
export type MessageInput = z.infer<typeof messageInputSchema>;

export const messageSchema = z.object({
  id: z.string(),
  author: z.enum(AUTHORS),
  text: z.string(),
  attachmentKey: idField.nullable(),
  attachmentName: z.string().nullable(),
  about: subjectSchema.nullable(),
  status: z.enum(MESSAGE_STATUSES),
  createdAt: instantField,
});
export type Message = z.infer<typeof messageSchema>;
