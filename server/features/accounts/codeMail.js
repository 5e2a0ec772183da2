import { LIMITS } from '#domain/limits.js';
import { User } from '#models/accounts.js';
import { inTransaction, ROW_LOCK } from '#platform/database/transaction.js';
import { conflict } from '#platform/errors.js';
import { job } from '#platform/jobs/job.js';
import { sendMail } from '#platform/mail/sendMail.js';
import { rateLimit } from '#platform/rateLimit.js';
import { settings } from '#platform/settings.js';
import { issueCode } from './codes.js';
import { readSupportContact } from './queries.js';

const WORDING = {
  confirm_email: {
    subject: 'Confirm your e-mail address for Hawser',
    task: 'confirm this address',
    path: () => '/profile/confirm-email',
  },
  reset_password: {
    subject: 'Reset your Hawser password',
    task: 'choose a new password',
    path: (email) => `/reset-password?${new URLSearchParams({ email })}`,
  },
};

const codesAsked = rateLimit({
  name: 'codes',
  count: LIMITS.codesPerHour,
  seconds: 3600,
  message: `That is over the limit of ${LIMITS.codesPerHour} codes an hour. Use one that you have, or try again later.`,
});

// The code is made as the mail leaves, so the queue never holds one and a late mail still has its full time.
export const codeMailJob = job('mail-code', {
  async run({ userId, purpose }) {
    const issued = await inTransaction(async () => {
      const user = await User.findByPk(userId, { lock: ROW_LOCK });
      return user?.email && issueCode(userId, purpose, user.email);
    });
    if (!issued) return;
    const { row, code } = issued;
    const { subject, task, path } = WORDING[purpose];
    const paragraphs = [
      `Your code is ${code}`,
      `Enter it within ${LIMITS.codeMinutes} minutes to ${task}:\n${settings.publicUrl}${path(row.sentTo)}`,
      'If you did not ask for this, ignore it. Give the code to nobody.',
    ];
    try {
      await sendMail({ to: row.sentTo, subject, paragraphs });
    } catch (error) {
      await inTransaction(() => row.destroy());
      throw error;
    }
  },
});

export async function mailCode(userId, purpose) {
  if (settings.smtpUrl) await codeMailJob.enqueue({ userId, purpose }, { userId });
}

/** Does the same work, and gives the same answer, whether or not the address has an account. */
export async function askForCode(email, purpose) {
  if (!settings.smtpUrl) {
    const whom = (await readSupportContact()) ?? 'the people who run it';
    throw conflict(`This server sends no e-mail. Ask ${whom} for a code.`, { code: 'no_mail' });
  }
  await codesAsked.count(`${purpose} ${email}`);
  const user = await User.findOne({ where: { email }, attributes: ['id'], raw: true });
  await mailCode(user?.id ?? null, purpose);
}
