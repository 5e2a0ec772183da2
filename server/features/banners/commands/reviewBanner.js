import { daysBetween, todayIn } from '#domain/days.js';
import { displayMoney } from '#domain/money.js';
import { assertImpartial } from '#features/operator/policy.js';
import { logStaffAction } from '#features/operator/staffLog.js';
import { lockBannerFor } from '../policy.js';
import { markFailed, markPaid } from './payForBanner.js';
import { recordBannerStep } from './recordBannerStep.js';

// The log says who of the staff it was. The supplier's timeline does not.
const log = (actor, action, { supplierId, reference }, note) =>
  logStaffAction(actor, `banners.${action}`, { companyId: supplierId, subject: reference, note });

/** The whole days that a live banner has had. Nothing changes it after its approval, so `updatedAt` is that moment. */
function daysRun({ status, startDate, timeZone, updatedAt }) {
  if (status !== 'live') return 0;
  const since = (day) => daysBetween(day, todayIn(timeZone));
  return Math.max(0, Math.min(since(startDate), since(todayIn(timeZone, updatedAt))));
}

export async function confirmTransfer(actor, id, seen) {
  const banner = await lockBannerFor('staff', 'confirm_payment', { id }, seen);
  await assertImpartial(actor, { companyIds: [banner.supplierId] }, 'confirm the payment');
  await markPaid(banner, actor.userId);
  await log(actor, 'paymentConfirmed', banner, displayMoney(banner.price, banner.currency));
}

export async function giveUpOnTransfer(actor, id, { reason }) {
  const banner = await lockBannerFor('staff', 'fail_payment', { id });
  await markFailed(banner, reason);
  await log(actor, 'paymentFailed', banner, reason);
}

export async function approveBanner(actor, id, seen) {
  const banner = await lockBannerFor('staff', 'approve', { id }, seen);
  await assertImpartial(actor, { companyIds: [banner.supplierId] }, 'approve the banner');
  await banner.update({ status: 'live', waitingSince: null });
  await recordBannerStep(banner, 'approved', { title: 'Your banner is approved' });
  await log(actor, 'approved', banner);
}

/** Also takes down a live banner, which keeps the days that it has not had. */
export async function rejectBanner(actor, id, { reason }) {
  const banner = await lockBannerFor('staff', 'reject', { id });
  const coveredDays = banner.coveredDays - daysRun(banner);
  await banner.update({ status: 'rejected', reason, coveredDays, waitingSince: null });
  await recordBannerStep(banner, 'rejected', { reason, title: 'Your banner needs a correction' });
  await log(actor, 'rejected', banner, reason);
}
