import { todayIn } from '#domain/days.js';
import { groupThousands } from '#domain/decimal.js';
import { CreditNote, Invoice } from '#models/invoices.js';
import { findRows } from '#platform/database/plainRows.js';
import { tooLarge } from '#platform/errors.js';
import { Download } from '#platform/http/Download.js';
import { writeWorkbook, XLSX_TYPE } from '#platform/spreadsheets/index.js';
import { invoiceSelection, issuedBetween, presentListedInvoice } from './list.js';
import { presentCreditNote } from './presenter.js';
import { readInBatches } from './readInBatches.js';

const MAX_INVOICES = 10_000;
const EXPORT_ORDER = ['issuedOn', 'number', 'id'];

const texts = (headers) => Object.entries(headers).map(([key, header]) => ({ key, header }));
const days = (headers) => texts(headers).map((column) => ({ ...column, type: 'day' }));
const amounts = (headers) => texts(headers).map((column) => ({ ...column, type: 'number', decimals: 2 }));

const TRADE_COLUMNS = texts({
  supplierName: 'Supplier',
  supplierTaxNumber: 'Supplier’s tax number',
  buyerName: 'Buyer',
  buyerTaxNumber: 'Buyer’s tax number',
  vesselName: 'Vessel',
  orderReference: 'Order',
  currency: 'Currency',
});

const INVOICE_COLUMNS = [
  ...texts({ reference: 'Invoice', supplierReference: 'Supplier’s reference' }),
  ...days({ issuedOn: 'Issued', dueOn: 'Due' }),
  ...TRADE_COLUMNS,
  ...amounts({ total: 'Total', chargesTotal: 'Charges', tax: 'Tax', payable: 'Payable' }),
  ...amounts({ credited: 'Credited', amountDue: 'Still due' }),
  ...texts({ standing: 'Status' }),
  ...days({ paymentSentOn: 'Payment sent', paidOn: 'Paid' }),
  ...texts({ paymentReference: 'Payment reference' }),
];

const CREDIT_COLUMNS = [
  ...texts({ reference: 'Credit note', invoiceReference: 'Invoice' }),
  ...days({ issuedOn: 'Issued' }),
  ...TRADE_COLUMNS,
  ...amounts({ net: 'Net', tax: 'Tax', amount: 'Credited' }),
  ...texts({ reason: 'Reason' }),
];

function standingOf({ status, paidAt, overdue }) {
  if (status === 'paid') return paidAt ? 'Paid' : 'Credited';
  return overdue ? 'Overdue' : 'Due';
}

function invoiceRow(actor, stored) {
  const { supplier, buyer, vessel, ...invoice } = presentListedInvoice(actor, stored);
  return {
    ...invoice,
    supplierName: supplier.name,
    supplierTaxNumber: supplier.taxNumber,
    buyerName: buyer.name,
    buyerTaxNumber: buyer.taxNumber,
    vesselName: vessel.name,
    standing: standingOf(invoice),
    paidOn: invoice.paidAt && todayIn(actor.timeZone, invoice.paidAt),
  };
}

/** A credit note belongs to the period in which it was issued, whenever its invoice was. */
function creditRows(actor, { from, to, ...filters }) {
  const { where, include } = invoiceSelection(actor, filters, 'invoice');
  const selection = {
    where: issuedBetween({ from, to }),
    include: [{ association: 'invoice', where, include }],
    order: EXPORT_ORDER,
  };
  const toCreditRow = (creditNote) => {
    const invoice = invoiceRow(actor, creditNote.invoice.get());
    return { ...invoice, invoiceReference: invoice.reference, ...presentCreditNote(creditNote, invoice.currency) };
  };
  return readInBatches(CreditNote, selection, async (batch) => (await CreditNote.findAll(batch)).map(toCreditRow));
}

export async function exportInvoices(actor, filters) {
  const selection = { ...invoiceSelection(actor, filters), order: EXPORT_ORDER };
  if ((await Invoice.count({ where: selection.where })) > MAX_INVOICES) {
    throw tooLarge(`An export holds at most ${groupThousands(MAX_INVOICES)} invoices. Choose a shorter period.`);
  }
  const invoiceRows = await readInBatches(Invoice, selection, async (batch) =>
    (await findRows(Invoice, batch)).map((invoice) => invoiceRow(actor, invoice)),
  );
  const body = await writeWorkbook([
    { name: 'Invoices', columns: INVOICE_COLUMNS, rows: invoiceRows },
    { name: 'Credit notes', columns: CREDIT_COLUMNS, rows: await creditRows(actor, filters) },
  ]);
  return new Download({ name: `Invoices ${todayIn(actor.timeZone)}.xlsx`, mime: XLSX_TYPE, body });
}
