import { displayMoney, formatMoney } from '#domain/money.js';
import { Banner } from '#models/banners.js';
import { inTransaction } from '#platform/database/transaction.js';
import { settings } from '#platform/settings.js';
import { paymentMethod, paymentService } from '../payments/paymentService.js';
import { assertBannerAllows, findBanner, lockBanner, ownBanner } from '../policy.js';
import { AWAITING_PAYMENT } from '../queries.js';
import { notifyStaff } from './notifyStaff.js';
import { recordBannerStep } from './recordBannerStep.js';

const NOTHING_TO_DO = { paymentUrl: null, paymentInstructions: null };

/** `confirmedById` is the staff member who confirmed a bank transfer. */
export async function markPaid(banner, confirmedById) {
  await banner.update({
    ...NOTHING_TO_DO,
    paymentStatus: 'paid',
    status: 'in_review',
    reason: null,
    waitingSince: new Date(),
  });
  await recordBannerStep(banner, 'paid', { title: 'Your banner is paid, and now in review' });
  await notifyStaff(banner, 'Banner to review', { exceptUserId: confirmedById });
}

export async function markFailed(banner, reason = null) {
  await banner.update({ ...NOTHING_TO_DO, paymentStatus: 'failed', reason, waitingSince: null });
  await recordBannerStep(banner, 'payment_failed', { reason, title: 'Your banner’s payment did not go through' });
}

/** Applies what the service said of a payment, if the locked banner still waits for that one. */
async function settle(banner, { paymentRef, status }) {
  if (banner.status !== 'pending_payment' || banner.paymentStatus !== 'pending' || banner.paymentRef !== paymentRef)
    return;
  if (status === 'paid') await markPaid(banner);
  if (status === 'failed') await markFailed(banner);
}

/** Fixes the price and the attempt's number first, so that two taps or a retry ask the service for the same payment. */
const beginAttempt = (actor, id, seen) =>
  inTransaction(async () => {
    const banner = await lockBanner(ownBanner(actor, id));
    if (['pending', 'paid'].includes(banner.paymentStatus)) return null;
    assertBannerAllows(banner, 'supplier', 'pay', seen);
    const paymentAttempts = banner.paymentAttempts + (banner.paymentStatus === 'starting' ? 0 : 1);
    return banner.update({
      paymentAttempts,
      paymentMethod: paymentMethod(),
      paymentStatus: 'starting',
      paymentRef: null,
    });
  });

/** The slow half of paying, outside any transaction. Gives null for a payment that is already started. */
export async function startPayment(actor, id, seen) {
  const banner = await beginAttempt(actor, id, seen);
  if (!banner) return null;
  const { reference, paymentAttempts: attempt, price, currency } = banner;
  const started = await paymentService.start({
    reference: attempt === 1 ? reference : `${reference}-${attempt}`,
    amount: formatMoney(price, currency),
    currency,
    description: `Hawser banner: ${banner.headline}`,
    returnUrl: `${settings.publicUrl}/banners/${id}`,
  });
  // The payment exists now, so it must be recorded even if its status is not to be had.
  const status = await paymentService.status(started.paymentRef).catch(() => 'pending');
  return { ...started, attempt, status };
}

export async function recordPayment(actor, id, started) {
  const banner = await lockBanner(ownBanner(actor, id));
  if (banner.paymentStatus !== 'starting' || banner.paymentAttempts !== started?.attempt) return;
  await banner.update({
    paymentStatus: 'pending',
    paymentRef: started.paymentRef,
    paymentUrl: started.url,
    paymentInstructions: started.instructions,
    reason: null,
    waitingSince: new Date(),
  });
  await recordBannerStep(banner, 'payment_started', { actor });
  if (banner.paymentMethod === 'transfer') {
    await notifyStaff(banner, `Expect a transfer of ${displayMoney(banner.price, banner.currency)}`);
  }
  await settle(banner, started);
}

async function checkPayment({ id, paymentRef }) {
  const status = await paymentService.status(paymentRef);
  if (status !== 'pending') await inTransaction(async () => settle(await lockBanner({ id }), { paymentRef, status }));
}

export async function checkOwnPayment(actor, id) {
  const banner = await findBanner(ownBanner(actor, id));
  if (banner.paymentStatus === 'pending' && banner.paymentMethod === paymentMethod()) await checkPayment(banner);
}

/** For suppliers who paid and never came back. A failure is logged, and the next round asks again. */
export async function checkPendingPayments() {
  if (paymentMethod() !== 'provider') return;
  const banners = await Banner.findAll({ where: { ...AWAITING_PAYMENT, paymentMethod: 'provider' }, raw: true });
  await Promise.allSettled(banners.map(checkPayment));
}
