import { beforeAll, expect, it } from 'vitest';
import { importSettingsModule } from '#platform/modules.js';
import { settings } from '#platform/settings.js';
import { createStaff, createSupplier } from '#test/accounts.js';
import { createBanner, decide, payFor, putBannersOnSale } from '#test/banners.js';
import { useSingleProcessServer } from '#test/useServer.js';
import { checkPendingPayments } from '../commands/payForBanner.js';

useSingleProcessServer({ HAWSER_PAYMENT_MODULE: 'dev/localPaymentService.js', HAWSER_LOG_LEVEL: 'silent' });

let staff;
let supplier;
let payments;
beforeAll(async () => {
  // The server's copy: an import in this file would give Vitest's own.
  ({ payments } = await importSettingsModule('HAWSER_PAYMENT_MODULE', settings.paymentModule, []));
  [staff, supplier] = [await createStaff(), await createSupplier()];
  await putBannersOnSale(staff, { bankDetails: null });
});

const buy = async (headline) => payFor(supplier, await createBanner(supplier, { headline }));
const check = ({ id }) => supplier.post(`/banners/${id}/check-payment`);

it('takes one payment of the server’s price, however many taps come at once', async () => {
  const banner = await createBanner(supplier);
  await Promise.all([payFor(supplier, banner), payFor(supplier, banner), payFor(supplier, banner)]);

  expect([...payments.values()].filter(({ reference }) => reference.startsWith(banner.reference))).toMatchObject([
    { amount: '87.50', currency: 'USD' },
  ]);
  const { status, timeline } = await supplier.get(`/banners/${banner.id}`);
  expect([status, ...timeline.map(({ action }) => action)]).toEqual([
    'in_review',
    'created',
    'payment_started',
    'paid',
  ]);
});

it('offers a new attempt after a failed payment', async () => {
  const banner = await buy('A failed payment');
  expect(banner).toMatchObject({ status: 'pending_payment', paymentStatus: 'failed', actions: ['edit', 'pay', 'end'] });
  expect((await payFor(supplier, banner)).paymentRef).toBe(`${banner.reference}-2`);
});

it('settles a pending payment when the supplier asks, or else by itself', async () => {
  const [asked, left] = [await buy('A pending payment'), await buy('A pending payment')];
  expect(await check(asked)).toMatchObject({ paymentStatus: 'pending', actions: ['edit', 'check_payment'] });
  await expect(decide(staff, 'confirm-payment', asked)).rejects.toMatchObject({ status: 409 });

  payments.get(asked.paymentRef).status = 'failed';
  payments.get(left.paymentRef).status = 'paid';
  expect(await check(asked)).toMatchObject({ paymentStatus: 'failed' });
  await checkPendingPayments();
  expect(await supplier.get(`/banners/${left.id}`)).toMatchObject({ status: 'in_review' });
});

it('takes an answer that it does not know for no answer', async () => {
  const banner = await buy('A pending payment');
  payments.get(banner.paymentRef).status = 'authorised';
  await expect(check(banner)).rejects.toMatchObject({ status: 503 });
  expect(await supplier.get(`/banners/${banner.id}`)).toMatchObject({ paymentStatus: 'pending' });
});
