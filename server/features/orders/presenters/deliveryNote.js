import { formatQuantity } from '#domain/money.js';

export const presentDeliveryNote = ({ id, reference, orderId, date, voidedAt, lines }) => ({
  id,
  reference,
  orderId,
  date,
  voidedAt,
  lines: lines.map(({ rfqLineId, qtyDelivered }) => ({ rfqLineId, qtyDelivered: formatQuantity(qtyDelivered) })),
});
