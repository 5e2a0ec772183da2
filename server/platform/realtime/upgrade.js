/** False for other upgrades, such as the `h2c` that Java's HTTP client and `curl --http2` offer. */
export const isWebSocketUpgrade = (request) => request.headers.upgrade?.toLowerCase() === 'websocket';

function serializeHeadWithoutUpgrade({ method, url, httpVersion, headersDistinct }) {
  const headerLines = Object.entries(headersDistinct)
    .filter(([name]) => name !== 'upgrade')
    .flatMap(([name, values]) => values.map((value) => `${name}: ${value}\r\n`));
  return Buffer.from(`${method} ${url} HTTP/${httpVersion}\r\n${headerLines.join('')}\r\n`, 'latin1');
}

/**
 * Passes the WebSocket upgrades of `server` to `handleWebSocket`, and serves any other as a plain HTTP/1.1 request.
 * Node.js 20 has no `shouldUpgradeCallback` and has already detached the parser, so the request is put back on its
 * connection without the Upgrade header, and the connection is injected into `server` again.
 */
export function routeUpgrades(server, handleWebSocket) {
  // Headers past this count would be dropped, a Content-Length among them. `maxHeaderSize` still limits them.
  server.maxHeadersCount = 0;
  server.on('upgrade', (request, connection, unparsedBytes) => {
    if (isWebSocketUpgrade(request)) return handleWebSocket(request, connection, unparsedBytes);
    connection.unshift(Buffer.concat([serializeHeadWithoutUpgrade(request), unparsedBytes]));
    server.emit('connection', connection);
  });
}
