import { expect, it } from 'vitest';
import { BUSINESS_ROLES } from '#domain/roles.js';
import { createColleague, createCompany, createStaff } from '#test/accounts.js';
import { createBanner, putBannersOnSale } from '#test/banners.js';
import { createFixture, listVessel, offerVessel, requestCharter } from '#test/charter.js';
import { createShipment, quoteFreight, requestFreight } from '#test/freight.js';
import { placeOrder, sendQuote, sendRequest } from '#test/supply.js';
import { useServer } from '#test/useServer.js';
import { createVessel } from '#test/vessels.js';

useServer();

const createTrader = () => createCompany(BUSINESS_ROLES);
const dropRole = (account, role) =>
  account.patch('/company', { roles: BUSINESS_ROLES.filter((other) => other !== role) });
const getReference = async (pendingRecord) => (await pendingRecord).reference;

/** Each opens one record for `own` with `other`, and returns the text by which the refusal must name it. */
const OPENERS = {
  owner: {
    request: (own) => getReference(sendRequest(own)),
    order: async (own, other) => (await placeOrder({ owner: own, supplier: other })).order.reference,
    fixture: async (own, other) => getReference(createFixture(other, own, await createVessel(own))),
    async offer(own, other) {
      const request = await requestCharter(other);
      await offerVessel(own, request, await createVessel(own));
      return `your offer for ${request.reference}`;
    },
    async listing(own) {
      await listVessel(own, await createVessel(own, { status: 'idle' }));
      return 'the listing of Polar Tern';
    },
    async crewAccount(own) {
      await createColleague(own, 'crew', (await createVessel(own)).id);
      return 'the crew account of Chief Officer';
    },
  },
  supplier: {
    order: async (own, other) => (await placeOrder({ owner: other, supplier: own })).order.reference,
    async quote(own, other) {
      const rfq = await sendRequest(other);
      await sendQuote(own, rfq);
      return `your quote for ${rfq.reference}`;
    },
    async banner(own) {
      await putBannersOnSale(await createStaff());
      return getReference(createBanner(own));
    },
  },
  forwarder: {
    async quote(own, other) {
      const request = await requestFreight(other);
      await quoteFreight(own, request);
      return `your quote for ${request.reference}`;
    },
  },
  charterer: {
    request: (own) => getReference(requestCharter(own)),
    fixture: async (own, other) => getReference(createFixture(own, other, await createVessel(other))),
  },
};

const CASES = BUSINESS_ROLES.flatMap((role) => Object.keys(OPENERS[role]).map((recordType) => [role, recordType]));

it.each(CASES)('refuses to drop the role %s, naming its open %s', async (role, recordType) => {
  const own = await createTrader();
  const expectedName = await OPENERS[role][recordType](own, await createTrader());
  await expect(dropRole(own, role)).rejects.toMatchObject({
    status: 409,
    message: expect.stringContaining(`: ${expectedName}.`),
  });
});

it('drops a role while another role has open business', async () => {
  const { owner } = await placeOrder({ owner: await createTrader() });
  expect((await dropRole(owner, 'supplier')).company.roles).toEqual(['owner', 'forwarder', 'charterer']);
});

it('refuses a member who drops a role', async () => {
  const member = await createColleague(await createTrader(), 'member');
  await expect(dropRole(member, 'owner')).rejects.toMatchObject({ status: 403 });
});

it('keeps a shipment reachable for a former forwarder', async () => {
  const forwarder = await createTrader();
  const shipment = await createShipment(await createTrader(), forwarder);
  await dropRole(forwarder, 'forwarder');
  const moved = await forwarder.post(`/shipments/${shipment.id}/milestones`, { status: 'picked_up' });
  expect(moved.status).toBe('picked_up');
});

it('does not revive the rejected quote of a former supplier', async () => {
  const [owner, winner, loser] = [await createTrader(), await createTrader(), await createTrader()];
  const rfq = await sendRequest(owner);
  const lostQuote = await sendQuote(loser, rfq);
  const order = await owner.post(`/quotes/${(await sendQuote(winner, rfq)).id}/accept`);
  await dropRole(loser, 'supplier');
  await owner.post(`/orders/${order.id}/cancel`, { reason: 'Out of stock' });
  await expect(owner.post(`/quotes/${lostQuote.id}/accept`)).rejects.toMatchObject({ status: 409 });
});
