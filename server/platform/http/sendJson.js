import { brotliCompressSync, constants } from 'node:zlib';

// The threshold and the quality are those of the `compression` middleware.
const MIN_COMPRESSED_BYTES = 1024;
const BROTLI_QUALITY = 4;
const WINDOW_BITS = 16;

const BROTLI_OPTIONS = {
  chunkSize: 2048,
  params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY, [constants.BROTLI_PARAM_LGWIN]: WINDOW_BITS },
};

/**
 * Compresses a small body in one call, since a Brotli stream allocates megabytes and crosses the thread pool twice.
 * A larger body is left to the `compression` middleware, which does not block the event loop.
 */
export function sendJson(request, response, body) {
  const bytes = Buffer.from(JSON.stringify(body));
  const isSmall = bytes.length >= MIN_COMPRESSED_BYTES && bytes.length <= 2 ** WINDOW_BITS;
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (!isSmall || !request.acceptsEncodings('br')) return response.send(bytes);
  response.setHeader('Content-Encoding', 'br');
  return response.send(brotliCompressSync(bytes, BROTLI_OPTIONS));
}
