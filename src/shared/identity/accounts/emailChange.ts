import { z } from 'zod';
import { emailField, idField, instantField, text } from '../../api/fields';
import { defineRoutes } from '../../api/route';
import { codeField, sentCodeSchema } from '../codes/code';
import { profileSchema } from './profile';

/** How long a change waits when no code comes from the current address. */
export const EMAIL_CHANGE_HOURS = 72;

const newAddressSchema = z.object({ email: emailField, code: codeField });

export const waitingChangeSchema = z.object({ email: emailField, dueAt: instantField });
export type WaitingChange = z.infer<typeof waitingChangeSchema>;

const waitingChange = {
  path: '/v1/me/email-change',
  access: 'account',
  output: z.object({ waiting: waitingChangeSchema.nullable() }),
} as const;

const keepLinkSchema = z.object({ profileId: idField, signature: text(100) });
export type KeepLink = z.infer<typeof keepLinkSchema>;

const keepPage = {
  path: '/keep-address/:profileId/:signature',
  access: 'public',
  params: keepLinkSchema,
  produces: 'text/html',
} as const;

export const emailChangeRoutes = defineRoutes({
  requestCodes: {
    method: 'POST',
    path: '/v1/me/email/codes',
    access: 'account',
    summary: 'Send one code to the address that I want to use, and another to my current one',
    body: z.object({ email: emailField }),
    output: sentCodeSchema,
  },
  changeNow: {
    method: 'PUT',
    path: '/v1/me/email',
    access: 'account',
    summary: 'Change my address with both codes; the old one is told',
    body: newAddressSchema.extend({ currentCode: codeField }),
    output: profileSchema,
  },
  changeLater: {
    ...waitingChange,
    method: 'PUT',
    summary: `Change my address in ${EMAIL_CHANGE_HOURS} hours, with the new one's code alone`,
    body: newAddressSchema,
  },
  read: { ...waitingChange, method: 'GET', summary: 'Read the change of address that is waiting' },
  cancel: {
    ...waitingChange,
    method: 'DELETE',
    summary: 'Cancel the change of address that is waiting',
  },
  askToKeep: {
    ...keepPage,
    method: 'GET',
    summary: 'A page that offers to cancel a change of address, and changes nothing',
  },
  keep: {
    ...keepPage,
    method: 'POST',
    summary: 'Cancel a change of address, and sign every phone out',
  },
});
