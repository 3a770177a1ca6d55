import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { refusalBodySchema } from '@shared/api/refusal';
import type { Route } from '@shared/api/route';

const binary = z.string().meta({ format: 'binary' });

export async function serveOpenApi(http: FastifyInstance, publicUrl: string): Promise<void> {
  await http.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Jalon',
        version: '1',
        description: 'Every write takes an optional `Idempotency-Key` header.',
      },
      servers: [{ url: publicUrl }],
      components: {
        securitySchemes: {
          token: { type: 'http', scheme: 'bearer' },
          agencyKey: { type: 'http', scheme: 'bearer' },
        },
      },
    },
  });
  http.get('/openapi.json', { onRequest: http.rateLimit() }, async () => http.swagger());
}

export function describeRoute(route: Route): FastifySchema {
  const { summary, access, params, query, body, upload } = route;
  return {
    summary,
    tags: [access],
    security: access === 'public' ? [] : [{ [access === 'agency' ? 'agencyKey' : 'token']: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && { consumes: ['multipart/form-data'], body: z.object({ file: binary }) }),
    response: { ...describeAnswer(route), '4xx': refusalBodySchema },
  };
}

function describeAnswer({ output, produces }: Route): object {
  if (output) return { 200: output };
  if (produces) return { 200: { content: { [produces]: { schema: binary } } } };
  return { 204: z.undefined() };
}
