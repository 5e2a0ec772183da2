import { beforeAll, describe, expect, it } from 'vitest';
import { minutesFromNow } from '#domain/days.js';
import { IdempotentAnswer } from '#platform/http/idempotency.js';
import {
  clientWith,
  createCharterer,
  createCompany,
  createForwarder,
  createOwner,
  createStaff,
  createSupplier,
  signedOut,
} from '#test/accounts.js';
import { bannerFields, createBanner, createPaidBanner, decide, payFor, putBannersOnSale } from '#test/banners.js';
import { listVessel, offerVessel, requestCharter } from '#test/charter.js';
import { setClock } from '#test/clock.js';
import { bookConsultation } from '#test/consultations.js';
import { statusesOf } from '#test/deliveries.js';
import { quoteFreight, requestFreight } from '#test/freight.js';
import { createRedemption } from '#test/rewards.js';
import { placeOrder, sendQuote, sendRequest } from '#test/supply.js';
import { openTicket, raiseDispute } from '#test/tickets.js';
import { useServer } from '#test/useServer.js';
import { createVessel } from '#test/vessels.js';

useServer();

let staff;
beforeAll(async () => {
  staff = await createStaff();
});

it('queues all kinds of work together, the longest wait first', async () => {
  const { owner, order } = await placeOrder();
  const ids = [];
  for (const make of [openTicket, bookConsultation, () => raiseDispute(owner, 'order', order), openTicket]) {
    setClock(minutesFromNow(1));
    ids.push((await make(owner)).id);
  }
  expect((await staff.get('/staff/queue')).items.map(({ id }) => id)).toEqual(ids);
  expect(await staff.get('/staff/queue?type=ticket&page=2&pageSize=1')).toMatchObject({
    items: [{ id: ids[3], companyName: 'Nordkapp Shipping' }],
    total: 2,
    counts: { dispute: 1, ticket: 2, consultation: 1 },
  });
});

it('finds a company by its name or by a user’s address', async () => {
  const { company, user } = await createOwner({ name: 'Ærø Ferries' });
  for (const q of ['ærø', user.email.toUpperCase()]) {
    expect((await staff.get(`/staff/companies?${new URLSearchParams({ q })}`)).items).toMatchObject([
      { id: company.id },
    ]);
  }
  expect((await staff.get(`/staff/companies?q=${staff.user.email}`)).total).toBe(0);
});

it('stops a suspended company from trading, until it is reinstated', async () => {
  const [owner, seller] = [await createOwner(), await createCompany(['supplier', 'forwarder'])];
  const rfq = await sendRequest(owner);
  const [quote, freightQuote] = [await sendQuote(seller, rfq), await quoteFreight(seller, await requestFreight(owner))];
  const path = `/staff/companies/${seller.company.id}`;

  expect(await staff.post(`${path}/suspend`, { reason: 'Forged certificates.' })).toMatchObject({
    status: 'suspended',
  });
  expect((await seller.get('/notifications')).items[0].body).toBe('Forged certificates.');
  await expect(sendQuote(seller, rfq)).rejects.toMatchObject({ status: 403 });
  await expect(owner.post(`/quotes/${quote.id}/accept`)).rejects.toMatchObject({ status: 409 });
  await expect(owner.post(`/freight-quotes/${freightQuote.id}/accept`)).rejects.toMatchObject({ status: 409 });

  await staff.post(`${path}/reinstate`);
  await expect(staff.post(`${path}/reinstate`)).rejects.toMatchObject({ status: 409 });
  expect((await sendQuote(seller, rfq)).status).toBe('sent');
  expect((await staff.get(`/staff/log?companyId=${seller.company.id}`)).items).toMatchObject([
    { action: 'staff.reinstated' },
    { action: 'staff.suspended', note: 'Forged certificates.' },
  ]);
});

describe('a suspended company', () => {
  const suspendCompany = ({ company }) => staff.post(`/staff/companies/${company.id}/suspend`, { reason: 'Fraud.' });
  const listIds = async (account, path) => (await account.get(path)).items.map(({ id }) => id);

  it('has its freight request hidden from forwarders until it is reinstated', async () => {
    const [shipper, forwarder] = [await createOwner(), await createForwarder()];
    const request = await requestFreight(shipper);
    await suspendCompany(shipper);
    expect(await listIds(forwarder, '/freight-inbox?view=new')).not.toContain(request.id);
    await expect(quoteFreight(forwarder, request)).rejects.toThrow('cannot trade at present');

    await staff.post(`/staff/companies/${shipper.company.id}/reinstate`);
    expect(await listIds(forwarder, '/freight-inbox?view=new')).toContain(request.id);
  });

  it('has its charter request hidden from owners', async () => {
    const [charterer, owner] = [await createCharterer(), await createOwner()];
    const request = await requestCharter(charterer);
    await suspendCompany(charterer);
    expect(await listIds(owner, '/charter-market')).not.toContain(request.id);
    await expect(offerVessel(owner, request, await createVessel(owner))).rejects.toThrow('cannot trade at present');
  });

  it('has its listings withdrawn', async () => {
    const owner = await createOwner();
    const listing = await listVessel(owner, await createVessel(owner, { status: 'idle' }));
    await suspendCompany(owner);
    expect((await owner.get(`/charter-listings/${listing.id}`)).status).toBe('withdrawn');
  });

  it('is not notified of a cargo that fits its idle vessel', async () => {
    const owner = await createOwner();
    await createVessel(owner, { status: 'idle' });
    await suspendCompany(owner);
    await requestCharter(await createCharterer());
    expect((await owner.get('/notifications')).items).toMatchObject([{ title: 'Your company is suspended' }]);
  });
});

describe('staff are notified', () => {
  let recipient;
  beforeAll(async () => {
    recipient = await createStaff();
    await putBannersOnSale(staff);
  });
  const getLatestNotification = async () => (await recipient.get('/notifications')).items[0];

  it('of a bank transfer to expect', async () => {
    const supplier = await createSupplier();
    const banner = await payFor(supplier, await createBanner(supplier));
    expect(await getLatestNotification()).toMatchObject({
      title: 'Expect a transfer of USD 87.50',
      linkedType: 'staff_banner',
      linkedId: banner.id,
    });
  });

  it('of a banner whose payment a colleague confirmed', async () => {
    const banner = await createPaidBanner(await createSupplier(), await createStaff());
    expect(await getLatestNotification()).toMatchObject({ title: 'Banner to review', linkedId: banner.id });
  });

  it('of a corrected banner', async () => {
    const supplier = await createSupplier();
    const banner = await decide(staff, 'reject', await createPaidBanner(supplier, staff), 'The image is blurred.');
    await supplier.put(`/banners/${banner.id}`, bannerFields());
    expect(await getLatestNotification()).toMatchObject({ title: 'Corrected banner to review', linkedId: banner.id });
  });

  it('of a redemption', async () => {
    const redemption = await createRedemption(await createOwner(), staff);
    expect(await getLatestNotification()).toMatchObject({ linkedType: 'staff_redemption', linkedId: redemption.id });
  });
});

describe('a console code', () => {
  const enter = (body) => signedOut().call('POST', '/auth/console', { body });

  it('works once, for two minutes, and is never stored as an answer', async () => {
    const code = await staff.post('/staff/console-code', {}, { key: 'once' });
    expect(await IdempotentAnswer.count()).toBe(0);
    expect(await statusesOf([enter(code), enter(code)])).toEqual([200, 422]);

    const late = await staff.post('/staff/console-code');
    setClock(minutesFromNow(2));
    expect((await enter(late)).status).toBe(422);
  });

  it('gives a session that ends when the phone signs out', async () => {
    const phone = await createStaff();
    const webView = clientWith((await enter(await phone.post('/staff/console-code'))).body.token);
    expect((await webView.get('/me')).user.id).toBe(phone.user.id);
    await phone.post('/auth/logout');
    await expect(webView.get('/staff/queue')).rejects.toMatchObject({ status: 401 });
  });
});
