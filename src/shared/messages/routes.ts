import { idParams } from '../api/fields';
import { pageOf, pageQuery } from '../api/list';
import { defineRoutes } from '../api/route';
import { storedFileSchema } from '../platform/files/file';
import { messageInputSchema, messageSchema } from './message';

export const messageRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/messages',
    access: 'account',
    summary: 'Read my conversation with the agency, pay queries included, latest first',
    query: pageQuery,
    output: pageOf(messageSchema),
  },
  send: {
    method: 'POST',
    path: '/v1/messages',
    access: 'account',
    summary: 'Write to the agency',
    body: messageInputSchema,
    output: messageSchema,
  },
  attachment: {
    method: 'GET',
    path: '/v1/messages/:id/attachment',
    access: 'account',
    summary: 'Read the name and the key of a message’s file',
    params: idParams,
    output: storedFileSchema,
  },
});
