import { LIMITS } from '#domain/limits.js';
import { User } from '#models/accounts.js';
import { conflict } from '#platform/errors.js';
import { rateLimit } from '#platform/rateLimit.js';
import { hashPassword } from '../passwords.js';
import { presentUser } from '../presenter.js';
import { startSession } from '../sessions.js';

const signUps = rateLimit({
  name: 'sign-ups',
  count: LIMITS.signUpsPerHour,
  seconds: 3600,
  message: `That is over the limit of ${LIMITS.signUpsPerHour} sign-ups an hour from one address. Try again later.`,
});

/** Gives the password's hash. */
export async function admitSignUp({ password }, ip) {
  await signUps.count(ip);
  return hashPassword(password);
}

export async function signUp({ name, email }, passwordHash) {
  if (await User.count({ where: { email } })) {
    const message = 'This e-mail address already has an account. Sign in instead.';
    throw conflict(message, { fields: { email: message } });
  }
  const user = await User.create({ name, email, passwordHash });
  return { token: await startSession(user.id), user: presentUser(user) };
}
