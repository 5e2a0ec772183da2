import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback proxy to the service at `targetUrl`. From `disconnect()` to `reconnect()` it drops every connection. */
export async function startTcpProxy(targetUrl, defaultPort) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();
  let isConnected = true;

  const server = net.createServer({ noDelay: true }, (socket) => {
    if (!isConnected) return void socket.resetAndDestroy();
    sockets.add(socket);
    const upstream = net.connect({ host: hostname, port: port || defaultPort, noDelay: true });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function disconnect() {
    isConnected = false;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    disconnect,
    reconnect: () => void (isConnected = true),
    async stop() {
      disconnect();
      await once(server.close(), 'close');
    },
  };
}
