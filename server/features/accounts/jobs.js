import { job } from '#platform/jobs/job.js';
import { codeMailJob } from './codeMail.js';
import { forgetExpiredCodes } from './codes.js';
import { forgetExpiredSessions } from './sessions.js';

export default [
  codeMailJob,
  job('forget-expired-sessions', { everyMinutes: 60, run: forgetExpiredSessions }),
  job('forget-expired-codes', { everyMinutes: 60, run: forgetExpiredCodes }),
];
