import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { MINUTE_MS } from '@shared/time';
import type { Content } from './endpoint';

/**
 * The system takes megabytes of a download at a time, then shows no progress while a slow phone
 * reads them. This much silence still allows 5 KB a second.
 */
const READING_MS = 15 * MINUTE_MS;

export function send(reply: FastifyReply, content: Content | null): FastifyReply {
  if (!content) return reply.code(204).send();
  if (content.fileName) {
    reply.header('content-disposition', contentDisposition(content.fileName));
    waitForSlowReader(reply);
  }
  if (content.location) reply.header('location', content.location);
  if (content.sizeBytes) reply.header('content-length', content.sizeBytes);
  return reply.code(content.status).type(content.type).send(content.body);
}

function waitForSlowReader({ raw, request: { socket } }: FastifyReply): void {
  socket.setTimeout(READING_MS);
  // Node goes back to its short limit once the system has the last byte, which the phone may not.
  raw.once('finish', () => socket.setTimeout(READING_MS));
}
