import { emptyAccount, FORMER_USER } from '#features/accounts/commands/emptyAccount.js';
import { lockOwnAccount } from '#features/accounts/commands/proveIdentity.js';
import { forgetVisitsOf } from '#features/banners/commands/countVisit.js';
import { forgetInvitations } from '#features/colleagues/commands/withdrawInvitation.js';
import { forgetConsultations } from '#features/consultations/commands/forgetConsultations.js';
import { forgetSigner } from '#features/deliveries/commands/forgetSigner.js';
import { forgetReferralDetails } from '#features/referrals/commands/forgetReferralDetails.js';
import { forgetRedemptions } from '#features/rewards/commands/endRedemption.js';
import { forgetTickets } from '#features/tickets/commands/forgetTickets.js';
import { conflict } from '#platform/errors.js';
import { forgetAnswersOf, rewriteAnswers } from '#platform/http/idempotency.js';
import { forgetJobsOf } from '#platform/jobs/job.js';
import { readPersonalDetails, versionsOf } from '../queries.js';
import { leaveCompany } from './leaveCompany.js';

// Only fields that name a person change, so a user called "placed" or "Polar Tern" alters no status or vessel.
const NAMES_A_PERSON = /^(by|\w+By|(author|uploader|signer|user)Name)$/;

const withoutDetails = (personal) =>
  function replace(field, value) {
    if (/(email|phone)$/i.test(field) && [...personal.email, ...personal.phone].includes(value)) return null;
    const isPerson = NAMES_A_PERSON.test(field) || (field === 'name' && 'email' in this && !('countryName' in this));
    return isPerson && personal.name.includes(value) ? FORMER_USER : value;
  };

export async function deleteAccount(actor) {
  const user = await (actor.companyId ? leaveCompany(actor) : lockOwnAccount(actor));
  if (user.companyId) throw conflict('You have just joined a company. Try again.');
  const personal = await readPersonalDetails(user);

  for (const version of versionsOf(user)) await forgetSigner({ ...version, id: user.id });
  await forgetInvitations({ email: personal.email });
  await forgetReferralDetails(user.id, personal.email);
  await forgetTickets(user.id);
  await forgetConsultations(user.id);
  await forgetRedemptions(user.id);
  await forgetVisitsOf(user.id);
  await forgetJobsOf(user.id);
  await forgetAnswersOf(user.id);
  // Other users' answers must stay, or a retry of their write would be applied twice.
  await rewriteAnswers(Object.values(personal).flat(), withoutDetails(personal));
  await emptyAccount(user);
}
