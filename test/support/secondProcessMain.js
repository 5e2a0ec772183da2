// Entry point of the process that secondProcess.js forks. Each message is a state to apply, and is acknowledged.
import { on } from 'node:events';
import { mock } from 'node:test';
import { LIMITS } from '#domain/limits.js';
import { settings } from '#platform/settings.js';

function applyState(state) {
  Object.assign(LIMITS, state.limits);
  Object.assign(settings, state.settings, { port: 0 });
  mock.timers.reset();
  if (state.mockedTime) mock.timers.enable({ apis: ['Date'], now: state.mockedTime });
}

let server;
for await (const [state] of on(process, 'message', { close: ['disconnect'] })) {
  applyState(state);
  // Imported after the first state, because some modules read LIMITS as they load.
  const { startServer } = await import('../../server/startServer.js');
  // These register the kind of thread and the document parent that exist only in tests.
  await Promise.all([import('./threads.js'), import('./noticeboard.js')]);
  server ??= await startServer();
  process.send({ url: server.url });
}
await server?.stop();
process.exit();
