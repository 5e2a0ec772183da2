import { beforeAll, expect, it } from 'vitest';
import { createColleague, createForwarder, createOwner, createStaff } from '#test/accounts.js';
import { signFor, statusesOf } from '#test/deliveries.js';
import { createShipment } from '#test/freight.js';
import { openSocket } from '#test/socket.js';
import { deliver, invoiceNote, placeOrder } from '#test/supply.js';
import { raiseDispute, resolveTicket, ticketFields } from '#test/tickets.js';
import { useServer } from '#test/useServer.js';

useServer();

let staff;
beforeAll(async () => {
  staff = await createStaff();
});

it('has both offices and staff in its thread, and never the crew', async () => {
  const { owner, supplier, order } = await placeOrder();
  const crew = await createColleague(owner, 'crew', order.vesselId);
  await deliver(supplier, order);
  const ticket = await raiseDispute(owner, 'order', order, { subject: 'Not worth 12.50' });
  const messages = `/threads/${ticket.threadId}/messages`;
  expect((await supplier.get(`/orders/${order.id}`)).status).toBe('disputed');
  expect((await supplier.get('/notifications')).items[0].title).toBe(`Nordkapp Shipping disputes ${order.reference}`);

  await supplier.post(messages, { body: '12.50 was agreed.' });
  await staff.post(messages, { body: 'Send the receipt, please.' });
  expect((await staff.get('/staff/queue?type=dispute')).items).toMatchObject([{ id: ticket.id }]);
  expect((await staff.get(`/staff/tickets/${ticket.id}`)).record).toMatchObject({ id: order.id, deliveryNotes: [{}] });
  await expect(owner.post(`/tickets/${ticket.id}/resolve`)).rejects.toMatchObject({ status: 409 });

  expect(await resolveTicket(staff, ticket, { ruling: '12.50 stands.' })).toMatchObject({
    outcome: 'resume',
    record: null,
  });
  expect((await owner.get(`/orders/${order.id}`)).status).toBe('delivered');
  expect((await supplier.get(messages)).items[0]).toMatchObject({ body: '12.50 stands.', outcome: 'resume' });
  await expect(owner.post(messages, { body: 'But…' })).rejects.toMatchObject({ status: 409 });

  await expect(crew.get(messages)).rejects.toMatchObject({ status: 404 });
  for (const path of ['/tickets', '/notifications', `/orders/${order.id}`]) {
    expect(JSON.stringify(await crew.get(path))).not.toMatch(/12\.50\b/);
  }
});

it('tells an open console of new evidence', async () => {
  const { owner, order } = await placeOrder();
  await raiseDispute(owner, 'order', order);
  const socket = await openSocket(staff);
  await signFor(owner, order, [7]);
  expect(await socket.next('order')).toMatchObject({ orderId: order.id });
  socket.close();
});

it('has one open dispute and one ruling for a record, also at the same instant', async () => {
  const { owner, supplier, order } = await placeOrder();
  const body = ticketFields({ kind: 'dispute', linkedType: 'order', linkedId: order.id });
  expect(await statusesOf([owner, supplier].map((party) => party.call('POST', '/tickets', { body })))).toEqual([
    201, 409,
  ]);

  const { items } = await owner.get(`/tickets?linkedId=${order.id}`);
  expect(items).toHaveLength(1);
  const rule = (ruling) => staff.call('POST', `/staff/tickets/${items[0].id}/resolve`, { body: { ruling } });
  expect(await statusesOf(['Go on.', 'Carry on.'].map(rule))).toEqual([200, 409]);

  await raiseDispute(supplier, 'order', order);
  expect((await rule('Again.')).status).toBe(409);
  expect((await owner.get(`/orders/${order.id}`)).status).toBe('disputed');
});

it('credits an invoice with the ruling, or changes nothing at all', async () => {
  const { owner, supplier, order } = await placeOrder({ quantities: ['10'], prices: ['4'] });
  const invoice = await invoiceNote(supplier, await deliver(supplier, order, [7]));
  const ticket = await raiseDispute(owner, 'order', order);
  const rule = (fields) => resolveTicket(staff, ticket, { outcome: 'close', invoiceId: invoice.id, ...fields });

  await expect(rule({ amount: '28.01' })).rejects.toMatchObject({
    fields: { amount: 'At most USD 28.00 can be credited.' },
  });
  await expect(rule({})).rejects.toMatchObject({ status: 422 });
  await expect(rule({ amount: '8', outcome: 'cancel' })).rejects.toMatchObject({ status: 409 });
  expect(await owner.get(`/orders/${order.id}`)).toMatchObject({ status: 'disputed', total: '40.00' });

  await rule({ amount: '8' });
  expect(await owner.get(`/orders/${order.id}`)).toMatchObject({
    status: 'invoiced',
    total: '28.00',
    invoices: [{ credited: '8.00', amountDue: '20.00' }],
  });
  expect((await owner.get(`/threads/${ticket.id}/messages`)).items[0].creditNote).toMatchObject({ amount: '8.00' });
});

it('cancels an order on which nothing was delivered, which then cannot be disputed', async () => {
  const { supplier, order } = await placeOrder();
  await resolveTicket(staff, await raiseDispute(supplier, 'order', order), { outcome: 'cancel' });
  expect((await supplier.get(`/orders/${order.id}`)).status).toBe('cancelled');
  await expect(raiseDispute(supplier, 'order', order)).rejects.toMatchObject({ status: 409 });
});

it.each([
  ['resume', 'in_transit'],
  ['close', 'closed'],
  ['cancel', 'cancelled'],
])('freezes a shipment until the ruling to %s', async (outcome, status) => {
  const [shipper, forwarder] = [await createOwner(), await createForwarder()];
  const shipment = await createShipment(shipper, forwarder, { status: 'in_transit' });
  const path = `/shipments/${shipment.id}`;
  const ticket = await raiseDispute(shipper, 'shipment', shipment);
  await expect(forwarder.post(`${path}/milestones`, { status: 'arrived' })).rejects.toMatchObject({ status: 409 });
  expect((await staff.get(`/staff/tickets/${ticket.id}`)).record.status).toBe('disputed');

  await resolveTicket(staff, ticket, { outcome });
  expect((await forwarder.get(path)).status).toBe(status);
});
