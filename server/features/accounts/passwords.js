import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import pLimit from 'p-limit';

const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

// Hashes share Node's four threads with files and compression, which must not wait behind a crowd signing in.
const limitConcurrency = pLimit(2);

const derive = (password, salt, cost) =>
  limitConcurrency(promisify(scrypt), password.normalize('NFKC'), salt, KEY_BYTES, cost);

const storedForm = (salt, key) => ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$');

const MATCHES_NOTHING = storedForm('none', Buffer.alloc(KEY_BYTES));

export async function hashPassword(password) {
  const salt = randomBytes(16).toString('base64url');
  return storedForm(salt, await derive(password, salt, COST));
}

/** Takes as long without a stored hash as with one, so that the time does not tell whether an account exists. */
export async function matchesPassword(password, stored) {
  const [, N, r, p, salt, key] = (stored ?? MATCHES_NOTHING).split('$');
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}
