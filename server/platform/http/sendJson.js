import { brotliCompressSync, constants } from 'node:zlib';
import { compressResponse } from './compressResponse.js';

// The threshold of the `compression` middleware.
const MIN_COMPRESSED_BYTES = 1024;
// On a body of 2 kB, quality 4 saves under 4% more and takes four times as long.
const BROTLI_QUALITY = 2;
const WINDOW_BITS = 16;

const BROTLI_OPTIONS = {
  chunkSize: 2048,
  params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY, [constants.BROTLI_PARAM_LGWIN]: WINDOW_BITS },
};

/**
 * Compresses a small body in one call, since a Brotli stream allocates megabytes and crosses the thread pool twice.
 * A larger body is left to the `compression` middleware, which does not block the event loop.
 */
export async function sendJson(request, response, body) {
  const bytes = Buffer.from(JSON.stringify(body));
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Vary', 'Accept-Encoding');
  if (bytes.length < MIN_COMPRESSED_BYTES) {
    response.send(bytes);
  } else if (bytes.length <= 2 ** WINDOW_BITS && request.acceptsEncodings('br')) {
    response.setHeader('Content-Encoding', 'br').send(brotliCompressSync(bytes, BROTLI_OPTIONS));
  } else {
    await compressResponse(request, response);
    response.send(bytes);
  }
}
