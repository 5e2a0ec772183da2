import { staffOnly } from '../staffOnly.js';

export default {
  'GET /staff/queue': staffOnly(),
};
