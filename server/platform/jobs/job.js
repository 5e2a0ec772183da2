import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { instant, integer, json, key, nullable, text, uuid } from '../database/columns.js';
import { selectRows } from '../database/connection.js';
import { defineModel } from '../database/defineModel.js';
import { insertRows } from '../database/rowWrites.js';
import { afterCommit } from '../database/transaction.js';

/** `userId` is the user whose personal data the payload holds, so that it can go with their account. */
export const QueuedJob = defineModel(
  'jobs',
  { id: key(), name: text(), payload: json(), userId: nullable(uuid()), runAt: instant(), attempts: integer(0) },
  { timestamps: false },
);

export const forgetJobsOf = (userId) => QueuedJob.destroy({ where: { userId } });

export const countQueuedJobs = () =>
  selectRows(
    `SELECT name, COUNT(*) FILTER (WHERE "runAt" <= $now) AS "dueCount",
            COUNT(*) FILTER (WHERE attempts > 1) AS "retriedCount"
     FROM jobs GROUP BY name`,
    { now: new Date() },
  );

export const queueChanges = new EventEmitter();

/**
 * Declares work that is done outside any request, and tried again when it fails. `run(payload)` gets no transaction,
 * and may run twice after a crash. With `everyMinutes` it comes round by itself; otherwise `enqueue` it in a write.
 */
export function job(name, { run, everyMinutes }) {
  async function enqueueEach(payloads, { runAt = new Date(), userId = null } = {}) {
    if (payloads.length === 0) return;
    const rows = payloads.map((payload) => ({ id: randomUUID(), name, payload, userId, runAt, attempts: 0 }));
    await insertRows(QueuedJob, rows);
    if (runAt <= new Date()) afterCommit(() => queueChanges.emit('due'));
  }
  return { name, run, everyMinutes, enqueueEach, enqueue: (payload, options) => enqueueEach([payload], options) };
}
