import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { minutesFromNow } from '#domain/days.js';
import { selectRows, sequelize } from '#platform/database/connection.js';
import {
  clientWith,
  createCharterer,
  createColleague,
  createCompany,
  createForwarder,
  createOwner,
  createStaff,
  createSupplier,
  createUser,
  newEmail,
  PASSWORD,
  signInAgain,
} from '#test/accounts.js';
import { createFixture, listVessel, offerVessel, requestCharter } from '#test/charter.js';
import { setClock } from '#test/clock.js';
import { bookConsultation, confirmConsultation } from '#test/consultations.js';
import { SIGNATURE, signFor } from '#test/deliveries.js';
import { pdfFile } from '#test/files.js';
import { createShipment, requestFreight } from '#test/freight.js';
import { createInvitation } from '#test/invitations.js';
import { createRedemption } from '#test/rewards.js';
import { signInThroughProvider } from '#test/signInProvider.js';
import { openSocket } from '#test/socket.js';
import { deliver, draftRequest, invoiceNote, placeOrder, sendQuote, sendRequest } from '#test/supply.js';
import { openTicket, raiseDispute, resolveTicket } from '#test/tickets.js';
import { useConnectedServer } from '#test/useConnectedServer.js';
import { createVessel, vesselFields } from '#test/vessels.js';

const server = useConnectedServer();

const PROOF = { password: PASSWORD };
const deleteAccount = (account) => account.delete('/me', PROOF, { key: randomUUID() });

/** The account as the app uses it: each write has a key, so each answer is stored. */
const withKeys = (account) => ({
  ...account,
  post: (path, body) => account.post(path, body, { key: randomUUID() }),
  patch: (path, body) => account.patch(path, body, { key: randomUUID() }),
  upload: (path, file, fields) => account.upload(path, file, fields, { key: randomUUID() }),
});

async function tablesHolding(texts) {
  const holding = [];
  for (const table of await sequelize.getQueryInterface().showAllTables()) {
    const content = JSON.stringify(await selectRows(`SELECT * FROM "${table}"`));
    if (texts.some((text) => content.includes(text))) holding.push(table);
  }
  return holding.sort();
}

describe('deleting an account', () => {
  it.each([
    ['last user', false],
    ['member', true],
  ])('leaves no name, address or phone of a company’s %s in any table', async (_, hasColleague) => {
    const [mark, oldEmail, email] = [randomUUID(), newEmail(), newEmail()];
    const phone = `+47 ${mark.slice(0, 13)}`;
    const [supplier, forwarder] = [withKeys(await createSupplier()), withKeys(await createForwarder())];
    const { code: referralCode } = await supplier.get('/referral');
    const owner = withKeys(
      await createOwner({ referralCode, user: { name: `Øyvind "O'$1" ${mark}`, email: oldEmail } }),
    );
    await owner.patch('/me', { phone, pushToken: mark });
    await owner.patch('/company', { phone, email: oldEmail });
    if (hasColleague) {
      await withKeys(await createColleague(owner, 'admin')).patch(`/company/users/${owner.user.id}`, {
        companyRole: 'member',
      });
    }

    const { order, rfq } = await placeOrder({ owner, supplier });
    await supplier.post(`/orders/${order.id}/confirm`);
    await owner.patch('/me', { name: `Renamed ${mark}` });
    await owner.post('/me/email', { email, ...PROOF });
    const note = await deliver(supplier, order);
    await signFor(supplier, order, ['10', '4'], { deliveryNoteId: note.id, signerName: owner.user.name });
    await signFor(owner, order, ['10', '4']);
    await invoiceNote(supplier, note);
    const shipment = await createShipment(owner, forwarder, { status: 'picked_up' });
    await owner.upload(`/shipments/${shipment.id}/documents`, await pdfFile('Packing list'));
    const { threadId } = await supplier.get(`/rfqs/${rfq.id}`);
    await owner.post(`/threads/${threadId}/messages`, { body: 'Berth 4, please.' });
    await createInvitation(forwarder, { email });
    server.mailbox.refuseWith = 451;
    onTestFinished(() => (server.mailbox.refuseWith = null));
    await owner.post('/me/email/code');

    const personal = [mark, oldEmail, email, phone, SIGNATURE];
    expect(await tablesHolding(personal)).toEqual(
      expect.arrayContaining(['companies', 'idempotent_answers', 'invitations', 'receipts', 'referrals', 'users']),
    );
    await deleteAccount(owner);
    expect(await tablesHolding(personal)).toEqual([]);
    const pointingAtUser = await tablesHolding([owner.user.id]);
    for (const table of ['account_codes', 'jobs', 'notifications', 'sessions'])
      expect(pointingAtUser).not.toContain(table);

    const seen = await supplier.get(`/orders/${order.id}`);
    expect(seen.timeline[0].by).toBe('Former user');
    expect(seen.buyer.name).toBe(hasColleague ? 'Nordkapp Shipping' : 'Former company');
    expect(JSON.stringify(await supplier.get(`/invoices/${seen.invoices[0].id}`))).toContain('Nordkapp Shipping');
  });

  it('leaves no personal data in the records of fixtures, disputes, consultations, rewards or referrals', async () => {
    const [name, email, phone] = [randomUUID(), newEmail(), `+47 ${randomUUID().slice(0, 13)}`];
    const owner = withKeys(await createOwner({ user: { name, email } }));
    const [staff, charterer] = [withKeys(await createStaff()), withKeys(await createCharterer())];
    await owner.patch('/me', { phone });
    await createFixture(charterer, owner, await createVessel(owner));
    await charterer.post('/referral/invitees', { email });
    const shipment = await createShipment(owner, await createForwarder());
    await resolveTicket(staff, await raiseDispute(owner, 'shipment', shipment));
    await resolveTicket(staff, await openTicket(owner, { body: `Call me on ${phone}.` }));
    await confirmConsultation(staff, await bookConsultation(owner));
    const redemption = await createRedemption(owner, staff);
    await staff.post(`/staff/redemptions/${redemption.id}/fulfil`, { note: `Sent to ${email}.` });
    await staff.post(`/staff/companies/${owner.company.id}/suspend`, { reason: 'Unpaid invoices.' });

    await deleteAccount(owner);

    expect(await tablesHolding([name, email, phone])).toEqual([]);
  });

  it('still lets the other side replay a write, and changes nothing in it but the person', async () => {
    const owner = await createOwner({ user: { name: 'confirmed' } });
    const { supplier, order } = await placeOrder({ owner });
    const [bystander, vessel] = [await createOwner(), vesselFields({ name: 'confirmed' })];
    const confirm = () => supplier.post(`/orders/${order.id}/confirm`, {}, { key: 'once' });
    const addVessel = () => bystander.post('/vessels', vessel, { key: 'once' });
    const [confirmed, added] = [await confirm(), await addVessel()];

    await deleteAccount(owner);
    expect(await confirm()).toMatchObject({
      status: 'confirmed',
      timeline: [{ by: 'Former user' }, confirmed.timeline[1]],
    });
    expect(await addVessel()).toEqual(added);
  });

  it('needs the password, ends every session and frees the address', async () => {
    const account = await createUser();
    const socket = await openSocket(await signInAgain(account));
    await expect(account.delete('/me', { password: 'wrong' })).rejects.toMatchObject({ status: 422 });
    await deleteAccount(account);
    await socket.closed;
    await expect(signInAgain(account)).rejects.toMatchObject({ status: 401 });
    expect((await createUser({ email: account.user.email })).user.id).not.toBe(account.user.id);
  });

  it('takes a fresh sign-in from an account that has no password', async () => {
    const email = newEmail();
    const stale = await signInThroughProvider(email);
    setClock(minutesFromNow(16));
    await expect(clientWith(stale.token).delete('/me')).rejects.toMatchObject({ code: 'sign_in_again' });
    await clientWith((await signInThroughProvider(email)).token).delete('/me');
    expect(await tablesHolding([email])).toEqual([]);
  });
});

describe('a company', () => {
  it('keeps its last admin while others remain', async () => {
    const owner = await createOwner();
    const member = await createColleague(owner, 'member');
    expect(await owner.get('/me/departure')).toEqual({ isLastUser: false, isLastAdmin: true });
    await expect(deleteAccount(owner)).rejects.toMatchObject({ status: 409, code: 'last_admin' });
    await expect(owner.post('/company/leave', PROOF)).rejects.toMatchObject({ code: 'last_admin' });

    await member.post('/company/leave', PROOF);
    expect((await signInAgain(member)).company).toBeNull();
    expect(await owner.get('/me/departure')).toEqual({ isLastUser: true, isLastAdmin: false });
  });

  it('closes when its last two users go at once, and all that it had open ends', async () => {
    const leaver = await createCompany(['owner', 'supplier'], { name: 'Leaving Lines', supplyPorts: ['SGSIN'] });
    const [buyer, supplier, forwarder, charterer] = [
      await createOwner(),
      await createSupplier(),
      await createForwarder(),
      await createCharterer(),
    ];
    const vessel = await createVessel(leaver, { status: 'idle' });
    const request = await sendRequest(leaver);
    await draftRequest(leaver);
    await sendQuote(supplier, request);
    const quote = await sendQuote(leaver, await sendRequest(buyer));
    const [freight, listing] = [await requestFreight(leaver), await listVessel(leaver, vessel)];
    const offer = await offerVessel(leaver, await requestCharter(charterer), vessel);
    const invitation = await createInvitation(leaver);
    const onOffer = async () =>
      JSON.stringify([
        await buyer.get('/suppliers?pageSize=200'),
        await forwarder.get('/freight-inbox'),
        await charterer.get('/charter-listings'),
      ]);
    const ids = [leaver.company.id, freight.id, listing.id];
    for (const id of ids) expect(await onOffer()).toContain(id);

    await Promise.all([leaver, await createColleague(leaver, 'admin')].map(deleteAccount));

    expect(await supplier.get(`/rfqs/${request.id}`)).toMatchObject({
      status: 'cancelled',
      buyer: { name: 'Former company' },
    });
    for (const id of ids) expect(await onOffer()).not.toContain(id);
    await expect(buyer.post(`/quotes/${quote.id}/accept`)).rejects.toMatchObject({ status: 409 });
    await expect(
      charterer.post(`/charter-requests/${offer.requestId}/fix`, { offerId: offer.id }),
    ).rejects.toMatchObject({ status: 409 });
    await expect(buyer.get(`/invitations/${invitation.code}`)).rejects.toMatchObject({ status: 404 });
  });
});

describe('the deletion status of an account', () => {
  const readDeletion = (userId) => clientWith().get(`/users/${userId}/deletion`);

  it('is true once it is deleted', async () => {
    const account = await createUser();
    await deleteAccount(account);
    expect(await readDeletion(account.user.id)).toEqual({ isDeleted: true });
  });

  it('is false after a sign-out', async () => {
    const account = await createUser();
    await account.post('/auth/logout');
    expect(await readDeletion(account.user.id)).toEqual({ isDeleted: false });
  });

  it('is false for an unknown id', async () => {
    expect(await readDeletion(randomUUID())).toEqual({ isDeleted: false });
  });
});
