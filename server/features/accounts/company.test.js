import { createDecoder } from 'fast-jwt';
import { describe, expect, it } from 'vitest';
import { createColleague, createOwner, createSupplier, createUser } from '#test/accounts.js';
import { useServer } from '#test/useServer.js';

useServer();

const NORDKAPP = { name: 'Nordkapp Shipping', roles: ['owner', 'charterer'], countryCode: 'NO' };
const change = async (account, changes) => (await account.patch('/company', changes)).company;

describe('Company Setup', () => {
  it('makes the founder an admin, with USD and UTC unless told otherwise', async () => {
    const founder = await createUser();
    const { token, company } = await founder.post('/company', NORDKAPP);
    expect(company).toMatchObject({ ...NORDKAPP, countryName: 'Norway', currency: 'USD', timeZone: 'UTC' });
    expect(createDecoder()(token).roles).toEqual(NORDKAPP.roles);
    expect(await founder.get('/me')).toMatchObject({ user: { companyRole: 'admin' }, company });
  });

  it('makes one company of two calls at once', async () => {
    const founder = await createUser();
    const answers = await Promise.all([1, 2].map(() => founder.call('POST', '/company', { body: NORDKAPP })));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it.each([
    ['roles', []],
    ['countryCode', 'XX'],
    ['currency', 'XAU'],
    ['timeZone', 'Mars/Olympus'],
    ['referralCode', 'NOSUCH'],
  ])('refuses a wrong %s and saves nothing', async (field, value) => {
    const founder = await createUser();
    await expect(founder.post('/company', { ...NORDKAPP, [field]: value })).rejects.toMatchObject({
      status: 422,
      fields: { [field]: expect.any(String) },
    });
    expect((await founder.get('/me')).company).toBeNull();
  });
});

describe('changing a company', () => {
  it('keeps rates exactly, with their days, and removes one by null', async () => {
    const owner = await createOwner();
    await change(owner, { rates: { EUR: '1.10', NOK: 0.095 } });
    const { rates, ratesSetOn } = await change(owner, { rates: { IDR: '0.000061234567', NOK: null } });
    expect(rates).toEqual({ EUR: '1.10', IDR: '0.000061234567' });
    expect(ratesSetOn.EUR).toMatch(/^\d{4}-\d\d-\d\d$/);
  });

  it.each([{ EUR: '0' }, { EUR: '-1' }, { EUR: '10000000' }, { EUR: '1.0000000000001' }, { ABC: '1' }, { USD: '2' }])(
    'refuses the rate %o',
    async (rates) => {
      await expect(change(await createOwner(), { rates })).rejects.toMatchObject({ status: 422 });
    },
  );

  it('clears the rates when the currency changes, and only then', async () => {
    const owner = await createOwner();
    await change(owner, { rates: { EUR: '1.10' } });
    expect((await change(owner, { currency: 'USD' })).rates).toEqual({ EUR: '1.10' });
    expect((await change(owner, { currency: 'NOK', rates: { USD: '10.50' } })).rates).toEqual({ USD: '10.50' });
    expect((await change(owner, { currency: 'SGD' })).rates).toEqual({});
  });

  it('lets a member set ports and rates, but not where the money goes', async () => {
    const member = await createColleague(await createSupplier(), 'member');
    const company = await change(member, { supplyPorts: ['sg sin', 'SGSIN', 'Outer anchorage'], rates: { EUR: 1.1 } });
    expect(company.supplyPorts).toEqual(['SGSIN', 'Outer anchorage']);
    await expect(change(member, { bankDetails: 'Another account' })).rejects.toMatchObject({ status: 403 });
  });
});
