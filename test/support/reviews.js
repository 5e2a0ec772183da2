// Records that have come far enough to be reviewed.
import { createFixture } from './charter.js';
import { deliver, placeOrder } from './supply.js';
import { createVessel } from './vessels.js';

export async function deliveredOrder(trade) {
  const { supplier, order } = await placeOrder(trade);
  await deliver(supplier, order);
  return order;
}

export async function completeFixture(charterer, owner) {
  const { id } = await createFixture(charterer, owner, await createVessel(owner));
  return owner.post(`/fixtures/${id}/complete`);
}
