import { job } from '#platform/jobs/job.js';
import { noticeMailJob, queueNoticeMails } from './mail.js';
import { pushJob } from './push.js';

export default [pushJob, noticeMailJob, job('queue-notice-mails', { everyMinutes: 1, run: queueNoticeMails })];
