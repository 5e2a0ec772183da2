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

export const acceptsBrotli = (request) => Boolean(request.acceptsEncodings('br'));

/**
 * Returns `{bytes, isCompressed}`. A small body is compressed here in one call, since a Brotli stream allocates megabytes
 * and crosses the thread pool twice. A larger one is left to the `compression` middleware, which does not block.
 */
export function encodeJson(body, { allowsBrotli }) {
  const bytes = Buffer.from(JSON.stringify(body));
  const isCompressed = allowsBrotli && bytes.length >= MIN_COMPRESSED_BYTES && bytes.length <= 2 ** WINDOW_BITS;
  return { bytes: isCompressed ? brotliCompressSync(bytes, BROTLI_OPTIONS) : bytes, isCompressed };
}

/** Sends the result of `encodeJson`. */
export async function sendEncodedJson(request, response, { bytes, isCompressed }) {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Vary', 'Accept-Encoding');
  if (isCompressed) response.setHeader('Content-Encoding', 'br');
  else if (bytes.length >= MIN_COMPRESSED_BYTES) await compressResponse(request, response);
  response.send(bytes);
}

export const sendJson = (request, response, body) =>
  sendEncodedJson(request, response, encodeJson(body, { allowsBrotli: acceptsBrotli(request) }));
