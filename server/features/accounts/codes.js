import { randomInt } from 'node:crypto';
import { Op } from 'sequelize';
import { minutesFromNow } from '#domain/days.js';
import { LIMITS } from '#domain/limits.js';
import { AccountCode } from '#models/accounts.js';
import { inTransaction } from '#platform/database/transaction.js';
import { invalidField } from '#platform/errors.js';
import { hashText } from '#platform/hashText.js';

const wrongCode = () => invalidField('code', 'This code is wrong or has expired. Check it, or ask for a new one.');

/** Gives the stored row and, once only, the code as a person reads it. Earlier codes stay good: mail can be slow. */
export async function issueCode(userId, purpose, sentTo) {
  const digits = String(randomInt(10 ** 8)).padStart(8, '0');
  const row = await inTransaction(() =>
    AccountCode.create({
      userId,
      purpose,
      sentTo,
      codeHash: hashText(digits),
      expiresAt: minutesFromNow(LIMITS.codeMinutes),
    }),
  );
  return { row, code: `${digits.slice(0, 4)} ${digits.slice(4)}` };
}

/** Gives the row that `code` matches. Call it before the write's transaction, which would roll a wrong try back. */
export async function tryCode(userId, purpose, code) {
  const live = { userId, purpose, expiresAt: { [Op.gt]: new Date() }, tries: { [Op.lte]: LIMITS.codeTries } };
  const row = await inTransaction(async () => {
    await AccountCode.increment('tries', { where: live });
    return AccountCode.findOne({ where: { ...live, codeHash: hashText(code) } });
  });
  if (!row) throw wrongCode();
  return row;
}

/** Uses up a matched code, and all others for the same purpose. */
export async function spendCode({ id, userId, purpose }) {
  if (!(await forgetCodes({ id }))) throw wrongCode();
  await forgetCodes({ userId, purpose });
}

export const forgetCodes = (where) => AccountCode.destroy({ where });

export const forgetExpiredCodes = () => inTransaction(() => forgetCodes({ expiresAt: { [Op.lt]: new Date() } }));
