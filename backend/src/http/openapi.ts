import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { schemas } from '../../../domain/records/schemas';

/** Builds the OpenAPI page from the schemas of the routes registered after this, and of the records. */
export async function describeApi(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fieldfare', version: '1.1.0' },
      components: {
        schemas: schemas as Record<string, object>,
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: ({ schema, url, route }) => ({
      url,
      schema: { ...schema, security: route.config?.open ? [] : [{ bearer: [] }] },
    }),
  });
}
