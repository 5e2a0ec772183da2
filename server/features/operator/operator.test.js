import { beforeAll, expect, it } from 'vitest';
import { createOwner, createStaff } from '#test/accounts.js';
import { useServer } from '#test/useServer.js';

useServer();

let staff;
beforeAll(async () => {
  staff = await createStaff();
});

const change = (fields) => staff.patch('/staff/operator', fields);

it('starts with no price or bank account, and logs each kind of change once', async () => {
  expect(await staff.get('/staff/operator')).toMatchObject({ bannerDayPrice: null, bankDetails: null });
  const details = { bankDetails: 'IBAN NO93 8601 1117 947', bannerDayPrice: '25' };
  expect(await change(details)).toMatchObject({ bannerDayPrice: '25.00', currency: 'USD' });
  await change(details);

  expect((await staff.get('/staff/log')).items).toMatchObject([
    { action: 'staff.priceChanged', note: 'USD 25.00', by: 'Support Desk' },
    { action: 'staff.bankChanged', note: details.bankDetails },
  ]);
  expect(await (await createOwner()).get('/operator')).toEqual({
    name: 'Hawser',
    email: null,
    phone: null,
    address: null,
  });
});

it('never reads an old price in a new currency', async () => {
  await change({ currency: 'USD', bannerDayPrice: '25' });
  expect(await change({ currency: 'JPY' })).toMatchObject({ bannerDayPrice: null });
  await expect(change({ bannerDayPrice: '25.5' })).rejects.toMatchObject({
    status: 422,
    fields: { bannerDayPrice: 'JPY has no decimals.' },
  });
});

it.each([{ consultationsUntil: '09:00' }, { consultationsFrom: '9' }, { timeZone: 'Mars' }, { name: null }])(
  'refuses %j',
  (fields) => expect(change(fields)).rejects.toMatchObject({ status: 422 }),
);
