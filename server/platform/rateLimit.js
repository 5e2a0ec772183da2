import { LRUCache } from 'lru-cache';
import { Op } from 'sequelize';
import { instant, integer, key as keyColumn } from './database/columns.js';
import { isPostgres, selectRows } from './database/connection.js';
import { defineModel } from './database/defineModel.js';
import { inTransaction } from './database/transaction.js';
import { tooFast } from './errors.js';
import { hashText } from './hashText.js';

const BATCHES_PER_LIMIT = 20;
const MAX_CACHED_WINDOWS = 50_000;

export const RateLimitWindow = defineModel(
  'rate_limits',
  { key: keyColumn(), count: integer(), expiresAt: instant() },
  { timestamps: false },
);

// Keys contain e-mail and IP addresses, which must not outlive an account.
const hashKey = (name, key) => hashText(`${name} ${key}`);

const createRefusal = (message, { expiresAt }) =>
  tooFast(message, Math.max(1, Math.ceil((expiresAt - Date.now()) / 1000)));

const getExpiry = (seconds) => new Date(Date.now() + seconds * 1000);

/** Adds `increment` to the key's stored window and returns it. `expiresAt` applies only if a new window starts. */
async function incrementStoredWindow(key, increment, expiresAt) {
  const [row] = await inTransaction(() =>
    selectRows(
      `INSERT INTO rate_limits AS stored (key, count, "expiresAt") VALUES ($key, $increment, $expiresAt)
       ON CONFLICT (key) DO UPDATE SET
         count = excluded.count + CASE WHEN stored."expiresAt" > $now THEN stored.count ELSE 0 END,
         "expiresAt" = CASE WHEN stored."expiresAt" > $now THEN stored."expiresAt" ELSE excluded."expiresAt" END
       RETURNING count, "expiresAt"`,
      { key, increment, expiresAt, now: new Date() },
    ),
  );
  return { count: row.count, expiresAt: new Date(row.expiresAt) };
}

/**
 * Allows `count` events per key in a window of `seconds`, and refuses more with `message`. Counts are stored in the
 * database, so all processes share them. A count joins the open transaction, if any, and is rolled back with it.
 */
export function rateLimit({ name, count, seconds, message }) {
  return {
    async count(key) {
      const window = await incrementStoredWindow(hashKey(name, key), 1, getExpiry(seconds));
      if (window.count > count) throw createRefusal(message, window);
    },
    async assertNotReached(key) {
      const window = await RateLimitWindow.findByPk(hashKey(name, key));
      if (window && window.expiresAt > Date.now() && window.count >= count) throw createRefusal(message, window);
    },
    reset: (key) => inTransaction(() => RateLimitWindow.destroy({ where: { key: hashKey(name, key) } })),
  };
}

/**
 * Like `rateLimit`, for events too frequent for one database write each. Events are counted in memory. On PostgreSQL
 * they are added to the shared count in batches, and one at a time once that count passes half of the limit.
 */
export function createBatchedRateLimit({ name, count, seconds, message }) {
  const batchSize = Math.ceil(count / BATCHES_PER_LIMIT);
  const windows = new LRUCache({ max: MAX_CACHED_WINDOWS });

  function getWindow(key) {
    const cached = windows.get(key);
    if (cached && cached.expiresAt > Date.now()) return cached;
    const window = { storedCount: 0, unflushedCount: 0, expiresAt: getExpiry(seconds), pendingFlush: null };
    windows.set(key, window);
    return window;
  }

  function isFlushDue({ storedCount, unflushedCount }) {
    if (!isPostgres() || storedCount >= count) return false;
    return unflushedCount >= batchSize || storedCount >= count / 2;
  }

  async function flushWindow(key, window) {
    const stored = await incrementStoredWindow(hashKey(name, key), window.unflushedCount, window.expiresAt);
    Object.assign(window, { storedCount: stored.count, unflushedCount: 0, expiresAt: stored.expiresAt });
  }

  return {
    async count(key) {
      const window = getWindow(key);
      while (window.pendingFlush) await window.pendingFlush;
      window.unflushedCount += 1;
      if (isFlushDue(window)) {
        window.pendingFlush = flushWindow(key, window).finally(() => (window.pendingFlush = null));
        await window.pendingFlush;
      }
      if (window.storedCount + window.unflushedCount > count) throw createRefusal(message, window);
    },
  };
}

export const deleteExpiredRateLimits = () =>
  inTransaction(() => RateLimitWindow.destroy({ where: { expiresAt: { [Op.lt]: new Date() } } }));
