import { row } from '../cast.js';
import { staffOnly } from '../staffOnly.js';

export default {
  'GET /operator': row([401, 200, 200, 200, 200], ({ owner }) => ({ as: owner })),
  'GET /staff/operator': staffOnly(),
  'PATCH /staff/operator': staffOnly(() => ({ body: { phone: '+65 6000 0100' } })),
  'GET /staff/log': staffOnly(),
};
