import { t } from 'i18next';

const onInvoice = (name, { id, reference }, write) => ({
  method: 'POST',
  path: `/invoices/${id}/${name}`,
  record: { type: 'invoice', id },
  label: t(`invoices:outbox.${name}`, { reference }),
  ...write,
});

export const invoicesService = {
  // An unsent invoice has no number yet, so it shows only on its order.
  list: (params) => ({ path: '/invoices', params, type: 'invoice', matches: () => false }),
  get: (id) => ({ path: `/invoices/${id}`, type: 'invoice', id }),
  workbook: (params) => ({ path: '/invoices/export', params, name: `${t('invoices:menu.Invoices')}.xlsx` }),
  issue: (order, invoice, id) => ({
    method: 'POST',
    path: `/orders/${order.id}/invoices`,
    body: { ...invoice, id },
    record: { type: 'invoice', id },
    creates: true,
    preview: { orderId: order.id, deliveryNoteId: invoice.deliveryNoteId },
    label: t('invoices:outbox.issue', { reference: order.reference }),
    edit: { screen: 'NewInvoice', params: { id: order.id, noteId: invoice.deliveryNoteId } },
  }),
  markPaid: (invoice) =>
    onInvoice('paid', invoice, {
      preview: { status: 'paid', paidAt: new Date().toISOString(), overdue: false, amountDue: '0', actions: [] },
    }),
  reportPayment: (invoice, body) =>
    onInvoice('payment-sent', invoice, { body, preview: { paymentSentOn: body.sentOn, actions: [] } }),
  credit: (invoice, creditNote, id) => onInvoice('credit-notes', invoice, { body: { ...creditNote, id } }),
};
