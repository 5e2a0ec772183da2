import { promisify } from 'node:util';
import compression from 'compression';

/** `compressResponse(request, response)` compresses, off the event loop, whatever is written to `response` next. */
export const compressResponse = promisify(compression());
