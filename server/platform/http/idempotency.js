import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { daysFromNow } from '#domain/days.js';
import { LIMITS } from '#domain/limits.js';
import { key as keyColumn, nullable, text, uuid } from '../database/columns.js';
import { selectRows } from '../database/connection.js';
import { defineModel } from '../database/defineModel.js';
import { findRow } from '../database/plainRows.js';
import { inTransaction } from '../database/transaction.js';
import { ApiError, invalid, notFound } from '../errors.js';
import { indexMentions } from './answerMentions.js';

const DELETE_BATCH_SIZE = 500;

export const IdempotentAnswer = defineModel(
  'idempotent_answers',
  {
    userId: { ...uuid(), primaryKey: true },
    key: keyColumn(),
    fingerprint: text(),
    standing: nullable(text()),
    answer: nullable(text()),
  },
  { updatedAt: false },
);

// The order of fields is no part of a request, and not even a hash of a password is kept.
function comparable(name, value) {
  if (/password|token/i.test(name)) return undefined;
  if (!value || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

async function fingerprintOf(route, { params, query, body, file }) {
  const hash = createHash('sha256').update(JSON.stringify([route.signature, params, query, body], comparable));
  if (file) for await (const chunk of fs.createReadStream(file.path)) hash.update(chunk);
  return hash.digest('base64url');
}

/** What decides which records a user may see. An answer is not replayed to one who has since lost it. */
const standingOf = ({ companyId, isCrew, vesselId }) => companyId && (isCrew ? `${companyId}/${vesselId}` : companyId);

function replay(stored, { fingerprint, standing }) {
  if (stored.fingerprint !== fingerprint) {
    throw new ApiError(422, 'key_reused', 'This Idempotency-Key was already used for another request.');
  }
  if (stored.standing && !(standing && stored.standing.startsWith(standing))) throw notFound('record');
  return stored.answer === null ? undefined : JSON.parse(stored.answer);
}

// Plain SQL, because Model.update would build and validate an instance on every write.
const storeAnswer = ({ userId, key }, answer) =>
  selectRows('UPDATE idempotent_answers SET answer = $answer WHERE "userId" = $userId AND key = $key', {
    userId,
    key,
    answer: JSON.stringify(answer),
  });

/** Runs a write once for the user's key, and gives its first answer every time. */
export async function writeOnce(route, call, key) {
  if (key.length > 255) throw invalid('An Idempotency-Key has at most 255 characters.');
  const where = { userId: call.actor.userId, key };
  const claim = { fingerprint: await fingerprintOf(route, call), standing: standingOf(call.actor), ...where };
  const findStored = () => findRow(IdempotentAnswer, { where });

  if (route.prepare) {
    const stored = await findStored();
    if (stored) return replay(stored, claim);
  }
  const prepared = await route.prepare?.(call);

  return inTransaction(async () => {
    // A twin that came at the same instant holds the key, and this waits for its commit.
    const claimed = await selectRows(
      `INSERT INTO idempotent_answers ("userId", key, fingerprint, standing, "createdAt")
       VALUES ($userId, $key, $fingerprint, $standing, $now) ON CONFLICT DO NOTHING RETURNING key`,
      { now: new Date(), ...claim },
    );
    if (claimed.length === 0) return replay(await findStored(), claim);

    const answer = await route.handle({ prepared, ...call });
    if (answer !== undefined) await storeAnswer(where, answer);
    await indexMentions(where.userId, answer);
    return answer;
  });
}

/** Deletes expired answers in batches, so that no transaction holds SQLite's only writer for long. */
export async function forgetOldAnswers() {
  const deleteBatch = () =>
    selectRows(
      `DELETE FROM idempotent_answers WHERE ("userId", key) IN
         (SELECT "userId", key FROM idempotent_answers WHERE "createdAt" < $cutoff LIMIT ${DELETE_BATCH_SIZE})
       RETURNING key`,
      { cutoff: daysFromNow(-LIMITS.idempotencyDays) },
    );
  while ((await inTransaction(deleteBatch)).length === DELETE_BATCH_SIZE) await setImmediate();
}

export const forgetAnswersOf = (userId) => IdempotentAnswer.destroy({ where: { userId } });
