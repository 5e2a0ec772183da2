import { forgetOldAnswers } from '../http/idempotency.js';
import { deleteExpiredRateLimits } from '../rateLimit.js';
import { job } from './job.js';

export default [
  job('forget-old-answers', { everyMinutes: 60, run: forgetOldAnswers }),
  job('delete-expired-rate-limits', { everyMinutes: 60, run: deleteExpiredRateLimits }),
];
