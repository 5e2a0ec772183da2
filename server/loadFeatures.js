import { withSystemRoutes } from '#platform/http/systemRoutes.js';
import housekeeping from '#platform/jobs/housekeeping.js';
import { importFromSubdirectories } from '#platform/modules.js';

const fromFeatures = async (fileName) =>
  (await importFromSubdirectories(new URL('features/', import.meta.url), fileName)).flat();

/** A feature joins the server by having any of these files, each with a default export. */
export async function loadFeatures() {
  const [routes, jobs, frames, pages, starters] = await Promise.all(
    ['routes.js', 'jobs.js', 'frames.js', 'pages.js', 'start.js'].map(fromFeatures),
  );
  return { routes: withSystemRoutes(routes), jobs: [...housekeeping, ...jobs], frames, pages, starters };
}
