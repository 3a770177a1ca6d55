import { agencyDocumentRoutes } from '@shared/hiring/documents/agencyRoutes';
import { documentSchema } from '@shared/hiring/documents/document';
import { documentRoutes } from '@shared/hiring/documents/routes';
import type { Domain } from '../../identity/access/domain';
import { serve } from '../../identity/access/serve';
import { decideDocument, listChangedDocuments, readDocument } from './agency';
import { addDocument, listDocuments, removeDocument, setExpiry } from './documents';
import { expiryJob } from './expiry';
import { documentQueue } from './queue';

export const documentsDomain: Domain = {
  endpoints: [
    serve(documentRoutes.list, async (ctx) => ({
      items: await listDocuments(ctx),
      nextCursor: null,
    })),
    serve(documentRoutes.create, addDocument),
    serve(documentRoutes.update, setExpiry),
    serve(documentRoutes.remove, removeDocument),
    serve(agencyDocumentRoutes.list, listChangedDocuments),
    serve(agencyDocumentRoutes.read, readDocument),
    serve(agencyDocumentRoutes.decide, decideDocument),
  ],
  jobs: [expiryJob],
  queue: documentQueue,
  personalData: async (ctx) => ({
    documents: documentSchema.array().parse(await listDocuments(ctx)),
  }),
};
