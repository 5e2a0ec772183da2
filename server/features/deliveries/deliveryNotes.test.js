import { describe, expect, it } from 'vitest';
import { statusesOf } from '#test/deliveries.js';
import { getPoints } from '#test/rewards.js';
import { deliver, deliveryFields, invoiceNote, placeOrder } from '#test/supply.js';
import { useServer } from '#test/useServer.js';

useServer();

const reason = { reason: 'Left on the quay' };

describe('the delivery limit', () => {
  it('holds for a line that is named twice', async () => {
    const { supplier, order } = await placeOrder({ quantities: [10] });
    const { date, lines } = deliveryFields(order, [6]);
    await expect(
      supplier.post(`/orders/${order.id}/delivery-notes`, { date, lines: [...lines, ...lines] }),
    ).rejects.toMatchObject({
      status: 422,
      fields: { 'lines.1.qtyDelivered': expect.stringContaining('Only 10') },
    });
    expect(await supplier.get(`/orders/${order.id}`)).toMatchObject({ status: 'placed', deliveryNotes: [] });
  });

  it('saves exactly one of two notes of 6 at once', async () => {
    const { supplier, order } = await placeOrder({ quantities: [10] });
    const send = () =>
      supplier.call('POST', `/orders/${order.id}/delivery-notes`, { body: deliveryFields(order, [6]) });
    expect(await statusesOf([send(), send()])).toEqual([201, 422]);
    expect((await supplier.get(`/orders/${order.id}`)).lines).toMatchObject([{ qtyDelivered: '6' }]);
  });

  it('refuses a line of another order, and a note of nothing', async () => {
    const { owner, supplier, order } = await placeOrder();
    const { order: other } = await placeOrder({ owner, supplier });
    await expect(deliver(supplier, { ...other, id: order.id })).rejects.toThrow('not on the order');
    await expect(deliver(supplier, order, [0, '0.000'])).rejects.toMatchObject({ status: 422 });
  });

  it('reaches 0.3 and 0.8 exactly', async () => {
    const { supplier, order } = await placeOrder({ quantities: [0.3, 0.8], prices: [10, 5] });
    const first = await deliver(supplier, order, [0.1, 0.7]);
    const second = await deliver(supplier, order, [0.2, 0.1]);
    expect([first.order.status, second.order.status]).toEqual(['in_delivery', 'delivered']);
    expect(second.reference).toMatch(/^DN-\d{4}-0002$/);
    expect([await invoiceNote(supplier, first), await invoiceNote(supplier, second)]).toMatchObject([
      { total: '4.50' },
      { total: '2.50' },
    ]);
  });
});

describe('correcting and voiding', () => {
  it('works the status and the delivery points out again each time', async () => {
    const { supplier, order } = await placeOrder({ quantities: [10] });
    const path = `/delivery-notes/${(await deliver(supplier, order)).id}`;
    const correct = (quantity) => supplier.patch(path, deliveryFields(order, [quantity]));
    const standing = async (note) => [note.order.status, await getPoints(supplier)];

    expect(await standing(await correct(8))).toEqual(['in_delivery', 5]);
    await expect(correct(11)).rejects.toMatchObject({ status: 422 });
    expect(await standing(await correct(10))).toEqual(['delivered', 25]);
    expect(await standing(await correct(10))).toEqual(['delivered', 25]);
    expect(await standing(await supplier.post(`${path}/void`, reason))).toEqual(['confirmed', 5]);
    await expect(correct(1)).rejects.toMatchObject({ status: 409 });
    expect((await supplier.post(`/orders/${order.id}/cancel`, reason)).status).toBe('cancelled');
  });

  it('stops once the note is invoiced, also at the same instant', async () => {
    const { supplier, order } = await placeOrder({ quantities: [10], prices: [1] });
    const note = await deliver(supplier, order);
    const path = `/delivery-notes/${note.id}`;
    const correct = () => supplier.call('PATCH', path, { body: deliveryFields(order, [8]) });
    const [invoice] = await Promise.all([invoiceNote(supplier, note), correct()]);

    expect(invoice.lines[0].qty).toBe((await supplier.get(path)).lines[0].qtyDelivered);
    expect((await correct()).body.error.message).toContain('credit note');
    await expect(supplier.post(`${path}/void`, reason)).rejects.toMatchObject({ status: 409 });
  });

  it('keeps an order that was closed short at what was delivered', async () => {
    const { owner, supplier, order } = await placeOrder({ quantities: [10], prices: [4] });
    const path = `/delivery-notes/${(await deliver(supplier, order, [7])).id}`;
    await owner.post(`/orders/${order.id}/close-short`, reason);
    await expect(supplier.patch(path, deliveryFields(order, [8]))).rejects.toMatchObject({ status: 422 });
    expect((await supplier.patch(path, deliveryFields(order, [6]))).order).toMatchObject({
      status: 'delivered',
      total: '24.00',
    });
  });
});
