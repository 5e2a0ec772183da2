// What a line and a company's details look like on each document from the request to the invoice.
import { describe, expect, it } from 'vitest';
import { createColleague, createOwner, createSupplier } from '#test/accounts.js';
import { pdfText } from '#test/pdfText.js';
import { sendOffer } from '#test/quotes.js';
import { deliver, invoiceNote, placeOrder, sendRequest } from '#test/supply.js';
import { useServer } from '#test/useServer.js';

useServer();

const readPdf = async (account, path) => pdfText(await account.get(`${path}/pdf`));

it('prints the request’s line number on the order, the delivery note and the invoice', async () => {
  const { owner, supplier, order } = await placeOrder({ quantities: ['5', '6', '7'], prices: [null, null, '9'] });
  const note = await deliver(supplier, order);
  const invoice = await invoiceNote(supplier, note);

  for (const path of [`/orders/${order.id}`, `/delivery-notes/${note.id}`, `/invoices/${invoice.id}`]) {
    expect(await readPdf(owner, path)).toMatch(/\D3\s*Deck stores, item 3/);
  }
});

it('prints the buyer’s address on its own copy of a request, and not on a supplier’s', async () => {
  const [owner, supplier] = [await createOwner(), await createSupplier()];
  await owner.patch('/company', { address: 'Strandgaten 18' });
  const path = `/rfqs/${(await sendRequest(owner)).id}`;

  expect(await readPdf(owner, path)).toContain('Strandgaten 18');
  expect(await readPdf(supplier, path)).not.toContain('Strandgaten');
});

describe('the note on a quoted line', () => {
  const NOTE = 'Grade B, list price 14.00';

  async function placeOrderWithLineNote() {
    const [owner, supplier] = [await createOwner(), await createSupplier()];
    const quote = await sendOffer(supplier, await sendRequest(owner), {
      prices: ['12', '3'],
      changes: [{ note: NOTE }],
    });
    return { owner, order: await owner.post(`/quotes/${quote.id}/accept`) };
  }

  it('stays on the order and its PDF', async () => {
    const { owner, order } = await placeOrderWithLineNote();

    expect(order.lines[0].supplierNote).toBe(NOTE);
    expect(await readPdf(owner, `/orders/${order.id}`)).toContain(NOTE);
  });

  it('is hidden from crew', async () => {
    const { owner, order } = await placeOrderWithLineNote();
    const crew = await createColleague(owner, 'crew', order.vesselId);

    expect(JSON.stringify(await crew.get(`/orders/${order.id}`))).not.toContain(NOTE);
    expect(await readPdf(crew, `/orders/${order.id}`)).not.toContain(NOTE);
  });
});
