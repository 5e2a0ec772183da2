import { expect, it } from 'vitest';
import { createColleague, createOwner, signedOut } from '#test/accounts.js';
import { openSocket } from '#test/socket.js';
import { useServer } from '#test/useServer.js';
import { createVessel } from '#test/vessels.js';
import { inTransaction } from '../database/transaction.js';
import { publish } from './publish.js';

useServer();

it.each([{ type: 'auth', token: 'forged' }, { type: 'auth', token: 7 }, { type: 'ping' }])(
  'closes on the first frame %j',
  async (frame) => {
    const socket = await openSocket(signedOut());
    socket.send(frame);
    expect(await socket.closed).toBe(4401);
  },
);

it('answers a broken frame with an error and stays open', async () => {
  const socket = await openSocket(await createOwner());
  socket.send('{"type": ');
  expect((await socket.next('error')).error.code).toBe('unreadable');
  socket.send({ type: 'ping' });
  expect(await socket.next('pong')).toEqual({ type: 'pong' });
});

it('closes on a frame over 16 kB', async () => {
  const socket = await openSocket(await createOwner());
  socket.send({ type: 'ping', padding: 'x'.repeat(16 * 1024) });
  expect(await socket.closed).toBe(1009);
});

it('closes at once when its session ends', async () => {
  const owner = await createOwner();
  const socket = await openSocket(owner);
  await owner.post('/auth/logout');
  expect(await socket.closed).toBe(4401);
});

it('sends a company’s frames to its office, and not to crew or strangers', async () => {
  const owner = await createOwner();
  const others = [await createColleague(owner, 'crew', (await createVessel(owner)).id), await createOwner()];
  const sockets = await Promise.all([owner, ...others].map(openSocket));

  // Longer than a PostgreSQL notification holds, and the same all along.
  await publish({ companyIds: [owner.company.id] }, { type: 'note', text: '⚓'.repeat(6000) });
  await publish({ userIds: others.map(({ user }) => user.id) }, { type: 'note', text: 'later' });
  const firstNotes = await Promise.all(sockets.map((socket) => socket.next('note')));
  expect(firstNotes.map(({ text }) => text)).toEqual(['⚓'.repeat(6000), 'later', 'later']);
});

it('sends nothing of a write that was rolled back', async () => {
  const owner = await createOwner();
  const socket = await openSocket(owner);
  const tell = (text) => publish({ userIds: [owner.user.id] }, { type: 'note', text });
  await expect(inTransaction(() => tell('undone').then(() => Promise.reject(new Error('refused'))))).rejects.toThrow(
    'refused',
  );
  await tell('done');
  expect((await socket.next('note')).text).toBe('done');
});
