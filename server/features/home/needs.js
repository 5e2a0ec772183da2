/** Of one type, so many needs are named one by one. */
export const MOST_NAMED = 3;

// Most urgent first.
const NEED_TYPES = [
  'order_at_risk',
  'delivery_to_sign',
  'order_to_confirm',
  'order_to_deliver',
  'order_arriving',
  'order_late',
  'shipment_overdue',
  'quotes_to_compare',
  'charter_offers_to_compare',
  'freight_quotes_to_compare',
  'order_short',
  'shortfall_to_carry',
  'requisition',
  'request_unanswered',
  'request_invited',
  'request_at_port',
  'charter_invitation',
  'freight_to_quote',
  'order_to_invoice',
  'payment_to_confirm',
  'invoice_to_pay',
  'invoice_due_soon',
  'invoice_to_chase',
  'shipment_to_close',
  'draft_to_hand_over',
];

/** One need that stands for `total` records, or none. */
export const asOne = (type, total) => (total > 0 ? [{ type, total }] : []);

/**
 * Puts needs in order, and folds a type with too many into one, so that a large fleet's list stays short.
 * A need may carry the `total` of its type, where only the first few were read.
 */
export const arrangeNeeds = (needs) =>
  NEED_TYPES.flatMap((type) => {
    const ofType = needs.filter((need) => need.type === type);
    const count = ofType[0]?.total ?? ofType.length;
    const isNamed = count <= MOST_NAMED && ofType.every(({ linkedId }) => linkedId);
    return isNamed ? ofType.map(({ total, ...need }) => need) : asOne(type, count);
  });
