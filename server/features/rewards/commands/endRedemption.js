import { countOf } from '#domain/countOf.js';
import { redemptionLife } from '#domain/rewards.js';
import { notify } from '#features/notifications/notify.js';
import { assertImpartial } from '#features/operator/policy.js';
import { logStaffAction } from '#features/operator/staffLog.js';
import { takeBackPoints } from '#features/points/points.js';
import { Redemption } from '#models/rewards.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed } from '#platform/errors.js';
import { announceChange } from '#platform/realtime/publish.js';
import { findRedemption } from '../policy.js';

async function lockFor(action, side, where) {
  const redemption = await findRedemption({ where, lock: ROW_LOCK });
  assertAllowed(redemptionLife, action, side, redemption);
  return redemption;
}

async function end(redemption, status, note) {
  await redemption.update({ status, note });
  if (status !== 'fulfilled') await takeBackPoints('redemption', redemption.id);
  await announceChange({ userIds: [redemption.userId], staff: true }, 'redemption', redemption.id);
  return redemption;
}

// Staff's note may hold an address or a voucher's code, so it stays out of the log and the notification.
async function report(actor, { id, userId, companyId, name, status }, message) {
  await logStaffAction(actor, `rewards.${status}`, { companyId, subject: name });
  await notify({ userIds: [userId] }, { ...message, kind: 'account', linkedType: 'redemption', linkedId: id });
}

export async function fulfilRedemption(actor, id, { note }) {
  const redemption = await lockFor('fulfil', 'staff', { id });
  await assertImpartial(actor, { companyIds: [redemption.companyId], userId: redemption.userId }, 'fulfil the reward');
  await end(redemption, 'fulfilled', note);
  await report(actor, redemption, { title: 'Your reward has been fulfilled', body: redemption.name });
  return redemption;
}

export async function declineRedemption(actor, id, { reason }) {
  const redemption = await end(await lockFor('decline', 'staff', { id }), 'declined', reason);
  const body = `${redemption.name}. You have your ${countOf(redemption.cost, 'point')} back.`;
  await report(actor, redemption, { title: 'Your reward was declined', body });
  return redemption;
}

export const cancelRedemption = async ({ userId }, id) =>
  end(await lockFor('cancel', 'user', { id, userId }), 'cancelled');

/** For a deleted account: nothing is left for staff to send, and their notes to the user go. */
export async function forgetRedemptions(userId) {
  const open = await Redemption.findAll({ where: { userId, status: 'requested' }, lock: ROW_LOCK });
  for (const redemption of open) await end(redemption, 'cancelled');
  await Redemption.update({ note: null }, { where: { userId } });
}
