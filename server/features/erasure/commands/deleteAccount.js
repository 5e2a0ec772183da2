import { emptyAccount } from '#features/accounts/commands/emptyAccount.js';
import { lockOwnAccount } from '#features/accounts/commands/proveIdentity.js';
import { forgetVisitsOf } from '#features/banners/commands/countVisit.js';
import { forgetInvitations } from '#features/colleagues/commands/withdrawInvitation.js';
import { forgetConsultations } from '#features/consultations/commands/forgetConsultations.js';
import { forgetSigner } from '#features/deliveries/commands/forgetSigner.js';
import { forgetReferralDetails } from '#features/referrals/commands/forgetReferralDetails.js';
import { forgetRedemptions } from '#features/rewards/commands/endRedemption.js';
import { deletePersonalThreads } from '#features/threads/commands/deleteThreads.js';
import { forgetTickets } from '#features/tickets/commands/forgetTickets.js';
import { conflict } from '#platform/errors.js';
import { forgetJobsOf } from '#platform/jobs/job.js';
import { readPersonalDetails, versionsOf } from '../queries.js';
import { leaveCompany } from './leaveCompany.js';
import { redactStoredAnswers } from './redactStoredAnswers.js';

export async function deleteAccount(actor) {
  const user = await (actor.companyId ? leaveCompany(actor) : lockOwnAccount(actor));
  if (user.companyId) throw conflict('You have just joined a company. Try again.');
  const personal = await readPersonalDetails(user);

  for (const version of versionsOf(user)) await forgetSigner({ ...version, id: user.id });
  await forgetInvitations({ email: personal.email });
  await forgetReferralDetails(user.id, personal.email);
  await forgetTickets(user.id);
  await deletePersonalThreads(user.id);
  await forgetConsultations(user.id);
  await forgetRedemptions(user.id);
  await forgetVisitsOf(user.id);
  await forgetJobsOf(user.id);
  await redactStoredAnswers(user.id, personal);
  await emptyAccount(user);
}
