import { User } from '#models/accounts.js';
import { conflict } from '#platform/errors.js';
import { askForCode } from '../codeMail.js';
import { spendCode } from '../codes.js';
import { lockOwnAccount } from './proveIdentity.js';

export async function askForConfirmation({ userId }) {
  const { email, emailConfirmedAt } = await User.findByPk(userId);
  if (emailConfirmedAt) throw conflict('Your e-mail address is already confirmed.');
  await askForCode(email, 'confirm_email');
}

export async function confirmEmail(actor, matched) {
  const user = await lockOwnAccount(actor);
  await spendCode(matched);
  await user.update({ emailConfirmedAt: new Date() });
}
