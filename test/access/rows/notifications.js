import { row } from '../cast.js';

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'GET /notifications': row([401, 200, 200, 200, 200], ({ owner }) => ({ as: owner })),
};
