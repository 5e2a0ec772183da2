import { afterEach, expect, test, vi } from 'vitest';
import { pushService } from './localPushService';

const items = vi.hoisted(() => [{ id: 'old', title: 'Order confirmed' }]);

vi.mock('../../app/src/device/newId', () => ({ newId: () => 'device' }));
vi.mock('../../app/src/services/client', () => ({ client: { request: async () => ({ items }) } }));
vi.mock('../../app/src/session/session', () => ({ useSession: { getState: () => ({ user: { id: 'user' } }) } }));

afterEach(() => vi.useRealTimers());

test('raises one push for each new entry of the in-app list', async () => {
  vi.useFakeTimers();
  const received = [];
  pushService.onReceive(({ title }) => received.push(title));
  expect(await pushService.register()).toEqual({ permission: 'granted', token: 'local-device' });

  items.unshift({ id: 'new', title: 'New quote' });
  await vi.advanceTimersByTimeAsync(10_000);
  expect(received).toEqual(['New quote']);
});
