import { email as emailField } from '#domain/schemas/accounts.js';
import { ownDetailsSchema } from '#domain/schemas/profile.js';
import { SocialIdentity, User } from '#models/accounts.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { invalid } from '#platform/errors.js';
import { openAccount } from './signIn.js';
import { assertEmailIsFree, signUp } from './signUp.js';

/** An account is found by the provider's own id for the person. A matching e-mail address proves nothing. */
export async function signInSocially(claims) {
  const identity = { issuer: claims.iss, subject: claims.sub };
  const known = await SocialIdentity.findOne({ where: identity, lock: ROW_LOCK });
  if (known) return openAccount(await User.findByPk(known.userId));

  const email = emailField.safeParse(claims.email).data;
  if (!email) throw invalid('This provider gave no e-mail address for you. Create an account with a password instead.');
  await assertEmailIsFree(email, 'Sign in the way you did before, or reset its password.');
  const name = ownDetailsSchema.shape.name.safeParse(claims.name).data ?? email.split('@')[0];
  const account = await signUp({ name, email, emailConfirmedAt: claims.email_verified === true ? new Date() : null });
  await SocialIdentity.create({ ...identity, userId: account.user.id });
  return account;
}
