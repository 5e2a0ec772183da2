import { Company } from '#models/accounts.js';

export const addToRating = (id, stars) => Company.increment({ ratingStars: stars, ratingCount: 1 }, { where: { id } });
