import { ReferralCode } from '#models/referrals.js';
import { inTransaction } from '#platform/database/transaction.js';
import { readableCode } from '#platform/readableCode.js';
import { settings } from '#platform/settings.js';

/** A user's personal code, which is made when it is first asked for. */
export async function referralCodeOf(userId) {
  const issued = await ReferralCode.findOne({ where: { userId }, raw: true });
  if (issued) return issued.code;
  await inTransaction(() => ReferralCode.bulkCreate([{ code: readableCode(), userId }], { ignoreDuplicates: true }));
  return referralCodeOf(userId);
}

/** Opens Company Setup with the code filled in, after sign-up for someone who has no account. */
export const referralLink = (code) => `${settings.publicUrl}/welcome?referralCode=${code}`;
