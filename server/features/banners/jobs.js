import { job } from '#platform/jobs/job.js';
import { forgetOldVisits } from './commands/countVisit.js';
import { checkPendingPayments } from './commands/payForBanner.js';

export default [
  job('check-banner-payments', { everyMinutes: 5, run: checkPendingPayments }),
  job('forget-banner-visits', { everyMinutes: 24 * 60, run: forgetOldVisits }),
];
