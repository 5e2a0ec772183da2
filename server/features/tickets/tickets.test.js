import { beforeAll, expect, it } from 'vitest';
import { createCharterer, createColleague, createOwner, createStaff, createUser, PASSWORD } from '#test/accounts.js';
import { createFixture } from '#test/charter.js';
import { photoFile } from '#test/files.js';
import { openSocket } from '#test/socket.js';
import { placeOrder } from '#test/supply.js';
import { openTicket, raiseDispute, resolveTicket } from '#test/tickets.js';
import { useServer } from '#test/useServer.js';
import { createVessel } from '#test/vessels.js';

useServer();

let staff;
beforeAll(async () => {
  staff = await createStaff();
});

const say = (account, { id }, body) => account.post(`/threads/${id}/messages`, { body });
const isQueued = async ({ id }) => (await staff.get('/staff/queue')).items.some((work) => work.id === id);
const noticesOn = async (account, { id }) =>
  (await account.get('/notifications')).items.filter(({ linkedId }) => linkedId === id).map(({ title }) => title);

it('waits for staff, then for the user, and opens again on a reply', async () => {
  const owner = await createOwner();
  const ticket = await openTicket(owner);
  const read = () => owner.get(`/tickets/${ticket.id}`);
  expect(ticket).toMatchObject({ kind: 'support', status: 'open', reference: expect.stringMatching(/^TKT-/) });
  await owner.upload(`/threads/${ticket.id}/messages`, await photoFile());
  expect(await noticesOn(staff, ticket)).toEqual([`New ticket ${ticket.reference}`]);
  expect((await read()).waitingSince).toBe(ticket.waitingSince);

  const socket = await openSocket(owner);
  await say(staff, ticket, 'Choose the other sheet.');
  expect(await socket.next('message')).toMatchObject({ author: 'staff', body: 'Choose the other sheet.' });
  socket.close();
  expect((await owner.get('/tickets')).items).toMatchObject([{ status: 'answered', unreadMessages: 1 }]);
  expect(await noticesOn(owner, ticket)).toEqual([`Support answered ${ticket.reference}`]);
  expect(await isQueued(ticket)).toBe(false);

  await resolveTicket(staff, ticket, { ruling: 'Glad that it works.' });
  await expect(resolveTicket(staff, ticket)).rejects.toMatchObject({ status: 409 });
  await say(owner, ticket, 'It happened again.');
  expect(await read()).toMatchObject({ status: 'open', ruling: null });
  expect(await isQueued(ticket)).toBe(true);

  expect(await owner.post(`/tickets/${ticket.id}/resolve`)).toMatchObject({ status: 'resolved', actions: [] });
  const log = await staff.get(`/staff/log?companyId=${owner.company.id}`);
  expect(log.items.map(({ action }) => action)).toEqual(['tickets.resolved', 'tickets.answered']);
});

it('takes tickets from crew, a suspended company and a user with no company, each seen by its writer alone', async () => {
  const { owner, order } = await placeOrder();
  const crew = await createColleague(owner, 'crew', order.vesselId);
  await staff.post(`/staff/companies/${owner.company.id}/suspend`, { reason: 'Unpaid invoices.' });

  for (const account of [owner, crew, await createUser()]) {
    const ticket = await openTicket(account);
    await say(account, ticket, 'Any news?');
    expect((await account.get('/tickets')).items).toMatchObject([{ id: ticket.id }]);
  }
  await expect(raiseDispute(owner, 'order', order)).rejects.toMatchObject({ status: 403 });
});

it('links a support ticket to a fixture or an order without freezing it', async () => {
  const { owner, order } = await placeOrder();
  const charterer = await createCharterer();
  const fixture = await createFixture(charterer, owner, await createVessel(owner));
  const link = { linkedType: 'fixture', linkedId: fixture.id };

  const ticket = await openTicket(charterer, link);
  expect(await staff.get(`/staff/tickets/${ticket.id}`)).toMatchObject({
    kind: 'support',
    linkedReference: fixture.reference,
    record: { status: 'fixed', rate: fixture.rate },
  });
  await expect(owner.get(`/tickets/${ticket.id}`)).rejects.toMatchObject({ status: 404 });
  await expect(openTicket(charterer, { ...link, kind: 'dispute' })).rejects.toMatchObject({ status: 422 });
  for (const outsider of [await createCharterer(), await createUser()]) {
    await expect(openTicket(outsider, link)).rejects.toMatchObject({ status: 404 });
    await expect(raiseDispute(outsider, 'order', order, { kind: 'support' })).rejects.toMatchObject({ status: 404 });
  }

  await raiseDispute(owner, 'order', order, { kind: 'support' });
  expect((await owner.get(`/orders/${order.id}`)).status).toBe('placed');
});

it('finds a ticket by its reference or subject', async () => {
  const ticket = await openTicket(await createOwner(), { subject: '100% of the Gaskets' });
  for (const q of [ticket.reference.toLowerCase(), 'gaskets 100%']) {
    expect((await staff.get(`/staff/tickets?${new URLSearchParams({ q })}`)).items).toMatchObject([{ id: ticket.id }]);
  }
});

it('deletes a user’s support tickets and their files with the account, and keeps disputes', async () => {
  const { owner, supplier, order } = await placeOrder();
  const [ticket, dispute] = [await openTicket(owner), await raiseDispute(owner, 'order', order)];
  const { documents } = await owner.upload(`/threads/${ticket.id}/messages`, await photoFile());
  await owner.delete('/me', { password: PASSWORD });

  for (const path of [
    `/staff/tickets/${ticket.id}`,
    `/threads/${ticket.id}/messages`,
    `/documents/${documents[0].id}/file`,
  ]) {
    await expect(staff.get(path)).rejects.toMatchObject({ status: 404 });
  }
  await resolveTicket(staff, dispute, { outcome: 'cancel' });
  expect(await supplier.get(`/tickets/${dispute.id}`)).toMatchObject({
    status: 'resolved',
    userName: 'Former user',
    companyName: 'Former company',
  });
});
