import { dayField, idParams } from '../../api/fields';
import { pageOf } from '../../api/list';
import { defineRoutes } from '../../api/route';
import { storageKeyField } from '../../platform/files/file';
import { documentSchema, slotSchema } from './document';

export const documentRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/documents',
    access: 'account',
    summary: 'List my documents',
    output: pageOf(documentSchema),
  },
  create: {
    method: 'POST',
    path: '/v1/documents',
    access: 'account',
    summary: 'Put an upload in a slot, as a new document that replaces the one there',
    body: slotSchema.extend({
      storageKey: storageKeyField,
      expiresOn: dayField.nullable().default(null),
    }),
    output: documentSchema,
  },
  update: {
    method: 'PATCH',
    path: '/v1/documents/:id',
    access: 'account',
    summary:
      'Set the expiry date. A later one has the document checked again, unless it is rejected',
    params: idParams,
    body: documentSchema.pick({ expiresOn: true }),
    output: documentSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/v1/documents/:id',
    access: 'account',
    summary: 'Delete a document and its file',
    params: idParams,
  },
});
