import { completeFixture, deliveredOrder } from '#test/reviews.js';
import { createShipment } from '#test/freight.js';
import { row } from '../cast.js';

const ENDED = {
  orders: ({ owner, supplier, vessel }) => deliveredOrder({ owner, supplier, request: { vesselId: vessel.id } }),
  shipments: ({ owner, forwarder }) => createShipment(owner, forwarder, { status: 'delivered' }),
  fixtures: ({ owner, charterer }) => completeFixture(charterer, owner),
};

const onEnded = (records, body) => async (cast) => ({
  as: cast.owner,
  params: { id: (await ENDED[records](cast)).id },
  body,
});

/** The buyer's page, with a review by the supplier that it ordered from. */
async function reviewedBuyer(cast) {
  const { owner, supplier } = cast;
  const { id } = await ENDED.orders(cast);
  await supplier.post(`/orders/${id}/reviews`, { stars: 5 });
  return { as: owner, params: { id: owner.company.id }, secrets: [id, supplier.company.id, supplier.company.name] };
}

// signed out, stranger, rival supplier, crew, wrong role
export default {
  ...Object.fromEntries(
    Object.keys(ENDED).flatMap((records) => [
      [`GET /${records}/:id/reviews`, row([401, 404, 404, 403, 404], onEnded(records))],
      [`POST /${records}/:id/reviews`, row([401, 404, 404, 403, 404], onEnded(records, { stars: 4 }))],
    ]),
  ),
  'GET /companies/:id': row([401, 200, 200, 403, 200], reviewedBuyer),
  'GET /companies/:id/reviews': row([401, 200, 200, 403, 200], reviewedBuyer),
};
