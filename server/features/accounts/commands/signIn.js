import { LIMITS } from '#domain/limits.js';
import { User } from '#models/accounts.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { unauthenticated } from '#platform/errors.js';
import { rateLimit } from '#platform/rateLimit.js';
import { matchesPassword } from '../passwords.js';
import { presentUser } from '../presenter.js';
import { startSession } from '../sessions.js';

const failures = rateLimit({
  name: 'failed-sign-ins',
  count: LIMITS.failedSignIns,
  seconds: LIMITS.failedSignInMinutes * 60,
  message: `That is ${LIMITS.failedSignIns} wrong passwords in ${LIMITS.failedSignInMinutes} minutes. Try again later.`,
});

/** Gives the user whose address and password these are, or null. */
export async function checkPassword({ email, password }, ip) {
  const key = `${ip} ${email}`;
  await failures.assertNotReached(key);
  const user = await User.findOne({ where: { email } });
  if (!(await matchesPassword(password, user?.passwordHash))) {
    await failures.count(key);
    return null;
  }
  // Guesses sent all at once pass the first check together. Past the limit, the right one must look like the rest.
  await failures.assertNotReached(key);
  await failures.reset(key);
  return user;
}

export const openAccount = async (user) => ({ token: await startSession(user.id), user: presentUser(user) });

export async function signIn(checked) {
  // A password that was changed while this one was being checked must not open a session.
  const user =
    checked && (await User.findOne({ where: { id: checked.id, passwordHash: checked.passwordHash }, lock: ROW_LOCK }));
  if (!user) throw unauthenticated('The e-mail address or the password is wrong.');
  return openAccount(user);
}
