import { unreadable } from '../errors.js';

/** False for other upgrades, such as the `h2c` that Java's HTTP client and `curl --http2` offer. */
export const isWebSocketUpgrade = (request) => request.headers.upgrade?.toLowerCase() === 'websocket';

/** For Node.js versions without `shouldUpgradeCallback`, which have detached `connection` from the HTTP parser. */
export function rejectUpgrade(connection) {
  const error = unreadable('Send this request as HTTP/1.1, without an Upgrade header.');
  const body = JSON.stringify({ error });
  const head = [
    'HTTP/1.1 400 Bad Request',
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  connection.on('error', () => connection.destroy());
  connection.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => connection.destroy());
}
