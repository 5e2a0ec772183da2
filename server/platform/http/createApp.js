import express from 'express';
import { notFound } from '../errors.js';
import { log } from '../log.js';
import { settings } from '../settings.js';
import { apiRouter } from './apiRouter.js';
import { errorHandler } from './errorHandler.js';
import { observeRequests } from './observeRequests.js';
import { assignRequestId } from './requestId.js';
import { securityHeaders } from './securityHeaders.js';
import { webApp } from './webApp.js';

/** `pages` are Express routers for the few pages that features serve beside the web app. */
export function createApp({ routes, pages, sessions, limit, readerThread, metricsRouter }) {
  const app = express()
    .set('trust proxy', settings.trustProxy)
    .disable('etag')
    .disable('x-powered-by')
    .use(assignRequestId, securityHeaders());
  if (log.isLevelEnabled('debug')) app.use(observeRequests((fields) => log.debug(fields, 'Request completed')));
  if (metricsRouter) app.use(metricsRouter);
  return app
    .use('/api', apiRouter({ routes, sessions, limit, readerThread }))
    .use(...pages, webApp(), () => {
      throw notFound('page');
    })
    .use(errorHandler);
}
