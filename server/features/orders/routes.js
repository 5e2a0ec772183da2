import { reasonSchema } from '#domain/schemas/fields.js';
import { acceptSchema, awardSchema, confirmSchema, dispatchSchema, orderListQuery } from '#domain/schemas/orders.js';
import { office, officeOrCrew } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { cancelOrder } from './commands/cancelOrder.js';
import { confirmOrder } from './commands/confirmOrder.js';
import { dispatchOrder } from './commands/dispatchOrder.js';
import { acceptQuote, awardRfq } from './commands/placeOrders.js';
import { listOrders, readOrder } from './queries.js';

const answersOrder = (command) => ({
  answer: 'The order.',
  handle: async ({ actor, params, body }) => readOrder(actor, (await command(actor, params.id, body)).id),
});

export default [
  route('POST /quotes/:id/accept', {
    summary: 'Order a quote, or some of its lines',
    description: 'With no `lineIds`, every priced line that is open is ordered. `quantities` lowers what was offered.',
    policy: office('owner'),
    body: acceptSchema,
    status: 201,
    ...answersOrder(acceptQuote),
  }),
  route('POST /rfqs/:id/award', {
    summary: 'Order from several quotes at once, all or nothing',
    answer: '`{items}`, the orders.',
    policy: office('owner'),
    body: awardSchema,
    status: 201,
    async handle({ actor, params, body }) {
      const items = [];
      for (const { id } of await awardRfq(actor, params.id, body.picks)) items.push(await readOrder(actor, id));
      return { items };
    },
  }),
  route('GET /orders', {
    summary: 'List your orders, newest first',
    answer: 'A list of orders, without their lines, notes, invoices and timeline.',
    policy: officeOrCrew('owner', 'supplier'),
    query: orderListQuery,
    handle: ({ actor, query }) => listOrders(actor, query),
  }),
  route('GET /orders/:id', {
    summary: 'Read an order',
    answer: 'The order with its `lines`, `deliveryNotes`, `invoices` and `timeline`. Crew get no prices.',
    policy: officeOrCrew('owner', 'supplier'),
    handle: ({ actor, params }) => readOrder(actor, params.id),
  }),
  route('POST /orders/:id/confirm', {
    summary: 'Confirm an order, with its delivery day',
    policy: office('supplier'),
    body: confirmSchema,
    ...answersOrder(confirmOrder),
  }),
  route('POST /orders/:id/dispatch', {
    summary: 'Say that an order is on its way',
    policy: office('supplier'),
    body: dispatchSchema,
    ...answersOrder(dispatchOrder),
  }),
  route('POST /orders/:id/cancel', {
    summary: 'Cancel an order that has no delivery note',
    policy: office('owner', 'supplier'),
    body: reasonSchema,
    ...answersOrder(cancelOrder),
  }),
];
