import { row } from './cast.js';

/** The row of a route that is for staff alone. `arrange(cast)` gives the rest of the request. */
export const staffOnly = (arrange) =>
  row([401, 403, 403, 403, 403], async (cast) => ({ as: cast.staff, ...(await arrange?.(cast)) }));
