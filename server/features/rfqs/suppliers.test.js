import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createColleague, createCompany, createOwner, createSupplier, signedOut } from '#test/accounts.js';
import { photoFile } from '#test/files.js';
import { draftRequest, linkCodeOf, sendQuote, sendRequest } from '#test/supply.js';
import { useServer } from '#test/useServer.js';

useServer();

// Each test has a port of its own, which `local` serves and `distant` does not.
let owner, local, distant, port;
beforeEach(async () => {
  port = `Anchorage ${randomUUID()}`;
  owner = await createOwner();
  local = await createSupplier({ name: 'Zeta Local Stores', supplyPorts: [port] });
  distant = await createSupplier({ name: 'Alpha Distant Stores' });
});

const inviting = (...suppliers) => ({ port, invitedSupplierIds: suppliers.map(({ company }) => company.id) });
const canOpen = async (account, { id }) => (await account.call('GET', `/rfqs/${id}`)).status === 200;
const noticesOf = async (account) => (await account.get('/notifications')).items.map(({ title }) => title);
const join = (account, rfq) => account.post(`/request-links/${linkCodeOf(rfq)}/join`);
const NEW_REQUEST = 'New request from Nordkapp Shipping';

describe('who sees a request', () => {
  it('is the buyer alone for a draft, and then the invited alone', async () => {
    const rfq = await draftRequest(owner, inviting(distant));
    expect(await canOpen(distant, rfq)).toBe(false);
    await owner.post(`/rfqs/${rfq.id}/send`);
    expect([await canOpen(distant, rfq), await canOpen(local, rfq)]).toEqual([true, false]);
    expect([await noticesOf(distant), await noticesOf(local)]).toEqual([[NEW_REQUEST], []]);
  });

  it('is every supplier for an open one, which is announced to those who serve its port', async () => {
    const rfq = await sendRequest(owner, inviting());
    expect(rfq).toMatchObject({ openToAll: true, toldSupplierCount: 1 });
    expect(await canOpen(distant, rfq)).toBe(true);
    expect([await noticesOf(distant), await noticesOf(local)]).toEqual([[], [NEW_REQUEST]]);
  });

  it('never includes those invited to a draft that is cancelled', async () => {
    const rfq = await draftRequest(owner, inviting(local));
    await owner.post(`/rfqs/${rfq.id}/cancel`);
    expect([await canOpen(local, rfq), await noticesOf(local)]).toEqual([false, []]);
  });

  it('grows by an invitation after Send, which tells each supplier once', async () => {
    const rfq = await sendRequest(owner, inviting(local));
    const supplierIds = [local, distant, distant].map(({ company }) => company.id);
    await Promise.all([1, 2].map(() => owner.post(`/rfqs/${rfq.id}/invitations`, { supplierIds })));
    expect(await canOpen(distant, rfq)).toBe(true);
    expect([await noticesOf(distant), await noticesOf(local)]).toEqual([[NEW_REQUEST], [NEW_REQUEST]]);
  });
});

it('keeps a company from inviting itself or a non-supplier, and from quoting on its own request', async () => {
  const both = await createCompany(['owner', 'supplier'], { supplyPorts: [port] });
  for (const invited of [both, owner])
    await expect(draftRequest(both, inviting(invited))).rejects.toMatchObject({ status: 422 });
  const rfq = await sendRequest(both, inviting());
  await expect(sendQuote(both, rfq)).rejects.toMatchObject({ status: 403 });
  expect(await noticesOf(both)).toEqual([]);
});

it('lists first the suppliers that serve the port, with country and rating', async () => {
  const { items, atPortCount } = await owner.get(`/suppliers?port=${port}`);
  expect(atPortCount).toBe(1);
  expect(items.slice(0, 2)).toMatchObject([
    { id: local.company.id, servesPort: true, countryName: 'Singapore', ratingAvg: null },
    { servesPort: false },
  ]);
  const names = (await owner.get('/suppliers?q=distant')).items.map(({ name }) => name);
  expect(new Set(names)).toEqual(new Set(['Alpha Distant Stores']));
});

describe('the invitation link', () => {
  it('names only the buyer, until a supplier joins by it', async () => {
    const rfq = await sendRequest(owner, inviting(local));
    expect(await signedOut().get(`/request-links/${linkCodeOf(rfq)}`)).toEqual({
      buyerName: 'Nordkapp Shipping',
      takesQuotes: true,
    });
    expect(await Promise.all([distant, distant, owner].map((account) => join(account, rfq)))).toEqual(
      Array(3).fill({ rfqId: rfq.id }),
    );
    await sendQuote(distant, rfq);
    expect((await owner.get(`/rfqs/${rfq.id}`)).suppliers).toMatchObject([
      { id: distant.company.id, standing: 'quoted', joinedByLink: true },
      { id: local.company.id, standing: 'invited', joinedByLink: false },
    ]);
  });

  it('keeps a place on a draft, whatever the buyer then picks, and opens on Send', async () => {
    const rfq = await draftRequest(owner, inviting());
    expect(await join(distant, rfq)).toEqual({ rfqId: null });
    expect(await canOpen(distant, rfq)).toBe(false);
    await owner.patch(`/rfqs/${rfq.id}`, { ...inviting(local), version: rfq.version });
    await owner.post(`/rfqs/${rfq.id}/send`);
    expect([await canOpen(distant, rfq), await noticesOf(distant)]).toEqual([true, [NEW_REQUEST]]);
  });

  it('does not close an open request to the others', async () => {
    const rfq = await draftRequest(owner, inviting());
    await join(distant, rfq);
    expect(await owner.post(`/rfqs/${rfq.id}/send`)).toMatchObject({ openToAll: true, toldSupplierCount: 2 });
  });

  it('ends with a new link, or with the request', async () => {
    const rfq = await sendRequest(owner, inviting(local));
    const renewed = await owner.post(`/rfqs/${rfq.id}/link`);
    await expect(join(distant, rfq)).rejects.toMatchObject({ status: 404 });
    await owner.post(`/rfqs/${rfq.id}/close`);
    await expect(join(distant, renewed)).rejects.toMatchObject({ status: 409 });
    expect(await canOpen(distant, rfq)).toBe(false);
  });
});

describe('after Send', () => {
  it('the buyer sees who has opened, declined or quoted', async () => {
    const rfq = await sendRequest(owner, inviting());
    const standings = async () => (await owner.get(`/rfqs/${rfq.id}`)).suppliers;
    await local.post(`/rfqs/${rfq.id}/opened`);
    expect(await standings()).toMatchObject([{ standing: 'opened' }]);
    await local.post(`/rfqs/${rfq.id}/decline`, { reason: 'No stock' });
    expect(await standings()).toMatchObject([{ standing: 'declined', declineReason: 'No stock' }]);
    const quote = await sendQuote(local, rfq);
    expect(await standings()).toMatchObject([{ standing: 'quoted', declineReason: null }]);
    await local.post(`/quotes/${quote.id}/withdraw`);
    expect(await standings()).toMatchObject([{ standing: 'withdrawn' }]);
  });

  it('each supplier has a thread with the buyer, which neither a rival nor the crew can read', async () => {
    const rfq = await sendRequest(owner, inviting(local, distant));
    const { threadId } = await local.get(`/rfqs/${rfq.id}/thread`);
    await local.post(`/threads/${threadId}/messages`, { body: 'Is 7.31 too much?' });

    expect(await owner.get(`/rfqs/${rfq.id}/thread?supplierId=${local.company.id}`)).toEqual({
      threadId,
      unreadMessages: 1,
    });
    expect([await noticesOf(owner), await noticesOf(distant)]).toEqual([
      ['Message from Zeta Local Stores'],
      [NEW_REQUEST],
    ]);
    for (const outsider of [distant, await createColleague(owner, 'crew', rfq.vesselId)]) {
      await expect(outsider.get(`/threads/${threadId}/messages`)).rejects.toMatchObject({ status: 404 });
    }
  });

  it('attachments are the buyer’s to add, and stay', async () => {
    const both = await createCompany(['owner', 'supplier']);
    const path = `/rfqs/${(await sendRequest(owner, inviting(both))).id}/documents`;
    const photo = await owner.upload(path, await photoFile());
    expect(await both.get(path)).toMatchObject({ items: [{ id: photo.id }], actions: [] });
    expect(await noticesOf(both)).toContain('New attachment from Nordkapp Shipping');
    await expect(both.upload(path, await photoFile())).rejects.toMatchObject({ status: 409 });
    await expect(owner.delete(`/documents/${photo.id}`)).rejects.toMatchObject({ status: 409 });
  });

  it('a cancellation tells each supplier once, quoted or not', async () => {
    const rfq = await sendRequest(owner, inviting(local, distant));
    await sendQuote(local, rfq);
    await owner.post(`/rfqs/${rfq.id}/cancel`);
    expect((await noticesOf(distant)).sort()).toEqual([NEW_REQUEST, 'Request cancelled']);
    expect(await noticesOf(local)).toHaveLength(2);
  });
});
