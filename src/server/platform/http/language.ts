import type { FastifyRequest } from 'fastify';
import { preferredLanguage, type Language } from '@shared/language';

export function languageOf(request: FastifyRequest): Language {
  return preferredLanguage(request.headers['accept-language']?.split(',') ?? []);
}
