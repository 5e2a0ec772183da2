import { job } from '#platform/jobs/job.js';
import { forgetExpiredSessions } from './sessions.js';

export default [job('forget-expired-sessions', { everyMinutes: 60, run: forgetExpiredSessions })];
