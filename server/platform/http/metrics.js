import { hash, timingSafeEqual } from 'node:crypto';
import { Router } from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { unauthenticated } from '../errors.js';
import { countQueuedJobs } from '../jobs/job.js';
import { readBearerToken } from './bearerToken.js';
import { observeRequests } from './observeRequests.js';

const DURATION_BUCKETS = [0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5];

// Each of these enumerates every open socket, which blocks the event loop for tens of milliseconds at 5,000.
const PER_HANDLE_METRICS = [
  'process_open_fds',
  'nodejs_active_handles',
  'nodejs_active_handles_total',
  'nodejs_active_resources',
  'nodejs_active_resources_total',
];

// Hashing gives timingSafeEqual the equal lengths that it requires.
const isSameToken = (actual, expected) =>
  timingSafeEqual(hash('sha256', actual, 'buffer'), hash('sha256', expected, 'buffer'));

/** A router that times every request, and serves Prometheus metrics at `/api/metrics` to the bearer of `token`. */
export function createMetricsRouter({ token, countSockets }) {
  const registry = new Registry();
  const createGauge = (name, help, labelNames = []) => new Gauge({ name, help, labelNames, registers: [registry] });
  collectDefaultMetrics({ register: registry });
  for (const name of PER_HANDLE_METRICS) registry.removeSingleMetric(name);

  const requestDuration = new Histogram({
    name: 'hawser_http_request_duration_seconds',
    help: 'Duration of HTTP requests, by route pattern.',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS,
    registers: [registry],
  });
  const openSockets = createGauge('hawser_open_sockets', 'WebSockets open on this process.');
  const databaseUp = createGauge('hawser_database_up', '1 if this scrape could query the database, otherwise 0.');
  const dueJobs = createGauge('hawser_jobs_due', 'Jobs that are due and wait for a worker.', ['name']);
  const retriedJobs = createGauge('hawser_jobs_retrying', 'Unfinished jobs with more than one attempt.', ['name']);

  async function updateGauges() {
    const jobCounts = await countQueuedJobs().catch(() => null);
    openSockets.set(countSockets());
    databaseUp.set(jobCounts ? 1 : 0);
    dueJobs.reset();
    retriedJobs.reset();
    for (const { name, dueCount, retriedCount } of jobCounts ?? []) {
      dueJobs.set({ name }, dueCount);
      retriedJobs.set({ name }, retriedCount);
    }
  }

  function recordRequest({ method, route, status, durationMs }) {
    requestDuration.observe({ method, route, status }, durationMs / 1000);
  }

  async function sendMetrics(request, response) {
    if (!isSameToken(readBearerToken(request) ?? '', token)) {
      throw unauthenticated('Send HAWSER_METRICS_TOKEN as a bearer token.');
    }
    await updateGauges();
    response.set({ 'Content-Type': registry.contentType, 'Cache-Control': 'no-store' }).end(await registry.metrics());
  }

  return Router().use(observeRequests(recordRequest)).get('/api/metrics', sendMetrics);
}
