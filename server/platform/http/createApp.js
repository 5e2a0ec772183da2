import compression from 'compression';
import express from 'express';
import { notFound } from '../errors.js';
import { settings } from '../settings.js';
import { apiRouter } from './apiRouter.js';
import { errorHandler } from './errorHandler.js';
import { securityHeaders } from './securityHeaders.js';
import { webApp } from './webApp.js';

/** `pages` are Express routers for the few pages that features serve beside the web app. */
export function createApp({ routes, pages, sessions, limit }) {
  return express()
    .set('trust proxy', settings.trustProxy)
    .disable('etag')
    .disable('x-powered-by')
    .use(securityHeaders())
    .use('/api', compression(), apiRouter({ routes, sessions, limit }))
    .use(...pages, webApp(), () => {
      throw notFound('page');
    })
    .use(errorHandler);
}
