import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { daysFromNow } from '#domain/days.js';
import { createStaff, createSupplier } from '#test/accounts.js';
import {
  BANK_DETAILS,
  bannerFields,
  createBanner,
  createLiveBanner,
  createPaidBanner,
  decide,
  payFor,
  putBannersOnSale,
  runningFor,
} from '#test/banners.js';
import { setClock } from '#test/clock.js';
import { pdfFile, photoFile } from '#test/files.js';
import { useServer } from '#test/useServer.js';

useServer();

let staff;
let supplier;
beforeAll(async () => {
  [staff, supplier] = [await createStaff(), await createSupplier()];
});

const change = ({ id }, fields) => supplier.put(`/banners/${id}`, bannerFields(fields));
const workOn = async ({ id }) =>
  (await staff.get('/staff/queue?pageSize=200')).items.find((work) => work.id === id)?.type;

it('sells no banner until the operator has set a price and a bank account', async () => {
  await putBannersOnSale(staff, { bankDetails: null });
  expect(await supplier.get('/banners/terms')).toMatchObject({ dayPrice: null });
  await expect(createBanner(supplier)).rejects.toThrow('not on sale');
});

describe('on sale at 12.50 a day', () => {
  beforeAll(() => putBannersOnSale(staff));

  it('takes the server’s price, and anew on each change until a payment starts', async () => {
    const banner = await createBanner(supplier, { price: '0.01', status: 'live', paymentStatus: 'paid' });
    expect(banner).toMatchObject({ price: '87.50', currency: 'USD', status: 'pending_payment', paymentStatus: null });
    const shorter = await change(banner, runningFor(1, 2));
    expect(shorter.price).toBe('25.00');
    await expect(payFor(supplier, banner)).rejects.toThrow('has just been changed');

    await payFor(supplier, shorter);
    await expect(change(banner, runningFor(1, 3))).rejects.toThrow('covers 2 days');
    expect(await change(banner, runningFor(5, 6))).toMatchObject({ price: '25.00' });
  });

  it('waits for staff to confirm the transfer, and then for their review', async () => {
    const banner = await payFor(supplier, await createBanner(supplier));
    expect(banner).toMatchObject({
      paymentStatus: 'pending',
      paymentRef: banner.reference,
      paymentInstructions: `Hawser\n${BANK_DETAILS}`,
    });
    expect(await workOn(banner)).toBe('payment');
    await expect(decide(staff, 'approve', banner)).rejects.toMatchObject({ status: 409 });

    await decide(staff, 'fail-payment', banner, 'Nothing came in ten days.');
    expect(await payFor(supplier, banner)).toMatchObject({
      paymentStatus: 'pending',
      paymentRef: `${banner.reference}-2`,
    });
    await decide(staff, 'confirm-payment', banner);
    expect(await workOn(banner)).toBe('banner');
    expect(await decide(staff, 'approve', banner)).toMatchObject({ status: 'live' });
    expect(await workOn(banner)).toBeUndefined();
    expect((await staff.get('/staff/log?pageSize=2')).items).toMatchObject([
      { action: 'banners.approved' },
      { action: 'banners.paymentConfirmed', note: 'USD 87.50' },
    ]);
  });

  it('takes a correction at no cost, and never approves what staff have not seen', async () => {
    const banner = await decide(staff, 'reject', await createPaidBanner(supplier, staff), 'The image is blurred.');
    expect(await supplier.get(`/banners/${banner.id}`)).toMatchObject({
      status: 'rejected',
      reason: 'The image is blurred.',
    });

    const corrected = await supplier.put(`/banners/${banner.id}`, undefined, {
      file: await photoFile(),
      fields: bannerFields(),
    });
    expect(corrected).toMatchObject({ status: 'in_review', price: '87.50', paymentStatus: 'paid', reason: null });
    await expect(supplier.get(`/documents/${banner.imageKey}/file`)).rejects.toMatchObject({ status: 404 });
    await expect(decide(staff, 'approve', banner)).rejects.toThrow('has just been changed');
    await decide(staff, 'approve', corrected);
    await expect(change(corrected)).rejects.toMatchObject({ status: 409 });
  });

  it('lets either a change or an approval through when both come at once', async () => {
    const banner = await createPaidBanner(supplier, staff);
    const outcomes = await Promise.allSettled([
      change(banner, { headline: 'Unseen' }),
      decide(staff, 'approve', banner),
    ]);
    expect(outcomes.flatMap(({ reason }) => reason?.status ?? [])).toEqual([409]);
  });

  it('keeps the days that a banner has not had, when it is taken down or reviewed too late', async () => {
    const live = await createLiveBanner(supplier, staff);
    const late = await createPaidBanner(supplier, staff, runningFor(0, 1));
    setClock(daysFromNow(3));
    await expect(decide(staff, 'approve', late)).rejects.toThrow('days have passed');
    expect(await change(late, runningFor(0, 1))).toMatchObject({ price: '25.00' });
    expect(await decide(staff, 'reject', live, 'The offer is misleading.')).toMatchObject({ coveredDays: 4 });
  });

  it('stores a small copy of the image, which cannot be removed by itself', async () => {
    const { imageKey } = await createBanner(supplier);
    const image = await supplier.get(`/documents/${imageKey}/file`);
    expect(await sharp(image).metadata()).toMatchObject({ format: 'jpeg', width: 600, height: 400 });
    await expect(supplier.delete(`/documents/${imageKey}`)).rejects.toMatchObject({ status: 409 });
    for (const file of [await pdfFile(), { name: 'Cut.jpg', bytes: image.subarray(0, 200) }]) {
      await expect(supplier.upload('/banners', file, bannerFields())).rejects.toMatchObject({ status: 422 });
    }
  });

  it.each([
    ['startDate', runningFor(-1, 3)],
    ['endDate', runningFor(3, 2)],
    ['endDate', runningFor(0, 90)],
    ['endDate', { endDate: 'soon' }],
    ['target', { targetType: 'category' }],
    ['headline', { headline: ' ' }],
  ])('refuses a wrong %s', async (field, fields) => {
    await expect(createBanner(supplier, fields)).rejects.toMatchObject({
      status: 422,
      fields: { [field]: expect.any(String) },
    });
  });
});
