import { photoFile } from '#test/files.js';
import { createPortCall } from '#test/portCalls.js';
import { inDays } from '#test/supply.js';
import { row } from '../cast.js';
import { onTrade, ordered, partDelivered, quoted } from '../trade.js';

async function confirmed(cast) {
  const trade = await ordered(cast);
  await cast.supplier.post(`/orders/${trade.order.id}/confirm`);
  return trade;
}

const withReason = () => ({ body: { reason: 'The ship has sailed.' } });

async function closedShort(cast) {
  const trade = await partDelivered(cast);
  await cast.owner.post(`/orders/${trade.order.id}/close-short`);
  return trade;
}

async function createOrderWithUntiedCall(cast) {
  const trade = await ordered(cast);
  const { vessel, port } = trade.order;
  return { ...trade, call: await createPortCall(cast.owner, vessel, { port }) };
}

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'POST /quotes/:id/accept': row([401, 404, 403, 403, 403], onTrade(quoted, 'owner', 'quote')),
  'POST /rfqs/:id/award': row(
    [401, 404, 403, 403, 403],
    onTrade(quoted, 'owner', 'rfq', ({ quote }) => ({ body: { picks: [{ quoteId: quote.id }] } })),
  ),
  'GET /orders': row([401, 200, 200, 200, 403], onTrade(ordered, 'owner', 'order')),
  'GET /orders/:id': row([401, 404, 404, 200, 403], onTrade(ordered, 'supplier', 'order')),
  'GET /orders/filters': row([401, 200, 200, 200, 403], onTrade(ordered, 'owner', 'order')),
  'GET /orders/:id/pdf': row([401, 404, 404, 200, 403], onTrade(ordered, 'supplier', 'order')),
  'GET /orders/:id/documents': row([401, 404, 404, 403, 404], onTrade(ordered, 'supplier', 'order')),
  'POST /orders/:id/documents': row(
    [401, 404, 404, 403, 403],
    onTrade(ordered, 'supplier', 'order', async () => ({ file: await photoFile() })),
  ),
  'POST /orders/:id/reschedule': row(
    [401, 404, 404, 403, 403],
    onTrade(confirmed, 'supplier', 'order', () => ({ body: { expectedOn: inDays(5) } })),
  ),
  'POST /orders/:id/close-short': row([401, 404, 403, 403, 403], onTrade(partDelivered, 'owner', 'order', withReason)),
  'POST /orders/:id/port-call': row(
    [401, 404, 403, 403, 403],
    onTrade(createOrderWithUntiedCall, 'owner', 'order', ({ call }) => ({ body: { portCallId: call.id } })),
  ),
  'POST /orders/:id/carry-over': row([401, 404, 403, 403, 403], onTrade(closedShort, 'owner', 'order')),
  'POST /orders/:id/confirm': row([401, 404, 404, 403, 403], onTrade(ordered, 'supplier', 'order')),
  'POST /orders/:id/dispatch': row([401, 404, 404, 403, 403], onTrade(confirmed, 'supplier', 'order')),
  'POST /orders/:id/cancel': row([401, 404, 404, 403, 403], onTrade(ordered, 'owner', 'order', withReason)),
};
