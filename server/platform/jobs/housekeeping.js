import { forgetOldAnswers } from '../http/idempotency.js';
import { job } from './job.js';

export default [job('forget-old-answers', { everyMinutes: 60, run: forgetOldAnswers })];
