import { withSystemRoutes } from '#platform/http/systemRoutes.js';
import housekeeping from '#platform/jobs/housekeeping.js';
import { importFromSubdirectories } from '#platform/modules.js';

const fromFeatures = async (fileName) =>
  (await importFromSubdirectories(new URL('features/', import.meta.url), fileName)).flat();

export const loadRoutes = async () => withSystemRoutes(await fromFeatures('routes.js'));

/** A feature joins the server by having any of these files, each with a default export. */
export async function loadFeatures() {
  const [routes, jobs, frames, pages, starters] = await Promise.all([
    loadRoutes(),
    ...['jobs.js', 'frames.js', 'pages.js', 'start.js'].map(fromFeatures),
  ]);
  return { routes, jobs: [...housekeeping, ...jobs], frames, pages, starters };
}
