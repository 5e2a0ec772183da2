import { randomUUID } from 'node:crypto';
import { QueryObserver } from '@tanstack/react-query';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { memoryStorage } from '../../../test/support/device.js';
import { itemsWithPreviews } from '../offline/previews';
import { createJsonStore } from '../offline/jsonStore';
import { queryClient } from './queryClient';
import { keepReads } from './savedReads';
import { noteChange, noteSent } from './staleness';

afterEach(() => queryClient.clear());

const keyOf = (path, more) => [{ kind: 'record', path, params: {}, ...more }];

function show(queryKey, data, meta = {}) {
  const queryFn = vi.fn(async () => data);
  const observer = new QueryObserver(queryClient, { queryKey, queryFn, meta, initialData: data, staleTime: Infinity });
  const hide = observer.subscribe(() => {});
  onTestFinished(hide);
  return { queryFn, hide, state: () => queryClient.getQueryState(queryKey) };
}

describe('saved reads', () => {
  async function keep(storage, onStorageError) {
    const stop = await keepReads({
      queryClient,
      store: createJsonStore(storage, 'cache'),
      maxLength: 2_000_000,
      onStorageError,
    });
    onTestFinished(stop);
    return stop;
  }

  test('come back after a restart with their age, the latest first, within their budget', async () => {
    const storage = memoryStorage();
    const stop = await keep(storage);
    for (let page = 1; page <= 20; page += 1) {
      queryClient.setQueryData(keyOf(`/${page}`), 'x'.repeat(450_000), { updatedAt: page });
    }
    queryClient.setQueryData(keyOf('/huge'), 'x'.repeat(1_100_000));
    stop();
    queryClient.clear();

    await keep(storage);
    const restored = queryClient.getQueryCache().getAll();
    expect(restored.map(({ state }) => state.dataUpdatedAt)).toEqual([17, 18, 19, 20]);
  });

  test('give up searches before anything else', async () => {
    const storage = memoryStorage();
    await keep(storage);
    queryClient.setQueryData(keyOf('/vessels'), 'Polar Tern');
    for (const q of 'shackle') queryClient.setQueryData(keyOf('/catalogue', { params: { q } }), 'x'.repeat(450_000));
    expect(storage.rows.size).toBe(5);
    expect([...storage.rows.keys()][0]).toContain('/vessels');
  });

  test('report full storage, once', async () => {
    const report = vi.fn();
    await keep(Object.assign(memoryStorage(), { isFull: true }), report);
    queryClient.setQueryData(keyOf('/one'), 1);
    queryClient.setQueryData(keyOf('/two'), 2);
    await expect.poll(() => report).toHaveBeenCalledOnce();
  });
});

test('a burst of frames reads again, once, only what is in view and may have changed', async () => {
  const [changed, other] = [randomUUID(), randomUUID()];
  const list = show(keyOf('/orders'), {});
  const itself = show(keyOf(`/orders/${changed}`), {});
  const another = show(keyOf(`/orders/${other}`), {});
  const catalogue = show(keyOf('/catalogue'), {}, { isSteady: true });
  const hidden = show(keyOf('/home'), {});
  hidden.hide();

  noteChange(changed);
  noteChange(changed);
  await expect.poll(() => list.queryFn).toHaveBeenCalled();
  const reads = [list, itself, another, catalogue, hidden].map(({ queryFn }) => queryFn.mock.calls.length);
  expect(reads).toEqual([1, 1, 0, 0, 0]);
  expect(hidden.state().isInvalidated).toBe(true);
});

test('a read that began before a change is repeated, and one that began after it is not', async () => {
  const [before, after] = [show(keyOf('/orders'), {}), show(keyOf('/home'), {})];
  queryClient.refetchQueries({ queryKey: keyOf('/orders') });
  noteChange(randomUUID());
  queryClient.refetchQueries({ queryKey: keyOf('/home') });
  await expect.poll(() => before.queryFn).toHaveBeenCalledTimes(2);
  expect(after.queryFn).toHaveBeenCalledOnce();
});

describe('a list', () => {
  const about = (id) => ({ path: `/vessels/${id}`, record: { type: 'vessel', id } });
  const add = { ...about('new'), creates: true, preview: { name: 'Tern', status: 'idle' } };
  const rename = { ...about('old'), preview: { name: 'Skua' } };
  const items = [{ id: 'old', name: 'Gull' }, { id: 'sold' }];

  test('shows unsent records and changes, if they pass its filter', () => {
    const names = (read) => itemsWithPreviews([items[0]], read, [add, rename]).map(({ name }) => name);
    expect(names({ type: 'vessel' })).toEqual(['Tern', 'Skua']);
    expect(names({ type: 'vessel', matches: ({ status }) => status === 'active' })).toEqual(['Skua']);
    expect(names({ type: 'order' })).toEqual(['Gull']);
  });

  test('keeps showing them once they are sent, before it is read again', () => {
    const list = show(keyOf('/vessels', { kind: 'list', type: 'vessel' }), { pages: [{ items, total: 2 }] });
    list.hide();
    noteSent(add, { id: 'new', name: 'TERN' });
    noteSent(rename, null);
    noteSent({ ...about('sold'), method: 'DELETE' }, null);
    expect(list.state().data.pages[0].items.map(({ name }) => name)).toEqual(['TERN', 'Skua']);
    expect(list.state().isInvalidated).toBe(true);
  });
});
