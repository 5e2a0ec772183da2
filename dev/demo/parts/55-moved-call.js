import { addDays, dayOf } from '#domain/days.js';
import { placeOrder } from '#test/supply.js';
import { catalogueLines } from '../lines.js';

/** Storm Petrel makes Fujairah four days early, and sails before her stores are due. */
export default async function moveCall({ owner, straits, portCalls }) {
  const { id, vesselId, eta } = portCalls.stormPetrelFujairah;
  const lines = await catalogueLines(owner, [
    ['safety helmet white', '12'],
    ['leather work gloves', '48'],
    ['cotton rags white', '75'],
  ]);
  const { order } = await placeOrder({
    owner,
    supplier: straits,
    request: { vesselId, portCallId: id, requiredBy: dayOf(eta), title: 'Safety gear and rags', lines },
    prices: ['14.50', '2.80', '1.60'],
    quote: { leadDays: 8, charges: [{ label: 'Launch to anchorage', amount: '240' }] },
  });
  await straits.post(`/orders/${order.id}/confirm`);
  await owner.patch(`/port-calls/${id}`, {
    eta: `${addDays(dayOf(eta), -4)}T09:00`,
    etd: `${addDays(dayOf(eta), -3)}T18:00`,
  });
}
