import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { authenticate, loadTokenKey, renewSession } from '#features/accounts/sessions.js';
import { closeDatabase, openDatabase } from '#platform/database/connection.js';
import { migrate } from '#platform/database/migrate.js';
import { requestLimit } from '#platform/http/apiRouter.js';
import { createApp } from '#platform/http/createApp.js';
import { createHttpServer } from '#platform/http/createHttpServer.js';
import { createReaderThread } from '#platform/http/readerThread.js';
import { startUploadCleanup } from '#platform/jobs/staleUploads.js';
import { startWorker } from '#platform/jobs/worker.js';
import { log } from '#platform/log.js';
import { startSocketServer } from '#platform/realtime/socketServer.js';
import { isWebSocketUpgrade, routeUpgrades } from '#platform/realtime/upgrade.js';
import { settings } from '#platform/settings.js';
import { loadFeatures } from './loadFeatures.js';

const SHUTDOWN_GRACE_MS = 10_000;
// Longer than a proxy's own, and a ship pays two round trips for each new connection.
const KEEP_ALIVE_MS = 75_000;

function localUrl({ address, port }) {
  if (['0.0.0.0', '::'].includes(address)) return `http://localhost:${port}`;
  return `http://${isIPv6(address) ? `[${address}]` : address}:${port}`;
}

async function finishRequests(server) {
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await new Promise((closed) => server.close(closed));
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** Without HAWSER_METRICS_TOKEN, nothing is measured and prom-client is not loaded. */
async function loadMetricsRouter({ countSockets }) {
  if (!settings.metricsToken) return null;
  const { createMetricsRouter } = await import('#platform/http/metrics.js');
  return createMetricsRouter({ token: settings.metricsToken, countSockets });
}

/** Migrates and serves, by the loaded settings. Gives the local address and the way to stop cleanly. */
export async function startServer() {
  log.level = settings.logLevel;
  const stops = [closeDatabase];
  async function stop() {
    while (stops.length > 0) await stops.pop()?.();
  }

  try {
    const [{ routes, jobs, frames, pages, starters }] = await Promise.all([loadFeatures(), openDatabase()]);
    await migrate();
    await loadTokenKey();
    for (const start of starters) stops.push(await start());

    const gate = { sessions: { authenticate, renew: renewSession }, limit: requestLimit() };
    const readerThread = createReaderThread(new URL('readerWorker.js', import.meta.url));
    stops.push(readerThread.stop);
    let server = null;
    const sockets = await startSocketServer({ frames, ...gate });
    stops.push(() => server && finishRequests(server), sockets.stop);
    const app = createApp({ routes, pages, readerThread, metricsRouter: await loadMetricsRouter(sockets), ...gate });
    server = createHttpServer(app, { keepAliveTimeout: KEEP_ALIVE_MS, shouldUpgradeCallback: isWebSocketUpgrade });
    routeUpgrades(server, sockets.handleUpgrade);
    await once(server.listen(settings.port, settings.host), 'listening');

    const url = localUrl(server.address());
    Object.assign(settings, { localUrl: url, publicUrl: settings.publicUrl ?? url });
    stops.push(await startWorker(jobs), startUploadCleanup());
    return { url, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
