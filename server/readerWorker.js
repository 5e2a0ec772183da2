import { serveReads } from '#platform/http/serveReads.js';
import { loadRoutes } from './loadFeatures.js';

await serveReads(loadRoutes);
