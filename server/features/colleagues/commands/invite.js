import { randomBytes } from 'node:crypto';
import { daysFromNow } from '#domain/days.js';
import { LIMITS } from '#domain/limits.js';
import { User } from '#models/accounts.js';
import { Invitation } from '#models/invitations.js';
import { invalidField } from '#platform/errors.js';
import { rateLimit } from '#platform/rateLimit.js';
import { settings } from '#platform/settings.js';
import { invitationMailJob } from '../invitationMail.js';
import { validateMembership, findOpenInvitation, lockAsAdmin } from '../policy.js';
import { forgetInvitations } from './withdrawInvitation.js';

const invitations = rateLimit({
  name: 'invitations',
  count: LIMITS.invitationsPerDay,
  seconds: 86_400,
  message: `That is over the limit of ${LIMITS.invitationsPerDay} invitations a day. Try again tomorrow.`,
});

export async function invite(actor, { id, email, ...membership }) {
  const { companyId } = actor;
  await lockAsAdmin(actor);
  if (email) {
    if (await User.count({ where: { companyId, email } }))
      throw invalidField('email', 'This person is already in your company.');
    await forgetInvitations({ companyId, email });
  }
  const invitation = await Invitation.create({
    ...(await validateMembership(actor, membership)),
    id,
    email,
    companyId,
    inviterId: actor.userId,
    code: randomBytes(18).toString('hex'),
    expiresAt: daysFromNow(LIMITS.invitationDays),
  });
  await invitations.count(companyId);
  if (email && settings.smtpUrl) await invitationMailJob.enqueue({ id: invitation.id });
  return findOpenInvitation({ id: invitation.id });
}
