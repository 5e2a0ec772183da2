import { displayDay, todayIn } from '#domain/days.js';
import { job } from '#platform/jobs/job.js';
import { sendMail } from '#platform/mail/sendMail.js';
import { findOpenInvitation } from './policy.js';
import { invitationLink } from './presenter.js';

export const describeMembership = ({ companyRole, vessel }) =>
  ({ admin: 'an admin', member: 'a member', crew: `crew of ${vessel?.name}` })[companyRole];

export const invitationMailJob = job('mail-invitation', {
  async run({ id }) {
    const invitation = await findOpenInvitation({ id });
    if (!invitation?.email) return;
    const { email, company, expiresAt } = invitation;
    await sendMail({
      to: email,
      subject: `Join ${company.name} on Hawser`,
      paragraphs: [
        `${company.name} invites you to join as ${describeMembership(invitation)} on Hawser, the marketplace for ship stores, freight and charters.`,
        invitationLink(invitation),
        `The link expires on ${displayDay(todayIn(company.timeZone, expiresAt))}. If you do not know this company, ignore it.`,
      ],
    });
  },
});
