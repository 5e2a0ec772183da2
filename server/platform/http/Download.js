import { pipeline } from 'node:stream/promises';
import { compressResponse } from './compressResponse.js';

/** An answer that is a file. `body` is a Buffer, or a stream with its `size`. */
export class Download {
  constructor({ name, mime, body, size = body.length }) {
    Object.assign(this, { name, mime, body, size });
  }

  async sendTo(response) {
    await compressResponse(response.req, response);
    response.attachment(this.name.replace(/[\p{Cc}\p{Cs}/\\]+/gu, ' '));
    response.set({ 'Content-Type': this.mime, 'Content-Length': this.size });
    if (Buffer.isBuffer(this.body)) response.end(this.body);
    else await pipeline(this.body, response);
  }
}
