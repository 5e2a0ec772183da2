import { Op } from 'sequelize';
import { daysFromNow } from '#domain/days.js';
import { LIMITS } from '#domain/limits.js';
import { lockOwnAccount } from '#features/accounts/commands/proveIdentity.js';
import { User } from '#models/accounts.js';
import { Referral } from '#models/referrals.js';
import { conflict, invalidField, tooFast } from '#platform/errors.js';
import { settings } from '#platform/settings.js';
import { referralMailJob } from '../referralMail.js';

// Counted in the database, since mail to strangers must stay limited across restarts and processes.
async function assertWithinLimit(inviterId) {
  const dayAgo = daysFromNow(-1);
  const recent = await Referral.findAll({ where: { inviterId, mailedAt: { [Op.gt]: dayAgo } }, order: ['mailedAt'] });
  if (recent.length < LIMITS.referralMailsPerDay) return;
  throw tooFast(
    `That is over the limit of ${LIMITS.referralMailsPerDay} invitations a day. Share your link instead.`,
    Math.ceil((recent[0].mailedAt - dayAgo) / 1000),
  );
}

/** The answer never tells whether the address has an account in another company. */
export async function inviteByMail(actor, { id, email }) {
  const { userId: inviterId, companyId } = actor;
  if (!settings.smtpUrl) throw conflict('This server sends no e-mail. Share your link instead.', { code: 'no_mail' });
  await lockOwnAccount(actor);
  if (await User.count({ where: { companyId, email } })) {
    throw invalidField('email', 'This person is in your own company, which cannot refer itself.');
  }
  if (await Referral.count({ where: { inviterId, inviteeEmail: email } })) {
    throw invalidField('email', 'You have already invited this address.');
  }
  await assertWithinLimit(inviterId);

  const referral = await Referral.create({
    id,
    inviterId,
    inviteeEmail: email,
    status: 'invited',
    mailedAt: new Date(),
  });
  await referralMailJob.enqueue({ id: referral.id });
  return referral;
}
