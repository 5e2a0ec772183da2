import { quoteFields } from '#test/supply.js';
import { row } from '../cast.js';
import { onTrade, ordered, quoted, requested } from '../trade.js';

const hidingWinner = ({ secrets }, { supplier }) => ({
  secrets: [...secrets, supplier.company.id, supplier.company.name],
});

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'GET /inbox': row([401, 200, 200, 403, 403], onTrade(quoted, 'supplier', 'rfq', hidingWinner)),
  'GET /inbox/:id': row([401, 404, 200, 403, 403], onTrade(ordered, 'supplier', 'rfq', hidingWinner)),
  'POST /rfqs/:id/opened': row([401, 404, 200, 403, 403], onTrade(quoted, 'supplier', 'rfq')),
  'POST /rfqs/:id/decline': row([401, 404, 200, 403, 403], async (cast) => ({
    as: cast.supplier,
    params: { id: (await requested(cast)).id },
  })),
  'GET /rfqs/:id/last-prices': row([401, 404, 200, 403, 403], onTrade(ordered, 'owner', 'rfq', hidingWinner)),
  'GET /rfqs/:id/price-sheet': row([401, 404, 200, 403, 403], onTrade(quoted, 'supplier', 'rfq')),
  'POST /rfqs/:id/price-sheet': row(
    [401, 404, 200, 403, 403],
    onTrade(quoted, 'supplier', 'rfq', () => ({
      file: { name: 'prices.csv', bytes: Buffer.from('Description;Unit price\nDeck stores, item 1;5') },
    })),
  ),
  'GET /rfqs/:id/comparison': row([401, 404, 403, 403, 403], onTrade(quoted, 'owner', 'rfq')),
  'GET /rfqs/:id/comparison/export': row([401, 404, 403, 403, 403], onTrade(quoted, 'owner', 'rfq')),
  'GET /quotes/:id/pdf': row([401, 404, 404, 403, 403], onTrade(quoted, 'supplier', 'quote')),
  'POST /rfqs/:id/quotes': row(
    [401, 404, 200, 403, 403],
    onTrade(quoted, 'supplier', 'rfq', ({ rfq }) => ({ body: quoteFields(rfq) })),
  ),
  'GET /rfqs/:id/quotes': row([401, 404, 200, 403, 403], onTrade(ordered, 'owner', 'rfq', hidingWinner)),
  'GET /quotes/:id': row([401, 404, 404, 403, 403], onTrade(quoted, 'owner', 'quote')),
  'POST /quotes/:id/withdraw': row([401, 404, 404, 403, 403], onTrade(quoted, 'supplier', 'quote')),
  'POST /rfqs/:id/cancel': row([401, 404, 403, 403, 403], onTrade(quoted, 'owner', 'rfq')),
  'POST /rfqs/:id/close': row([401, 404, 403, 403, 403], onTrade(ordered, 'owner', 'rfq')),
};
