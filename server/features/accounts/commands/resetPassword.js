import { LIMITS } from '#domain/limits.js';
import { SocialIdentity, User } from '#models/accounts.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { rateLimit } from '#platform/rateLimit.js';
import { askForCode } from '../codeMail.js';
import { issueCode, spendCode, tryCode } from '../codes.js';
import { hashPassword } from '../passwords.js';
import { findUserForOperator } from '../queries.js';
import { endAllSessions } from '../sessions.js';
import { openAccount } from './signIn.js';

const PURPOSE = 'reset_password';

const resetCalls = rateLimit({
  name: 'password-resets',
  count: LIMITS.resetCallsPerHour,
  seconds: 3600,
  message: `That is over the limit of ${LIMITS.resetCallsPerHour} password resets an hour from one address. Try again later.`,
});

export async function askForReset({ email }, ip) {
  await resetCalls.count(ip);
  await askForCode(email, PURPOSE);
}

/** For the operator, who passes the code on by phone or in person. */
export async function issueResetCode(email) {
  const user = await findUserForOperator(email);
  return { user, code: (await issueCode(user.id, PURPOSE, null)).code };
}

export async function admitReset({ email, code, password }, ip) {
  await resetCalls.count(ip);
  const passwordHash = await hashPassword(password);
  const user = await User.findOne({ where: { email }, attributes: ['id'], raw: true });
  return { passwordHash, matched: await tryCode(user?.id ?? null, PURPOSE, code) };
}

export async function resetPassword({ passwordHash, matched }) {
  const user = await User.findByPk(matched.userId, { lock: ROW_LOCK });
  await spendCode(matched);
  if (matched.sentTo && !user.emailConfirmedAt) {
    // Whoever opened the account through a provider never showed that the address was theirs.
    await SocialIdentity.destroy({ where: { userId: user.id } });
    user.set({ emailConfirmedAt: new Date() });
  }
  await user.set({ passwordHash }).save();
  await endAllSessions(user.id);
  return openAccount(user);
}
