// Signs the phone app's WebView in, without the app's token ever being in an address.
import { randomBytes } from 'node:crypto';
import { Op } from 'sequelize';
import { minutesFromNow } from '#domain/days.js';
import { Session } from '#models/accounts.js';
import { inTransaction, ROW_LOCK } from '#platform/database/transaction.js';
import { invalidField } from '#platform/errors.js';
import { hashText } from '#platform/hashText.js';
import { recheckSockets } from '#platform/realtime/publish.js';
import { startSession } from './sessions.js';

// Long enough to load the web app over a slow link.
const CODE_MINUTES = 2;

export async function issueHandOverCode({ sessionKey }) {
  const code = randomBytes(24).toString('base64url');
  const fields = { handOverHash: hashText(code), handOverEndsAt: minutesFromNow(CODE_MINUTES) };
  await inTransaction(() => Session.update(fields, { where: { keyHash: hashText(sessionKey) } }));
  return code;
}

/** Spends a code, and gives the token of a session that ends with the one that asked for the code. */
export async function takeOverSession(code) {
  const where = { handOverHash: hashText(code), handOverEndsAt: { [Op.gt]: new Date() } };
  const parent = await Session.findOne({ where, lock: ROW_LOCK });
  if (!parent) throw invalidField('code', 'This code has been used or has expired.');
  await parent.update({ handOverHash: null, handOverEndsAt: null });
  await Session.destroy({ where: { parentKeyHash: parent.keyHash } });
  await recheckSockets([parent.userId]);
  return startSession(parent.userId, parent.keyHash);
}
