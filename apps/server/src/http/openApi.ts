import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { AppConfig } from '../config';

/** Describes the routes of every plugin that is registered after this call. */
export function registerOpenApi(app: FastifyInstance, config: AppConfig): void {
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Nearhand API', version: '1.0.0' },
      servers: [{ url: config.publicUrl }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  app.get('/openapi.json', () => app.swagger());
}
