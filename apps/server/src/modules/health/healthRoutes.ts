import type { FastifyInstance } from 'fastify';

import type { AppContext } from '../../context';
import { pingDatabase } from '../../db/database';

export function registerHealthRoutes(app: FastifyInstance, context: AppContext): void {
  app.get('/health', { schema: { summary: 'Answer without using the database' } }, () => ({}));

  app.get('/ready', { schema: { summary: 'Answer 503 unless the database answers' } }, async () => {
    await pingDatabase(context.db);
    return {};
  });
}
