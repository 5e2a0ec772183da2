import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

const WEB_ROOT = fileURLToPath(new URL('../../../app/dist', import.meta.url));
const NAMED_BY_CONTENT = /[0-9a-f]{20,}/;

export const isWebAppBuilt = () => fs.existsSync(path.join(WEB_ROOT, 'index.html'));

const setCaching = (response, file) =>
  response.set(
    'Cache-Control',
    NAMED_BY_CONTENT.test(path.basename(file)) ? 'public, max-age=31536000, immutable' : 'no-cache',
  );

/** Serves the web build. An address that names no file is one of the app's screens. */
export function webApp() {
  const router = Router();
  if (!isWebAppBuilt()) {
    return router.get('/{*screen}', (_request, response) => {
      response
        .status(503)
        .type('text')
        .send('The web app is not built. Run "npm start" in Hawser’s folder. The API is at /api.');
    });
  }
  return router
    .get('/{*screen}', (request, _response, next) => {
      if (!path.extname(request.path)) request.url = '/index.html';
      next();
    })
    .use(
      expressStaticGzip(WEB_ROOT, {
        enableBrotli: true,
        orderPreference: ['br'],
        serveStatic: { setHeaders: setCaching },
      }),
    );
}
