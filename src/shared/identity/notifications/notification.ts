import { z } from 'zod';
import { idField, instantField } from '../../api/fields';
import { LANGUAGES } from '../../language';
import { TOPICS } from './topics';

const wordingSchema = z.object({ title: z.string(), body: z.string() });
export type Wording = z.infer<typeof wordingSchema>;

export const notificationSchema = z.object({
  id: idField,
  topic: z.enum(TOPICS),
  /** The screen that it opens, as a deep link's path. */
  link: z.string(),
  wording: z.record(z.enum(LANGUAGES), wordingSchema),
  createdAt: instantField,
  readAt: instantField.nullable(),
});
export type Notification = z.infer<typeof notificationSchema>;

/** A topic's toggle says whether it is also sent by e-mail. The inbox receives everything. */
export const TOGGLES = [...TOPICS, 'sms'] as const;
export type Toggle = (typeof TOGGLES)[number];
export type Toggles = Record<Toggle, boolean>;

export const DEFAULT_TOGGLES: Toggles = {
  alerts: true,
  applications: true,
  documents: true,
  messages: true,
  assignments: true,
  contracts: true,
  pay: true,
  sms: false,
};
