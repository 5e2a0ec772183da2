import { sequelize } from '../database/connection.js';
import { unavailable } from '../errors.js';
import { isRelayConnected } from '../realtime/relay.js';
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
        if (!isRelayConnected()) throw unavailable('The server is not ready. Try again shortly.');
        return { status: 'ok', version: VERSION };
      },
    }),
    route('GET /health/live', {
      summary: 'Tell whether the process is running',
      answer: '`{status}`, also while the database is away.',
      policy: anyone,
      handle: () => ({ status: 'ok' }),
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
