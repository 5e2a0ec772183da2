import { row } from '../cast.js';
import { invoiced, onTrade, partDelivered } from '../trade.js';

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'POST /orders/:id/invoices': row(
    [401, 404, 404, 403, 403],
    onTrade(partDelivered, 'supplier', 'order', ({ note }) => ({ body: { deliveryNoteId: note.id } })),
  ),
  'GET /invoices/:id': row([401, 404, 404, 403, 403], onTrade(invoiced, 'owner', 'invoice')),
  'POST /invoices/:id/paid': row([401, 404, 404, 403, 403], onTrade(invoiced, 'supplier', 'invoice')),
};
