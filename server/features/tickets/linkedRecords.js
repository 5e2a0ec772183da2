import { readFixture } from '#features/charter/fixtureQueries.js';
import { findFixture } from '#features/charter/policy.js';
import { freezeShipment, ruleOnShipment } from '#features/freight/commands/disputeShipment.js';
import { findShipment } from '#features/freight/policy.js';
import { readShipment } from '#features/freight/shipmentQueries.js';
import { freezeOrder, ruleOnOrder } from '#features/orders/commands/disputeOrder.js';
import { findOrder } from '#features/orders/policy.js';
import { readOrderForStaff } from '#features/orders/queries.js';

/** What a ticket can be about. Staff `read` the record only while a ticket of the kind `shownIn` is unresolved. */
export const LINKED_RECORDS = {
  order: {
    find: findOrder,
    freeze: freezeOrder,
    rule: ruleOnOrder,
    partyIds: (order) => [order.buyerId, order.supplierId],
    shownIn: 'dispute',
    read: (_staff, { linkedId }) => readOrderForStaff(linkedId),
  },
  shipment: {
    find: findShipment,
    freeze: freezeShipment,
    rule: ruleOnShipment,
    partyIds: (shipment) => [shipment.shipperId, shipment.forwarderId],
    shownIn: 'dispute',
    read: (staff, { linkedId }) => readShipment(staff, linkedId),
  },
  fixture: {
    find: findFixture,
    shownIn: 'support',
    read: (_staff, { companyId, linkedId }) => readFixture({ companyId }, linkedId),
  },
};
