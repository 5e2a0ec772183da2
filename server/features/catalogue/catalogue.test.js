import { beforeAll, describe, expect, it } from 'vitest';
import { CompanyItem } from '#models/catalogue.js';
import { inTransaction } from '#platform/database/transaction.js';
import { createOwner, createUser, signedOut } from '#test/accounts.js';
import { placeOrder } from '#test/supply.js';
import { useServer } from '#test/useServer.js';
import { rememberItemCodes } from './commands/rememberItemCodes.js';
import { findItems, suggestItems } from './queries.js';

useServer();

let owner;
beforeAll(async () => {
  owner = await createOwner();
});

const find = (query, client = owner) => client.get(`/catalogue?${new URLSearchParams(query)}`);
const productOf = ({ name }) => name.split(',')[0];

describe('GET /catalogue', () => {
  it('finds an item by words and then by its code, and tells what it understood', async () => {
    const found = await find({ q: 'bow shakle galv 16mm' });
    expect(found).toMatchObject({
      page: 1,
      pageSize: 20,
      understood: 'bow shackle galvanised 16mm',
      corrected: true,
      unknownCode: null,
    });
    const [item] = found.items;
    expect(item).toEqual({
      code: expect.stringMatching(/^23[A-Z]\d{3}$/),
      name: expect.stringMatching(/^Bow shackle.*galvanised, 16 mm/),
      category: '23',
      unit: 'piece',
      description: expect.any(String),
    });
    expect((await find({ q: item.code.toLowerCase() })).items).toEqual([item]);
  });

  it('browses a section by its products, with counts that agree', async () => {
    const { items: sections } = await owner.get('/catalogue/sections');
    const tools = await find({ category: '61', q: '' });
    expect(sections).toContainEqual({ category: '61', title: 'Hand tools', count: tools.total });
    expect(new Set(tools.items.map(productOf)).size).toBe(20);
    expect((await find({})).total).toBe(sections.reduce((sum, { count }) => sum + count, 0));
  });

  it('gives each item of a section once over its pages', async () => {
    const pages = await Promise.all([1, 2, 3, 4, 5].map((page) => find({ category: '27', pageSize: 200, page })));
    const codes = pages.flatMap(({ items }) => items.map(({ code }) => code));
    expect([codes.length, new Set(codes).size]).toEqual([pages[0].total, pages[0].total]);
  });

  it('answers a user who has no company yet', async () => {
    expect(productOf((await find({ q: 'onion' }, await createUser())).items[0])).toBe('Onions');
  });

  it.each(['category=deck', 'page=0', 'q=a&q=b', `q=${'x'.repeat(501)}`])('refuses a bad query (%#)', async (query) => {
    expect((await owner.call('GET', `/catalogue?${query}`)).status).toBe(422);
  });
});

it('reads an item with its other sizes', async () => {
  const [item] = (await find({ q: 'hex bolt m12x50' })).items;
  const { otherSizes, ...read } = await owner.get(`/catalogue/${item.code}`);
  expect(read).toEqual(item);
  expect(otherSizes).toHaveLength(100);
  expect(otherSizes.map(({ name }) => name)).toContain(item.name.replace('× 50', '× 60'));
  expect(otherSizes.map(({ code }) => code)).not.toContain(item.code);
  expect((await owner.call('GET', '/catalogue/nothing')).status).toBe(404);
});

describe('an IMPA code that the catalogue lacks', () => {
  const remember = (lines) => inTransaction(() => rememberItemCodes(owner.company.id, lines));

  it('is offered for adding, and is then found by that company alone', async () => {
    expect(await find({ q: '23 01 04' })).toMatchObject({ items: [], unknownCode: '230104' });
    await remember([{ itemCode: '230104', description: 'Gangway shackle 19 mm', unit: 'piece' }]);

    const own = {
      code: '230104',
      name: 'Gangway shackle 19 mm',
      category: '23',
      unit: 'piece',
      description: '',
      isOwn: true,
    };
    expect(await find({ q: '23.0104' })).toMatchObject({ items: [own], unknownCode: null });
    expect((await find({ q: 'shackles gangway' })).items[0]).toEqual(own);
    expect((await find({ q: 'shackle' })).items.map(productOf)).toEqual(
      expect.arrayContaining([own.name, 'Bow shackle']),
    );
    expect((await find({ q: 'bow shackle' })).items).not.toContainEqual(own);
    expect(await find({ q: '230104' }, await createOwner())).toMatchObject({ items: [], unknownCode: '230104' });
  });

  it('keeps its latest description, and is not kept without one', async () => {
    await remember([{ itemCode: '190110', description: 'Gloves', unit: 'pair' }]);
    await remember([
      { itemCode: '190110', description: 'Winter gloves', unit: 'pair' },
      { itemCode: '190111', unit: 'pair' },
    ]);
    const items = await findItems(['190110', '190111'], owner.company.id);
    expect([...items.values()].map(({ name }) => name)).toEqual(['Winter gloves']);
  });

  it('is found when another process has saved it', async () => {
    await find({ q: '550101' });
    await inTransaction(() =>
      CompanyItem.create({ companyId: owner.company.id, code: '550101', name: 'Soap', unit: 'kg' }),
    );
    await expect.poll(async () => (await find({ q: '550101' })).total, { timeout: 20_000, interval: 200 }).toBe(1);
  });
});

it('lists what the company has bought, the latest first, without cancelled orders', async () => {
  const buyer = await createOwner();
  const [shackle, rope, hammer] = await Promise.all(
    ['bow shackle 16 mm', 'manila rope', 'claw hammer'].map(async (q) => (await find({ q })).items[0]),
  );
  const order = (...lines) =>
    placeOrder({ owner: buyer, request: { lines: lines.map((line) => ({ qty: '2', unit: 'piece', ...line })) } });
  const bought = async (query, client = buyer) =>
    (await find({ bought: true, ...query }, client)).items.map(({ code }) => code);

  await order({ itemCode: rope.code }, { itemCode: '239902', description: 'Hatch cleat' }, { description: 'Seal kit' });
  const { supplier } = await order({ itemCode: shackle.code });
  const { order: cancelledOrder } = await order({ itemCode: hammer.code });
  await buyer.post(`/orders/${cancelledOrder.id}/cancel`, { reason: 'Found one on board' });

  expect(await bought()).toEqual([shackle.code, rope.code, '239902']);
  expect(await bought({ category: '21' })).toEqual([rope.code]);
  expect(await bought({ q: 'shackles' })).toEqual([shackle.code]);
  expect(await bought({ q: 'cleat' })).toEqual(['239902']);
  expect(await bought({}, supplier)).toEqual([]);
  expect(await bought({}, await createUser())).toEqual([]);
});

it('suggests items only for a line that surely means them', async () => {
  expect((await suggestItems('Rope, manila Ø 24 mm'))[0].name).toMatch(/^Manila rope.* 24 mm/);
  expect(await suggestItems('Main engine fuel injector nozzle, part 90901-22')).toEqual([]);
});

it('lists countries and ports, best first', async () => {
  expect((await signedOut().get('/countries?q=nor')).items[0]).toEqual({ code: 'NO', name: 'Norway' });
  expect((await signedOut().get('/ports?q=fuj')).items[0]).toEqual({
    code: 'AEFJR',
    name: 'Fujairah',
    countryCode: 'AE',
  });
  expect((await signedOut().get('/ports?q=')).total).toBeGreaterThan(1600);
});
