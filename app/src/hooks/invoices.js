import { invoiceLineAmount } from '#domain/invoices.js';
import { formatMoney, lineAmount, parseMoney, parsePercent, parseQuantity, parseUnitPrice } from '#domain/money.js';
import { totalsOf } from '#domain/quotes.js';
import { creditNoteSchema, invoiceSchema, paymentSentSchema } from '#domain/schemas/invoices.js';
import { deviceToday } from '../components';
import { useAppForm } from '../offline/useAppForm';
import { useWrite } from '../offline/useWrite';
import { useSaveFile } from '../query/useFile';
import { useList } from '../query/useList';
import { useRecord } from '../query/useRecord';
import { invoicesService } from '../services/invoicesService';
import { sumOverPapers } from './unsentPapers';

export const useInvoices = (params) => useList(invoicesService.list(params));

export const useInvoice = (id) => useRecord(invoicesService.get(id));

export const useInvoiceExport = () => useSaveFile(invoicesService.workbook);

export const useMarkPaid = () => useWrite(invoicesService.markPaid);

const footOf = ({ currency, taxPercent }, charges, amounts) =>
  totalsOf({ currency, charges, taxPercent: parsePercent(taxPercent) }, amounts);

/** The lines and sums that a note's invoice will have. */
export function draftInvoice(order, note) {
  const { currency, taxPercent } = order;
  const invoicedNotes = order.deliveryNotes.filter(
    ({ id }) => id !== note.id && order.invoices.some((invoice) => invoice.deliveryNoteId === id),
  );
  const [onNote, invoicedBefore] = [[note], invoicedNotes].map((notes) => sumOverPapers(notes, 'qtyDelivered'));
  const lines = order.lines.filter(onNote).map((line) => {
    const figures = {
      unitPrice: parseUnitPrice(line.unitPrice),
      qty: onNote(line),
      qtyInvoicedBefore: invoicedBefore(line),
    };
    return { ...line, qty: figures.qty, amount: invoiceLineAmount(figures, currency) };
  });
  const charges = invoicedNotes.length === 0 ? order.charges : [];
  return {
    currency,
    taxPercent,
    charges,
    lines,
    ...footOf(
      order,
      charges,
      lines.map(({ amount }) => amount),
    ),
  };
}

/** The value, with its tax, of what was invoiced but not signed for, less what is credited already. */
function uncreditedShortfall(invoice) {
  const { currency, differences, lines } = invoice;
  const [noted, received] = ['qtyDelivered', 'qtyReceived'].map((field) =>
    sumOverPapers([{ lines: differences }], field),
  );
  const amounts = lines
    .filter((line) => noted(line) > received(line))
    .map((line) => lineAmount(parseUnitPrice(line.unitPrice), parseQuantity(line.qty) - received(line), currency));
  const amount = footOf(invoice, [], amounts).payable - parseMoney(invoice.credited, currency);
  return amount > 0n ? formatMoney(amount, currency) : null;
}

export const useInvoiceForm = (order, note, onDone) =>
  useAppForm({
    schema: invoiceSchema,
    defaultValues: { deliveryNoteId: note.id, supplierReference: '', dueOn: null },
    write: (values, id) => invoicesService.issue(order, values, id),
    onDone,
  });

export const usePaymentSentForm = (invoice, onDone) =>
  useAppForm({
    schema: paymentSentSchema,
    defaultValues: { sentOn: deviceToday(), paymentReference: '' },
    write: (values) => invoicesService.reportPayment(invoice, values),
    onDone,
  });

export const useCreditNoteForm = (invoice, onDone) =>
  useAppForm({
    schema: creditNoteSchema,
    defaultValues: { amount: uncreditedShortfall(invoice), reason: '' },
    write: (values, id) => invoicesService.credit(invoice, values, id),
    onDone,
  });
