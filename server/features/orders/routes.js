import { reasonSchema } from '#domain/schemas/fields.js';
import {
  acceptSchema,
  awardSchema,
  closeShortSchema,
  confirmSchema,
  dispatchSchema,
  orderFiltersQuery,
  orderListQuery,
  rescheduleSchema,
  tieToCallSchema,
} from '#domain/schemas/orders.js';
import { documentRoutes } from '#features/documents/documentRoutes.js';
import { readRfq } from '#features/rfqs/queries.js';
import { office, officeOrCrew } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { cancelOrder } from './commands/cancelOrder.js';
import { carryOver } from './commands/carryOver.js';
import { closeShort } from './commands/closeShort.js';
import { confirmOrder, rescheduleOrder } from './commands/confirmOrder.js';
import { dispatchOrder } from './commands/dispatchOrder.js';
import { acceptQuote, awardRfq } from './commands/placeOrders.js';
import { tieToCall } from './commands/tieToCall.js';
import { listOrderFilters, listOrders } from './list.js';
import { orderPdf } from './orderPdf.js';
import { orderDocumentAccess } from './policy.js';
import { readOrder } from './queries.js';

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
    description: '`status` also takes `under_way` (goods are still to come) and `open` (not closed or cancelled).',
    answer: 'A list of orders, without their lines, notes, invoices and timeline.',
    policy: officeOrCrew('owner', 'supplier'),
    query: orderListQuery,
    isOffloadable: true,
    handle: ({ actor, query }) => listOrders(actor, query),
  }),
  route('GET /orders/filters', {
    summary: 'List the vessels and ports that your orders can be filtered by',
    answer: '`{vessels: [{id, name}], ports: [{code, name}]}`',
    policy: officeOrCrew('owner', 'supplier'),
    query: orderFiltersQuery,
    handle: ({ actor, query }) => listOrderFilters(actor, query),
  }),
  route('GET /orders/:id', {
    summary: 'Read an order',
    answer:
      'The order with its `lines`, `portCall`, `deliveryNotes`, `receipts`, `invoices` and `timeline`. Crew get no prices.',
    policy: officeOrCrew('owner', 'supplier'),
    isOffloadable: true,
    handle: ({ actor, params }) => readOrder(actor, params.id),
  }),
  route('GET /orders/:id/pdf', {
    summary: 'Download an order as a PDF',
    answer: 'The file. Crew get no prices.',
    policy: officeOrCrew('owner', 'supplier'),
    handle: ({ actor, params }) => orderPdf(actor, params.id),
  }),
  route('POST /orders/:id/confirm', {
    summary: 'Confirm an order, with its delivery day',
    policy: office('supplier'),
    body: confirmSchema,
    ...answersOrder(confirmOrder),
  }),
  route('POST /orders/:id/reschedule', {
    summary: 'Change the delivery day of a confirmed order',
    policy: office('supplier'),
    body: rescheduleSchema,
    ...answersOrder(rescheduleOrder),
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
  route('POST /orders/:id/port-call', {
    summary: 'Tie an undelivered order to a port call of its vessel at its port',
    description: 'For a call that was planned after the order, or a later call at the same port for an order at risk.',
    policy: office('owner'),
    body: tieToCallSchema,
    ...answersOrder(tieToCall),
  }),

  route('POST /orders/:id/close-short', {
    summary: 'End a part-delivered order at what was delivered',
    policy: office('owner'),
    body: closeShortSchema,
    ...answersOrder(closeShort),
  }),
  route('POST /orders/:id/carry-over', {
    summary: 'Carry what an order did not bring into a draft for the vessel’s next port',
    description: 'For an order that is closed short or cancelled. A second call gives the same request.',
    answer: 'The draft request.',
    policy: office('owner'),
    handle: async ({ actor, params }) => readRfq(actor, await carryOver(actor, params.id)),
  }),
  ...documentRoutes('/orders/:id/documents', {
    parentType: 'order',
    policy: office('owner', 'supplier'),
    access: orderDocumentAccess,
  }),
];
