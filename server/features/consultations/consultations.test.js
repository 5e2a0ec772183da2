import { beforeAll, beforeEach, expect, it } from 'vitest';
import { changeStaff } from '#features/staff/commands/changeStaff.js';
import { createOwner, createStaff, PASSWORD } from '#test/accounts.js';
import { setClock } from '#test/clock.js';
import { bookConsultation, confirmConsultation, freeSlots } from '#test/consultations.js';
import { statusesOf } from '#test/deliveries.js';
import { inDays } from '#test/supply.js';
import { useServer } from '#test/useServer.js';

useServer();

const ALL_WEEK = {
  timeZone: 'UTC',
  consultationDays: [0, 1, 2, 3, 4, 5, 6],
  consultationsFrom: '09:00',
  consultationsUntil: '17:00',
  consultationMinutes: 30,
};

let staff;
let colleague;
const setHours = (hours) => staff.patch('/staff/operator', { ...ALL_WEEK, ...hours });
const at = (days, time) => `${inDays(days)}T${time}:00.000Z`;
const bookAt = async (slot) => bookConsultation(await createOwner(), { slot });

beforeAll(async () => {
  [staff, colleague] = [await createStaff(), await createStaff()];
});
beforeEach(async () => void (await setHours()));

it('offers the operator’s own hours, through a change of its clocks', async () => {
  await setHours({
    timeZone: 'Europe/Oslo',
    consultationDays: [5],
    consultationsUntil: '10:30',
    consultationMinutes: 45,
  });
  setClock('2026-03-27T06:30:00Z');
  expect((await freeSlots(await createOwner())).slice(0, 3)).toEqual([
    '2026-03-27T08:45:00.000Z',
    '2026-04-03T07:00:00.000Z',
    '2026-04-03T07:45:00.000Z',
  ]);
});

it('offers the last time before midnight, and none with no days', async () => {
  const owner = await createOwner();
  await setHours({ consultationsFrom: '23:30', consultationsUntil: '24:00' });
  expect(await freeSlots(owner)).toContain(at(2, '23:30'));
  await setHours({ consultationDays: [] });
  expect(await freeSlots(owner)).toEqual([]);
});

it('is requested, confirmed in the user’s time zone, and held', async () => {
  const owner = await createOwner();
  const booking = await bookConsultation(owner, { slot: `${inDays(3)}T18:00:00+08:00`, timeZone: 'Asia/Singapore' });
  const finish = () => staff.post(`/staff/consultations/${booking.id}/done`);
  expect(booking).toMatchObject({ status: 'requested', slot: at(3, '10:00'), endsAt: at(3, '10:30') });
  expect((await staff.get('/staff/queue')).items).toMatchObject([{ type: 'consultation', title: 'Chartering' }]);

  await confirmConsultation(staff, booking, { place: 'We will call you.' });
  expect((await owner.get('/notifications')).items[0].body).toMatch(/18:00 \(Asia\/Singapore\)\. We will call you\.$/);
  await expect(finish()).rejects.toMatchObject({ status: 409 });
  setClock(booking.endsAt);
  await finish();
  expect(await owner.get(`/consultations/${booking.id}`)).toMatchObject({
    status: 'done',
    heldBy: 'Support Desk',
    actions: [],
  });
});

it('takes no more bookings for a time than there are staff, and frees a cancelled one', async () => {
  const body = { topic: 'freight', slot: at(4, '09:00') };
  const owners = [await createOwner(), await createOwner(), await createOwner()];
  const calls = owners.map((owner) => owner.call('POST', '/consultations', { body }));
  expect(await statusesOf(calls)).toEqual([201, 201, 409]);

  const answers = await Promise.all(calls);
  const [winner, loser] = [201, 409].map((expectedStatus) =>
    answers.findIndex(({ status }) => status === expectedStatus),
  );
  expect(await freeSlots(owners[loser])).not.toContain(body.slot);
  await owners[winner].post(`/consultations/${answers[winner].body.id}/cancel`);
  expect(await freeSlots(owners[loser])).toContain(body.slot);
});

it('never books one staff member twice, also at the same instant', async () => {
  const bookings = [await bookAt(at(5, '09:00')), await bookAt(at(5, '09:00'))];
  const body = { place: 'By phone', hostId: staff.user.id };
  const calls = [staff, colleague].map((member, index) =>
    member.call('POST', `/staff/consultations/${bookings[index].id}/confirm`, { body }),
  );
  expect(await statusesOf(calls)).toEqual([200, 409]);

  const refused = bookings[(await Promise.all(calls)).findIndex(({ status }) => status === 409)];
  expect(await confirmConsultation(colleague, refused)).toMatchObject({ hostId: colleague.user.id });
  expect(await confirmConsultation(colleague, refused, { place: 'Room 2' })).toMatchObject({ place: 'Room 2' });
});

it('sees an overlap between consultations of different lengths', async () => {
  const [inside, after] = [await bookAt(at(6, '09:30')), await bookAt(at(6, '10:00'))];
  await setHours({ consultationMinutes: 60 });
  await confirmConsultation(staff, await bookAt(at(6, '09:00')));
  await expect(confirmConsultation(staff, inside)).rejects.toMatchObject({ status: 409 });
  expect((await confirmConsultation(staff, after)).status).toBe('confirmed');
});

it('refuses a time that is not offered, one that the user has already, and a fourth booking', async () => {
  const owner = await createOwner();
  const book = (slot) => bookConsultation(owner, { slot });
  await book(at(7, '09:00'));
  for (const slot of [at(-1, '09:00'), at(7, '09:10'), at(7, '17:00'), at(90, '09:00'), at(7, '09:00')]) {
    await expect(book(slot)).rejects.toMatchObject({ status: 409, fields: { slot: expect.any(String) } });
  }
  await expect(book('tomorrow')).rejects.toMatchObject({ status: 422 });
  await book(at(7, '10:00'));
  await book(at(7, '11:00'));
  await expect(book(at(7, '12:00'))).rejects.toThrow('at most 3');
});

it.each([
  ['deletes their account', (host) => host.delete('/me', { password: PASSWORD })],
  ['is no longer staff', (host) => changeStaff(host.user.email, false)],
])('goes back to the queue when its host %s, and goes with its user’s account', async (_, leave) => {
  const [owner, host] = [await createOwner(), await createStaff()];
  const booking = await confirmConsultation(host, await bookConsultation(owner, { slot: at(8, '09:00') }));
  const read = () => staff.get(`/staff/consultations/${booking.id}`);

  await leave(host);
  expect(await read()).toMatchObject({ status: 'requested', place: null, heldBy: null });
  await owner.delete('/me', { password: PASSWORD });
  await expect(read()).rejects.toMatchObject({ status: 404 });
});

it('exports a confirmed consultation as a calendar event, with its text escaped', async () => {
  const owner = await createOwner();
  const booking = await bookConsultation(owner, { slot: at(30, '09:00'), question: 'Bunkers\r\nEND:VEVENT' });
  await confirmConsultation(staff, booking, { place: 'Pier 4, Bergen' });

  const lines = String(await owner.get(`/consultations/${booking.id}/calendar`)).split('\r\n');

  expect(lines).toContain(`DTSTART:${inDays(30).replaceAll('-', '')}T090000Z`);
  expect(lines).toContain('LOCATION:Pier 4\\, Bergen');
  expect(lines).toContain('DESCRIPTION:Bunkers\\nEND:VEVENT');
});
