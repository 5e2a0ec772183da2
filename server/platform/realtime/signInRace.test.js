import { once } from 'node:events';
import http from 'node:http';
import { setImmediate } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';
import { authenticate, endSession } from '#features/accounts/sessions.js';
import { createUser } from '#test/accounts.js';
import { openSocket } from '#test/socket.js';
import { useServer } from '#test/useServer.js';
import { inTransaction } from '../database/transaction.js';
import { requestLimit } from '../http/apiRouter.js';
import { startSocketServer } from './socketServer.js';

// On SQLite an event is delivered right after its commit, which makes the order deterministic.
useServer({ DATABASE_URL: '' });

async function authenticateThenSignOut(token) {
  const actor = await authenticate(token);
  await inTransaction(() => endSession(actor));
  await setImmediate();
  return actor;
}

it('closes a socket whose session ends while its sign-in query is in flight', async () => {
  const sessions = { authenticate: authenticateThenSignOut };
  const sockets = await startSocketServer({ frames: [], sessions, limit: requestLimit() });
  const httpServer = http.createServer().on('upgrade', sockets.handleUpgrade);
  onTestFinished(() => sockets.stop().then(() => httpServer.close()));
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  const socket = await openSocket({ url: `http://127.0.0.1:${httpServer.address().port}` });
  socket.send({ type: 'auth', token: (await createUser()).token });
  expect(await Promise.race([socket.closed, socket.next('ready')])).toBe(4401);
});
