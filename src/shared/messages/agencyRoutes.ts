import { z } from 'zod';
import { decisionRoutes } from '../api/agencyRoutes';
import { idField, instantField } from '../api/fields';
import { defineRoutes } from '../api/route';
import { profileSchema } from '../identity/accounts/profile';
import { messageSchema, messageTextField } from './message';

const receivedMessageSchema = messageSchema.extend({
  /** Whose conversation it is in. */
  account: profileSchema.pick({
    id: true,
    email: true,
    firstName: true,
    lastName: true,
    phone: true,
  }),
  /** The worker that the account was linked to when it was written. */
  workerRef: z.string().nullable(),
  /** The message that one of the agency's answers. */
  answersId: idField.nullable(),
  updatedAt: instantField,
});
export type ReceivedMessage = z.infer<typeof receivedMessageSchema>;

const routes = decisionRoutes('messages', ['closed'], receivedMessageSchema);

export const agencyMessageRoutes = defineRoutes({
  ...routes,
  answer: {
    ...routes.read,
    method: 'POST',
    path: `${routes.read.path}/answer`,
    summary: 'Answer a message; the result is the message that this adds to the conversation',
    body: z.object({ answer: messageTextField }),
  },
});
