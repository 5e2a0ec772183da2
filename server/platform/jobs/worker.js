import { Op } from 'sequelize';
import { minutesFromNow } from '#domain/days.js';
import { findRow } from '../database/plainRows.js';
import { inTransaction, ROW_LOCK } from '../database/transaction.js';
import { log, withLogFields } from '../log.js';
import { queueChanges, QueuedJob } from './job.js';

const POLL_MS = 1000;
const MAX_CONCURRENCY = 4;
// A job whose process died is taken again after this long.
const LEASE_MINUTES = 5;
const LEASE_RENEWAL_MS = 60_000;
// With waits that double up to an hour, this is about two days.
const MAX_ATTEMPTS = 56;

const backoffMinutes = (attempts) => Math.min(60, 2 ** attempts / 12);

async function claimNext(names) {
  const due = { where: { name: names, runAt: { [Op.lte]: new Date() } }, order: [['runAt', 'ASC']] };
  // Looking first keeps an idle server from taking the write lock every second.
  if (!(await findRow(QueuedJob, { ...due, attributes: ['id'] }))) return null;
  return inTransaction(async () => {
    const row = await QueuedJob.findOne({ ...due, lock: ROW_LOCK, skipLocked: true });
    return row?.update({ runAt: minutesFromNow(LEASE_MINUTES), attempts: row.attempts + 1 });
  });
}

/** Renews the lease while the job runs, so that no other worker claims a job that takes longer than one lease. */
async function runWithLease(row, run) {
  let renewal;
  const timer = setInterval(() => {
    renewal = inTransaction(() => row.update({ runAt: minutesFromNow(LEASE_MINUTES) })).catch((err) =>
      log.warn({ err }, 'The lease of a job was not renewed'),
    );
  }, LEASE_RENEWAL_MS);
  try {
    await run(row.payload);
  } finally {
    clearInterval(timer);
    await renewal;
  }
}

async function perform(row, { run, everyMinutes }) {
  let next = everyMinutes && { runAt: minutesFromNow(everyMinutes), attempts: 0 };
  try {
    await withLogFields({ job: row.name }, () => runWithLease(row, run));
  } catch (err) {
    const triesAgain = row.attempts < MAX_ATTEMPTS;
    log.warn({ err, job: row.name, attempts: row.attempts, triesAgain }, 'A job failed');
    if (triesAgain) next = { runAt: minutesFromNow(backoffMinutes(row.attempts)) };
  }
  await inTransaction(() => (next ? row.update(next) : row.destroy()));
}

/** Works through the stored queue, sharing it with any other process. Gives the way to stop. */
export async function startWorker(jobs) {
  const byName = new Map(jobs.map((job) => [job.name, job]));
  const recurring = jobs
    .filter((job) => job.everyMinutes)
    .map(({ name }) => ({ id: name, name, payload: {}, runAt: minutesFromNow(1) }));
  await inTransaction(() => QueuedJob.bulkCreate(recurring, { ignoreDuplicates: true }));

  const lanes = new Set();
  let stopped = false;

  async function drain() {
    let row;
    while (!stopped && (row = await claimNext([...byName.keys()]))) await perform(row, byName.get(row.name));
  }

  function wake() {
    if (lanes.size === MAX_CONCURRENCY) return;
    // A lane outlives the request that woke it, and must not log that request's id.
    const lane = withLogFields({}, drain)
      .catch((err) => log.warn({ err }, 'The job queue cannot be read'))
      .finally(() => lanes.delete(lane));
    lanes.add(lane);
  }

  const timer = setInterval(wake, POLL_MS);
  queueChanges.on('due', wake);

  return async () => {
    stopped = true;
    clearInterval(timer);
    queueChanges.off('due', wake);
    await Promise.all(lanes);
  };
}
