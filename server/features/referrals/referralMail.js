import { Referral } from '#models/referrals.js';
import { job } from '#platform/jobs/job.js';
import { sendMail } from '#platform/mail/sendMail.js';
import { referralCodeOf, referralLink } from './codes.js';

export const referralMailJob = job('mail-referral', {
  async run({ id }) {
    const include = { association: 'inviter', include: ['company'] };
    const referral = await Referral.findOne({ where: { id, status: 'invited' }, include });
    const company = referral?.inviter.company;
    if (!company) return;
    const code = await referralCodeOf(referral.inviterId);
    await sendMail({
      to: referral.inviteeEmail,
      subject: `${company.name} invites you to Hawser`,
      paragraphs: [
        `${company.name} invites your company to Hawser, the marketplace for ship stores, freight and charters.`,
        referralLink(code),
        `The link fills in the referral code ${code}. If you do not know this company, ignore this message: no reminder follows.`,
      ],
    });
  },
});
