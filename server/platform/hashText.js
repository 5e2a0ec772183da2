import { hash } from 'node:crypto';

/** Returns the SHA-256 of `text` in base64url. Hashes are stored, so the algorithm and the encoding must not change. */
export const hashText = (text) => hash('sha256', text, 'base64url');
