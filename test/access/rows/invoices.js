import { row } from '../cast.js';
import { invoiced, onTrade, partDelivered } from '../trade.js';

const CREDIT = { amount: '731.37', reason: 'One was broken' };

async function credited(cast) {
  const trade = await invoiced(cast);
  return { ...trade, creditNote: await cast.supplier.post(`/invoices/${trade.invoice.id}/credit-notes`, CREDIT) };
}

const PARTIES_ONLY = [401, 404, 404, 403, 403];

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'POST /orders/:id/invoices': row(
    PARTIES_ONLY,
    onTrade(partDelivered, 'supplier', 'order', ({ note }) => ({ body: { deliveryNoteId: note.id } })),
  ),
  'GET /invoices': row([401, 200, 200, 403, 403], onTrade(invoiced, 'owner', 'invoice')),
  'GET /invoices/export': row([401, 200, 200, 403, 403], onTrade(invoiced, 'owner', 'invoice')),
  'GET /invoices/:id': row(PARTIES_ONLY, onTrade(invoiced, 'owner', 'invoice')),
  'GET /invoices/:id/pdf': row(PARTIES_ONLY, onTrade(invoiced, 'owner', 'invoice')),
  'POST /invoices/:id/payment-sent': row([401, 404, 403, 403, 403], onTrade(invoiced, 'owner', 'invoice')),
  'POST /invoices/:id/paid': row(PARTIES_ONLY, onTrade(invoiced, 'supplier', 'invoice')),
  'POST /invoices/:id/credit-notes': row(
    PARTIES_ONLY,
    onTrade(invoiced, 'supplier', 'invoice', () => ({ body: CREDIT })),
  ),
  'GET /credit-notes/:id/pdf': row(PARTIES_ONLY, onTrade(credited, 'owner', 'creditNote')),
};
