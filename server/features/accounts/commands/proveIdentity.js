import { minutesFromNow } from '#domain/days.js';
import { LIMITS } from '#domain/limits.js';
import { Session, User } from '#models/accounts.js';
import { findInstance, findRow } from '#platform/database/plainRows.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { conflict, invalidField, unauthenticated } from '#platform/errors.js';
import { hashText } from '#platform/hashText.js';
import { checkPassword } from './signIn.js';

async function findSession({ sessionKey }) {
  const session = await findRow(Session, { where: { keyHash: hashText(sessionKey) }, attributes: ['createdAt'] });
  if (!session) throw unauthenticated();
  return session;
}

/** For what an unattended screen must not allow: asks for the password or, where there is none, a fresh sign-in. */
export async function proveIdentity({ actor, body: { password }, ip }) {
  const { email, passwordHash } = await User.findByPk(actor.userId);
  if (passwordHash) {
    if (!password) throw invalidField('password', 'Give your password.');
    if (!(await checkPassword({ email, password }, ip))) throw invalidField('password', 'This password is wrong.');
  } else if ((await findSession(actor)).createdAt < minutesFromNow(-LIMITS.freshSignInMinutes)) {
    throw conflict(
      `To show that this is you, sign out and in again, then do this within ${LIMITS.freshSignInMinutes} minutes.`,
      {
        code: 'sign_in_again',
      },
    );
  }
}

/** The caller's own row, locked. Refuses if a reset, a removal or a deletion ended the session during the request. */
export async function lockOwnAccount(actor) {
  const user = await findInstance(User, { where: { id: actor.userId }, lock: ROW_LOCK });
  await findSession(actor);
  return user;
}
