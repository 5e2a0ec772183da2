import { row } from '../cast.js';
import { onTrade, ordered, quoted } from '../trade.js';

async function confirmed(cast) {
  const trade = await ordered(cast);
  await cast.supplier.post(`/orders/${trade.order.id}/confirm`);
  return trade;
}

const withReason = () => ({ body: { reason: 'The ship has sailed.' } });

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'POST /quotes/:id/accept': row([401, 404, 403, 403, 403], onTrade(quoted, 'owner', 'quote')),
  'POST /rfqs/:id/award': row(
    [401, 404, 403, 403, 403],
    onTrade(quoted, 'owner', 'rfq', ({ quote }) => ({ body: { picks: [{ quoteId: quote.id }] } })),
  ),
  'GET /orders': row([401, 200, 200, 200, 403], onTrade(ordered, 'owner', 'order')),
  'GET /orders/:id': row([401, 404, 404, 200, 403], onTrade(ordered, 'supplier', 'order')),
  'POST /orders/:id/confirm': row([401, 404, 404, 403, 403], onTrade(ordered, 'supplier', 'order')),
  'POST /orders/:id/dispatch': row([401, 404, 404, 403, 403], onTrade(confirmed, 'supplier', 'order')),
  'POST /orders/:id/cancel': row([401, 404, 404, 403, 403], onTrade(ordered, 'owner', 'order', withReason)),
};
