import { spawnServer } from './command.js';

/** Runs `hawser serve` on one store across restarts. During a restart, `getUrl()` waits for the new process. */
export async function spawnRestartableServer(environment) {
  let currentServer = spawnServer(environment);
  await currentServer;

  async function replaceServer(server) {
    await server.stop('SIGKILL');
    return spawnServer(environment);
  }

  return {
    getUrl: async () => (await currentServer).url,
    killAndRestart: () => (currentServer = currentServer.then(replaceServer)),
    stop: async () => (await currentServer).stop(),
  };
}
