import { and, eq } from 'drizzle-orm';
import { agencyMessageRoutes } from '@shared/messages/agencyRoutes';
import { messageRoutes } from '@shared/messages/routes';
import type { Domain } from '../identity/access/domain';
import { serve } from '../identity/access/serve';
import { attachedFile } from '../identity/files/attach';
import { answerMessage, closeMessage, listMessageChanges, readMessage } from './agency';
import { exportMessages, isShownTo, readConversation } from './conversation';
import { messageQueue } from './queue';
import { sendMessage } from './sending';
import { messages } from './tables';

export const messagesDomain: Domain = {
  endpoints: [
    serve(messageRoutes.list, (ctx, { query }) => readConversation(ctx, query.cursor)),
    serve(messageRoutes.send, (ctx, { body }) => sendMessage(ctx, body)),
    serve(messageRoutes.attachment, (ctx, { params }) =>
      attachedFile(
        ctx,
        messages.attachmentKey,
        and(eq(messages.id, params.id), isShownTo(ctx.profile)),
      ),
    ),
    serve(agencyMessageRoutes.list, (ctx, { query }) => listMessageChanges(ctx, query)),
    serve(agencyMessageRoutes.read, (ctx, { params }) => readMessage(ctx, params.id)),
    serve(agencyMessageRoutes.decide, (ctx, { params }) => closeMessage(ctx, params.id)),
    serve(agencyMessageRoutes.answer, (ctx, { params, body }) =>
      answerMessage(ctx, params.id, body.answer),
    ),
  ],
  queue: messageQueue,
  personalData: async (ctx) => ({ messages: await exportMessages(ctx) }),
};
