import { daysBetween, todayIn } from '#domain/days.js';

// Each is `[stars, text]` by the buyer, and then by the supplier. The newest deliveries are left to be rated.
const ORDER_REVIEWS = {
  oldest: [
    [5, 'The launch was alongside within an hour of anchoring. Every line as ordered.'],
    [5, 'A clear list, and paid early.'],
  ],
  rotterdam: [[5, 'Well packed, and marked by department. The certificates came with the goods.'], [4]],
  santos: [[4, 'Good quality. The lorry waited at the gate for its customs papers.']],
  busan: [[4]],
  closed: [
    [5, 'The rope came with its class certificate, and they rang the mate before the launch left.'],
    [5, 'The crew had the crane ready.'],
  ],
  closedShort: [[3, 'On time, but one line was short and we only heard of it at the gangway.']],
};

export default async function addReviews(world) {
  const { owner, straits, maas, jurong, forwarder, meridian, shipper, charterer } = world;
  const accounts = [owner, straits, maas, jurong, forwarder, meridian, shipper, charterer];
  const review = (companyId, path, [stars, text]) =>
    accounts.find(({ company }) => company.id === companyId).post(`${path}/reviews`, { stars, text });

  for (const [name, [byBuyer, bySupplier]] of Object.entries(ORDER_REVIEWS)) {
    const path = `/orders/${world.orders[name].id}`;
    const { buyerId, supplierId, deliveredOn } = await owner.get(path);
    await world.daysAgo(daysBetween(deliveredOn, todayIn('UTC')) - 2, async () => {
      await review(buyerId, path, byBuyer);
      if (bySupplier) await review(supplierId, path, bySupplier);
    });
  }

  const shipment = world.shipments.delivered;
  await review(shipment.shipper.id, `/shipments/${shipment.id}`, [5, 'Told us of every step before we had to ask.']);
  const fixture = `/fixtures/${world.fixtures.completed.id}`;
  await review(charterer.company.id, fixture, [5, 'The holds passed their first inspection.']);
  await review(owner.company.id, fixture, [4, 'Freight was paid on the day. Loading was slower than agreed.']);
}
