import { row } from '../cast.js';

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'GET /health': row([200, 200, 200, 200, 200], ({ signedOut }) => ({ as: signedOut })),
  'GET /health/live': row([200, 200, 200, 200, 200], ({ signedOut }) => ({ as: signedOut })),
  'GET /openapi.json': row([200, 200, 200, 200, 200], ({ signedOut }) => ({ as: signedOut })),
};
