import { t } from 'i18next';

/** Lines as the server will send them, each with its item from the order or note `source`. */
function withItems(source, lines) {
  const items = new Map(source.lines.map((line) => [line.rfqLineId, line]));
  return lines.map((line) => {
    const { itemCode, name, description, unit, remark, substitute } = items.get(line.rfqLineId);
    return { itemCode, name, description, unit, remark, substitute, ...line };
  });
}

const delivered = (lines) => lines.filter(({ qtyDelivered }) => qtyDelivered !== '0');

const newReceipt = (order, receipt, source) => ({
  method: 'POST',
  record: { type: 'receipt', id: receipt.id },
  creates: true,
  preview: {
    ...receipt,
    source,
    orderId: order.id,
    orderReference: order.reference,
    lines: withItems(order, receipt.lines),
  },
  label: t('orders:outbox.sign', { reference: order.reference }),
});

export const deliveriesService = {
  note: (id) => ({ path: `/delivery-notes/${id}`, type: 'delivery_note', id }),
  receipt: (id) => ({ path: `/receipts/${id}`, type: 'receipt', id }),

  issue(order, note, id) {
    const { reference, vessel, portName, buyer, supplier } = order;
    const lines = delivered(note.lines);
    return {
      method: 'POST',
      path: `/orders/${order.id}/delivery-notes`,
      body: { ...note, lines, id },
      record: { type: 'delivery_note', id },
      creates: true,
      preview: {
        ...note,
        ...{ orderId: order.id, status: 'issued', differences: [], receiptIds: [], actions: ['sign', 'attachPaper'] },
        order: { reference, vessel, portName, buyer, supplier },
        lines: withItems(order, lines),
      },
      label: t('orders:outbox.deliver', { reference }),
      edit: { screen: 'NewDeliveryNote', params: { id: order.id } },
    };
  },
  correct: ({ id, reference }, changes, itemSource) => ({
    method: 'PATCH',
    path: `/delivery-notes/${id}`,
    body: { ...changes, lines: delivered(changes.lines) },
    record: { type: 'delivery_note', id },
    preview: { ...changes, lines: withItems(itemSource, delivered(changes.lines)), differences: [] },
    label: t('orders:outbox.correct', { reference }),
  }),
  void: ({ id, reference }, reason) => ({
    method: 'POST',
    path: `/delivery-notes/${id}/void`,
    body: { reason },
    record: { type: 'delivery_note', id },
    preview: { status: 'void', actions: [] },
    label: t('orders:outbox.void', { reference }),
  }),
  sign: (order, receipt) => ({
    ...newReceipt(order, receipt, order.side === 'supplier' ? 'supplier_phone' : 'ship'),
    path: `/orders/${order.id}/receipts`,
    body: receipt,
    edit: { screen: 'SignForDelivery', params: { id: order.id } },
  }),
  attachPaper: (order, receipt, file) => ({
    ...newReceipt(order, receipt, 'stamped_paper'),
    path: `/delivery-notes/${receipt.deliveryNoteId}/stamped-paper`,
    body: {
      id: receipt.id,
      signerName: receipt.signerName ?? '',
      remark: receipt.remark ?? '',
      lines: JSON.stringify(receipt.lines),
    },
    file,
  }),
};
