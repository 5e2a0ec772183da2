import { LIMITS } from '#domain/limits.js';
import { User } from '#models/accounts.js';
import { conflict } from '#platform/errors.js';
import { rateLimit } from '#platform/rateLimit.js';
import { mailCode } from '../codeMail.js';
import { hashPassword } from '../passwords.js';
import { openAccount } from './signIn.js';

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

export async function assertEmailIsFree(email, advice) {
  if (!(await User.count({ where: { email } }))) return;
  const message = `This e-mail address already has an account. ${advice}`;
  throw conflict(message, { fields: { email: message } });
}

export async function signUp({ name, email, emailConfirmedAt }, passwordHash) {
  await assertEmailIsFree(email, 'Sign in instead.');
  const user = await User.create({ name, email, emailConfirmedAt, passwordHash });
  if (!emailConfirmedAt) await mailCode(user.id, 'confirm_email');
  return openAccount(user);
}
