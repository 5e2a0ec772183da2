import { Company } from '#models/accounts.js';
import { updateRows } from '#platform/database/rowWrites.js';
import { sql } from '#platform/database/sql.js';

export const addToRating = (id, stars) =>
  updateRows(
    Company,
    { ratingStars: sql`"ratingStars" + ${stars}`, ratingCount: sql`"ratingCount" + 1`, updatedAt: new Date() },
    { id },
  );
