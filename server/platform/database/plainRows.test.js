import { EventEmitter, once } from 'node:events';
import { literal, Op, UniqueConstraintError } from 'sequelize';
import { beforeAll, expect, it } from 'vitest';
import { createScratchStore } from '#test/scratchStore.js';
import { loadSettings } from '../settings.js';
import { boolean, instant, json, key, nullable, scaled, text } from './columns.js';
import { closeDatabase, openDatabase } from './connection.js';
import { defineModel } from './defineModel.js';
import { countRows, findRow, findRows } from './plainRows.js';
import { deleteRows, insertRows } from './rowWrites.js';
import { sql } from './sql.js';
import { inTransaction } from './transaction.js';

const Parent = defineModel('sample_parents', { id: key(), isActive: boolean() }, { timestamps: false });
const Sample = defineModel(
  'samples',
  { id: key(), name: text(), amount: scaled(), tags: json(), at: instant(), parentId: nullable(text()) },
  { timestamps: false },
);
const Entry = defineModel('sample_entries', { id: key(), name: text('unnamed'), amount: scaled(0), tags: json([]) });

const SQL_LIKE_NAME = `it's $name, $$ and ?1`;
const SAMPLES = Array.from({ length: 12 }, (_, index) => ({
  id: `sample${10 + index}`,
  name: index === 3 ? SQL_LIKE_NAME : `name ${index % 4}`,
  amount: 2n ** 40n + BigInt(index),
  tags: [index],
  at: new Date(Date.UTC(2027, 0, 1 + index, 12, 30, 15, 7)),
  parentId: [null, 'active', 'inactive'][index % 3],
}));

beforeAll(async () => {
  const store = await createScratchStore();
  loadSettings(store.environment);
  await openDatabase();
  Sample.belongsTo(Parent, { as: 'parent' });
  await inTransaction(async () => {
    await Parent.sync();
    await Sample.sync();
    await Entry.sync();
    await Parent.bulkCreate([{ id: 'active', isActive: true }, { id: 'inactive' }]);
    await insertRows(Sample, SAMPLES);
  });
  return () => closeDatabase().then(store.remove);
});

it('reads back the values and types that insertRows wrote', async () => {
  expect(await findRows(Sample, { order: ['id'] })).toEqual(SAMPLES);
});

it.each(
  Object.entries({
    null: { where: { parentId: null } },
    'not null': { where: { parentId: { [Op.ne]: null } } },
    'an empty list': { where: { id: [] } },
    'a short list': { where: { id: ['sample11', 'sample12'] } },
    'a long list': { where: { id: SAMPLES.slice(2).map(({ id }) => id) } },
    'a range of instants': { where: { at: { [Op.gte]: SAMPLES[2].at, [Op.lt]: SAMPLES[5].at } } },
    alternatives: { where: { parentId: 'active', [Op.or]: [{ name: 'name 0' }, { name: 'name 1' }] } },
    'no alternatives': { where: { [Op.or]: [] } },
    'a negation': { where: { [Op.not]: [{ name: 'name 0' }, { parentId: 'active' }] } },
    'NOT IN a subquery': { where: { id: { [Op.notIn]: literal("(SELECT id FROM samples WHERE name = 'name 0')") } } },
    'an outer join': { include: ['parent'] },
    'a filtered join': { include: [{ association: 'parent', where: { isActive: true } }] },
    'excluded attributes': { attributes: { exclude: ['tags'] } },
    'a page in descending order': { order: [['at', 'DESC']], limit: 3, offset: 2 },
  }),
)('returns the rows of findAll for %s', async (_, options) => {
  const instances = await Sample.findAll({ order: ['id'], ...options });
  const expected = instances.map((instance) => instance.get({ plain: true }));
  expect(await findRows(Sample, { order: ['id'], ...options })).toEqual(expected);
});

it('treats a value in an sql template as text', async () => {
  expect(await findRows(Sample, { where: sql`name = ${SQL_LIKE_NAME}` })).toEqual([SAMPLES[3]]);
});

it('counts through a filtered join', async () => {
  expect(await countRows(Sample, { include: [{ association: 'parent', where: { isActive: true } }] })).toBe(4);
});

it.each([
  ['an undefined value', { where: { id: undefined } }],
  ['an unsupported operator', { where: { name: { [Op.like]: 'name%' } } }],
  ['an unsupported option', { having: { name: 'name 0' } }],
])('rejects %s instead of dropping the condition', async (_, options) => {
  await expect(findRows(Sample, options)).rejects.toThrow(TypeError);
});

it('rejects a duplicate key with UniqueConstraintError and rolls back the earlier rows', async () => {
  const insertion = inTransaction(() => insertRows(Sample, [{ ...SAMPLES[0], id: 'new' }, SAMPLES[0]]));
  await expect(insertion).rejects.toThrow(UniqueConstraintError);
  expect(await findRow(Sample, { where: { id: 'new' } })).toBeNull();
});

const createEntry = (values) => inTransaction(() => Entry.create(values));
const readEntry = (id) => findRow(Entry, { where: { id } });

it('stores the defaults and timestamps of a created instance', async () => {
  const { createdAt } = await createEntry({ id: 'created' });
  const expected = { id: 'created', name: 'unnamed', amount: 0n, tags: [], createdAt, updatedAt: createdAt };
  expect(await readEntry('created')).toEqual(expected);
});

it('stores the values and types of an updated instance', async () => {
  const entry = await createEntry({ id: 'updated' });
  const changes = { name: SQL_LIKE_NAME, amount: 2n ** 40n, tags: [SQL_LIKE_NAME, { path: 'a\\b' }] };
  await inTransaction(() => entry.update(changes));
  expect(await readEntry('updated')).toMatchObject({ ...changes, updatedAt: entry.updatedAt });
});

it('writes only the columns that changed since the last save', async () => {
  const entry = await createEntry({ id: 'stale', name: 'first' });
  await inTransaction(() => Entry.update({ name: 'second' }, { where: { id: 'stale' } }));
  await inTransaction(() => entry.set({ amount: 1n }).save());
  expect(await readEntry('stale')).toMatchObject({ name: 'second', amount: 1n });
});

it('deletes only the rows that match', async () => {
  const ids = ['deleted', 'retained'];
  for (const id of ids) await createEntry({ id });
  await inTransaction(() => deleteRows(Entry, { id: 'deleted' }));
  expect(await findRows(Entry, { where: { id: ids }, attributes: ['id'] })).toEqual([{ id: 'retained' }]);
});

it('hides an uncommitted row from a query outside the transaction', async () => {
  const events = new EventEmitter();
  const inserted = once(events, 'inserted');
  const queried = once(events, 'queried');
  const transaction = inTransaction(async () => {
    await Entry.create({ id: 'uncommitted' });
    events.emit('inserted');
    await queried;
  });
  await inserted;
  const row = await readEntry('uncommitted');
  events.emit('queried');
  await transaction;
  expect(row).toBeNull();
});
