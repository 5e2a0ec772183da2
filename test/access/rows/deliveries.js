import { receiptFields, signFor } from '#test/deliveries.js';
import { photoFile } from '#test/files.js';
import { deliveryFields } from '#test/supply.js';
import { row } from '../cast.js';
import { onTrade, ordered, partDelivered } from '../trade.js';

async function signed(cast) {
  const trade = await partDelivered(cast);
  return { ...trade, receipt: await signFor(cast.crew, trade.order, ['6', '4']) };
}

const withLines = ({ order }) => ({ body: deliveryFields(order) });
const withPhoto = async () => ({ file: await photoFile() });
const onNote = (extra) => onTrade(partDelivered, 'supplier', 'note', extra);

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'POST /orders/:id/delivery-notes': row([401, 404, 404, 403, 403], onTrade(ordered, 'supplier', 'order', withLines)),
  'GET /delivery-notes/:id': row([401, 404, 404, 200, 403], onNote()),
  'GET /delivery-notes/:id/pdf': row([401, 404, 404, 200, 403], onNote()),
  'PATCH /delivery-notes/:id': row([401, 404, 404, 403, 403], onNote(withLines)),
  'POST /delivery-notes/:id/void': row(
    [401, 404, 404, 403, 403],
    onNote(() => ({ body: { reason: 'Wrong ship' } })),
  ),
  'POST /delivery-notes/:id/stamped-paper': row([401, 404, 404, 403, 403], onNote(withPhoto)),
  'POST /orders/:id/receipts': row(
    [401, 404, 404, 200, 403],
    onTrade(partDelivered, 'owner', 'order', ({ order }) => ({ body: receiptFields(order, ['7']) })),
  ),
  'GET /receipts/:id': row([401, 404, 404, 200, 403], onTrade(signed, 'supplier', 'receipt')),
  'GET /receipts/:id/documents': row([401, 404, 404, 200, 404], onTrade(signed, 'supplier', 'receipt')),
  'POST /receipts/:id/documents': row([401, 404, 404, 200, 403], onTrade(signed, 'owner', 'receipt', withPhoto)),
};
