import { randomInt } from 'node:crypto';
import { ReferralCode } from '#models/referrals.js';

// No 0, O, 1, I or L: a code gets read out and copied by hand.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const randomCode = () => Array.from({ length: 8 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** Gives a user a personal code, unless they have one. */
export async function issueReferralCode(userId) {
  while (!(await ReferralCode.count({ where: { userId } }))) {
    await ReferralCode.bulkCreate([{ code: randomCode(), userId }], { ignoreDuplicates: true });
  }
}
