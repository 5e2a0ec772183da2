import { settings } from '#platform/settings.js';
import { askForCode } from '../codeMail.js';
import { forgetCodes } from '../codes.js';
import { saveUser } from './changeUser.js';
import { lockOwnAccount } from './proveIdentity.js';
import { assertEmailIsFree } from './signUp.js';

export async function changeEmail(actor, email) {
  const user = await lockOwnAccount(actor);
  if (email === user.email) return;
  await assertEmailIsFree(email, 'Give another.');
  await saveUser(user, { email, emailConfirmedAt: null });
  await forgetCodes({ userId: user.id });
  if (settings.smtpUrl) await askForCode(email, 'confirm_email');
}
