import { beforeAll, describe, expect, it } from 'vitest';
import { setStaff } from '#features/accounts/commands/setStaff.js';
import { createColleague, createStaff, createSupplier } from '#test/accounts.js';
import { createBanner, createPaidBanner, decide, payFor, putBannersOnSale } from '#test/banners.js';
import { createRedemption } from '#test/rewards.js';
import { placeOrder } from '#test/supply.js';
import { raiseDispute, resolveTicket } from '#test/tickets.js';
import { useServer } from '#test/useServer.js';

useServer();

let insider;
let outsider;
beforeAll(async () => {
  outsider = await createStaff();
  insider = await createSupplier();
  const colleague = await createColleague(insider, 'member');
  for (const { user } of [insider, colleague]) await setStaff(user.email, true);
  await putBannersOnSale(outsider);
});

/** Each creates a record of the insider's company that waits for staff, and returns the insider's decision on it. */
const DECISIONS = {
  async 'ruling on a dispute by'() {
    const { order } = await placeOrder({ supplier: insider });
    const ticket = await raiseDispute(insider, 'order', order);
    return () => resolveTicket(insider, ticket);
  },
  async 'ruling on a dispute against'() {
    const { owner, order } = await placeOrder({ supplier: insider });
    const ticket = await raiseDispute(owner, 'order', order);
    return () => resolveTicket(insider, ticket);
  },
  async 'confirming a transfer of'() {
    const banner = await payFor(insider, await createBanner(insider));
    return () => decide(insider, 'confirm-payment', banner);
  },
  async 'approving a banner of'() {
    const banner = await createPaidBanner(insider, outsider);
    return () => decide(insider, 'approve', banner);
  },
  async 'fulfilling a redemption of'() {
    const redemption = await createRedemption(insider, outsider);
    return () => insider.post(`/staff/redemptions/${redemption.id}/fulfil`, {});
  },
  async 'lifting the suspension of'() {
    const path = `/staff/companies/${insider.company.id}`;
    await outsider.post(`${path}/suspend`, { reason: 'Unpaid fees' });
    return () => insider.post(`${path}/reinstate`);
  },
};

describe.each(Object.keys(DECISIONS))('%s the staff member’s own company', (name) => {
  let makeDecision;
  beforeAll(async () => {
    await setStaff(outsider.user.email, true);
    makeDecision = await DECISIONS[name]();
  });

  it('is refused while a staff member is outside that company', async () => {
    await expect(makeDecision()).rejects.toMatchObject({
      status: 403,
      message: expect.stringContaining('another staff member must'),
    });
  });

  it('is allowed when all staff belong to that company', async () => {
    await setStaff(outsider.user.email, false);
    await expect(makeDecision()).resolves.toHaveProperty('id');
  });
});
