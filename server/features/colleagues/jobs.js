import { Op } from 'sequelize';
import { inTransaction } from '#platform/database/transaction.js';
import { job } from '#platform/jobs/job.js';
import { forgetInvitations } from './commands/withdrawInvitation.js';
import { invitationMailJob } from './invitationMail.js';
import { openInvitations } from './policy.js';

const forgetExpired = () => inTransaction(() => forgetInvitations({ [Op.not]: openInvitations() }));

export default [invitationMailJob, job('forget-expired-invitations', { everyMinutes: 60, run: forgetExpired })];
