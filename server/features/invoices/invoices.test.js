import readWorkbook from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { daysFromNow } from '#domain/days.js';
import { Invoice } from '#models/invoices.js';
import { createOwner, createSupplier } from '#test/accounts.js';
import { setClock } from '#test/clock.js';
import { statusesOf } from '#test/deliveries.js';
import { pdfPages, pdfText } from '#test/pdfText.js';
import { deliver, inDays, invoiceNote, placeOrder } from '#test/supply.js';
import { useServer } from '#test/useServer.js';
import { readInBatches } from './readInBatches.js';

useServer();

const deliverAndInvoice = async (supplier, order, quantities) =>
  invoiceNote(supplier, await deliver(supplier, order, quantities));

async function invoicedOrder(fields) {
  const trade = await placeOrder(fields);
  const invoice = await deliverAndInvoice(trade.supplier, trade.order);
  const path = `/invoices/${invoice.id}`;
  const credit = (amount) => trade.supplier.post(`${path}/credit-notes`, { amount, reason: '=1+1' });
  return { ...trade, invoice, path, credit };
}

describe('issuing', () => {
  it('adds 0.34, 0.33 and 0.34 up to the line’s 1.01', async () => {
    const { supplier, order } = await placeOrder({ quantities: [3], prices: ['0.335'] });
    const totals = [];
    for (let count = 0; count < 3; count += 1) totals.push((await deliverAndInvoice(supplier, order, [1])).total);
    expect([order.total, ...totals]).toEqual(['1.01', '0.34', '0.33', '0.34']);
  });

  it('puts the charges on the first invoice, and taxes each by itself', async () => {
    const quote = { taxPercent: 9, charges: [{ label: 'Launch', amount: 50 }] };
    const { supplier, order } = await placeOrder({ quantities: [2], prices: [100], quote });
    expect(await deliverAndInvoice(supplier, order, [1])).toMatchObject({
      total: '100.00',
      tax: '13.50',
      payable: '163.50',
      dueOn: inDays(30),
    });
    expect(await deliverAndInvoice(supplier, order, [1])).toMatchObject({ charges: [], payable: '109.00' });
  });

  it('keeps one code in two sizes as two lines', async () => {
    const line = { itemCode: '190101', description: 'Boiler suit', unit: 'piece' };
    const lines = [
      { ...line, qty: 10, remark: 'Size L' },
      { ...line, qty: 5, remark: 'Size XL' },
    ];
    const { invoice } = await invoicedOrder({ request: { lines }, prices: [2, 3] });
    expect(invoice.lines).toMatchObject([
      { qty: '10', remark: 'Size L', amount: '20.00' },
      { qty: '5', remark: 'Size XL', amount: '15.00' },
    ]);
  });

  it('numbers without a gap when four calls for three notes come at once', async () => {
    const { owner, supplier, order } = await placeOrder();
    const { order: other } = await placeOrder({ owner, supplier });
    const notes = [
      await deliver(supplier, order, [1]),
      await deliver(supplier, order, [1]),
      await deliver(supplier, other),
    ];
    const issue = ({ id, orderId }) =>
      supplier.call('POST', `/orders/${orderId}/invoices`, { body: { deliveryNoteId: id } });

    expect(await statusesOf([notes[0], ...notes].map(issue))).toEqual([201, 201, 201, 409]);
    expect((await supplier.get('/invoices')).items.map(({ number }) => number).sort()).toEqual(['1', '2', '3']);
    expect((await invoicedOrder({ owner })).invoice.number).toBe('1');
  });

  it('never changes when a company’s or a vessel’s details do', async () => {
    const supplier = await createSupplier();
    await supplier.patch('/company', { address: '40 Penjuru Lane', taxNumber: 'GST 17', bankDetails: 'Account 111' });
    const { owner, order, path } = await invoicedOrder({ supplier });
    const before = await pdfText(await owner.get(`${path}/pdf`));
    expect(before).toMatch(/40 Penjuru Lane.*GST 17.*Account 111/);

    await supplier.patch('/company', { name: 'Renamed', address: 'Elsewhere', bankDetails: 'Account 999' });
    await owner.patch('/company', { name: 'Renamed too' });
    await owner.patch(`/vessels/${order.vesselId}`, { name: 'Arctic Tern' });
    expect(await pdfText(await owner.get(`${path}/pdf`))).toBe(before);
  });
});

it('lets the buyer say that payment is sent, and only the supplier that it has come', async () => {
  const { owner, supplier, path } = await invoicedOrder();
  expect(await owner.post(`${path}/payment-sent`, { paymentReference: 'SWIFT 4471' })).toMatchObject({
    status: 'issued',
    paymentSentOn: inDays(0),
    order: { status: 'invoiced' },
    actions: [],
  });
  expect((await supplier.get('/notifications')).items[0].title).toBe('Payment sent for INV-0001');
  expect(await supplier.post(`${path}/paid`)).toMatchObject({
    status: 'paid',
    amountDue: '0.00',
    order: { status: 'closed' },
  });
  await expect(supplier.post(`${path}/paid`)).rejects.toMatchObject({ status: 409 });
});

describe('credit notes', () => {
  it('lower what is due, give back the tax exactly, and settle an invoice that they cover', async () => {
    const { owner, path, credit } = await invoicedOrder({ quantities: [1], prices: [100], quote: { taxPercent: 9 } });
    const first = await credit('36.33');
    expect(first).toMatchObject({ reference: 'CN-0001', net: '33.33', tax: '3.00' });
    expect(await owner.get(path)).toMatchObject({ payable: '109.00', amountDue: '72.67', status: 'issued' });
    expect(await pdfText(await owner.get(`/credit-notes/${first.id}/pdf`))).toMatch(
      /Credit note.*INV-0001.*=1\+1.*USD 36\.33/,
    );

    await expect(credit('72.68')).rejects.toThrow('At most USD 72.67');
    await expect(credit('1.005')).rejects.toThrow('USD has 2 decimals');
    expect(await credit('72.67')).toMatchObject({ reference: 'CN-0002', tax: '6.00' });
    expect(await owner.get(path)).toMatchObject({ status: 'paid', paidAt: null, order: { status: 'closed' } });
  });

  it('never pass the invoice together, and are a refund once it is paid', async () => {
    const { owner, supplier, path } = await invoicedOrder({ quantities: [1], prices: [100] });
    await supplier.post(`${path}/paid`);
    const credit = () => supplier.call('POST', `${path}/credit-notes`, { body: { amount: 60, reason: 'Rusty' } });
    expect(await statusesOf([credit(), credit()])).toEqual([201, 422]);
    expect(await owner.get(path)).toMatchObject({
      credited: '60.00',
      amountDue: '0.00',
      creditNotes: [{ isRefund: true }],
    });
  });
});

it('lists what is due and overdue for both sides, each currency by itself', async () => {
  const { owner, supplier, invoice: later } = await invoicedOrder();
  await supplier.patch('/company', { paymentDays: 3 });
  const { invoice: sooner } = await invoicedOrder({ owner, supplier, quote: { currency: 'EUR' } });
  const { invoice: paid, path } = await invoicedOrder({ owner, supplier });
  await supplier.post(`${path}/paid`);
  const found = async (party, query) => (await party.get(`/invoices?${query}`)).items.map(({ id }) => id);

  setClock(daysFromNow(3));
  expect(await found(owner, 'state=overdue')).toEqual([]);
  setClock(daysFromNow(1));
  for (const party of [owner, supplier]) {
    expect(await found(party, 'state=due')).toEqual([sooner.id, later.id]);
    expect(await found(party, 'state=overdue')).toEqual([sooner.id]);
    expect(await found(party, 'state=paid')).toEqual([paid.id]);
    expect(await found(party, 'q=inv-0002 tern')).toEqual([sooner.id]);
    expect((await party.get('/invoices')).balances).toMatchObject([
      { currency: 'EUR', due: '175.00', overdue: '175.00' },
      { currency: 'USD', due: '175.00', overdue: '0.00' },
    ]);
  }
});

it('reads each invoice of an export once and in order, across batches', async () => {
  const { supplier, order } = await placeOrder({ quantities: [3] });
  for (let count = 0; count < 3; count += 1) await deliverAndInvoice(supplier, order, [1]);
  const selection = { where: { orderId: order.id }, include: [], order: [['number', 'DESC']], batchSize: 2 };
  const invoices = await readInBatches(Invoice, selection, (batch) => Invoice.findAll(batch));
  expect(invoices.map(({ number }) => number)).toEqual([3, 2, 1]);
});

it('exports a company’s own invoices and credit notes, with numbers as numbers and text as text', async () => {
  const { owner, credit } = await invoicedOrder({ supplier: await createSupplier({ name: '@deck -20 °C' }) });
  await credit('25');
  async function exported(account, query = '') {
    const sheets = await readWorkbook(await account.get(`/invoices/export?${query}`));
    return sheets.map(({ data: [head, ...rows] }) =>
      rows.map((row) => Object.fromEntries(head.map((name, index) => [name, row[index]]))),
    );
  }
  expect(await exported(owner, 'q=deck')).toMatchObject([
    [{ Invoice: 'INV-0001', Supplier: '@deck -20 °C', Payable: 175, Credited: 25, 'Still due': 150, Status: 'Due' }],
    [{ 'Credit note': 'CN-0001', Invoice: 'INV-0001', Credited: 25, Reason: '=1+1' }],
  ]);
  expect(await exported(owner, `from=${inDays(1)}`)).toEqual([[], []]);
  expect(await exported(await createOwner())).toEqual([[], []]);
});

it('prints any script, and repeats the table’s head on numbered pages', async () => {
  const { owner, path } = await invoicedOrder({
    supplier: await createSupplier({ name: 'Ναυτικά Şişli' }),
    owner: await createOwner({ name: 'Морской 上海' }),
    request: {
      lines: Array.from({ length: 60 }, () => ({ description: 'Dây điện 2.5 mm² 10 µm', qty: 1, unit: 'm' })),
    },
  });
  const pages = await pdfPages(await owner.get(`${path}/pdf`));
  for (const words of ['Ναυτικά Şişli', 'Морской 上海', 'Dây điện 2.5 mm² 10 µm']) expect(pages[0]).toContain(words);
  expect(pages[1]).toContain(`Page 2 of ${pages.length}`);
  expect(pages[1].replaceAll(' ', '')).toContain('UNITPRICE');
});
