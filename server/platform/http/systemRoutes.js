import { sequelize } from '../database/connection.js';
import { VERSION } from '../version.js';
import { openApiDocument } from './openApi.js';
import { anyone } from './policies.js';
import { route } from './route.js';

/** The features' routes, with those that speak of the server itself. */
export function withSystemRoutes(featureRoutes) {
  let document;
  const routes = [
    route('GET /health', {
      summary: 'Tell whether the server is ready',
      answer: '`{status, version}`; 503 while the database is away.',
      policy: anyone,
      async handle() {
        await sequelize.authenticate();
        return { status: 'ok', version: VERSION };
      },
    }),
    route('GET /openapi.json', {
      summary: 'Describe the API',
      answer: 'This document.',
      policy: anyone,
      handle: () => (document ??= openApiDocument(routes)),
    }),
    ...featureRoutes,
  ];
  return routes;
}
