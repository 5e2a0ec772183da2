import { Op } from 'sequelize';
import { minutesFromNow } from '#domain/days.js';
import { inTransaction } from '#platform/database/transaction.js';
import { queueChanges, QueuedJob } from '#platform/jobs/job.js';

export const queuedJobs = (name) => QueuedJob.findAll({ where: { name }, raw: true });

/** Ends the short wait of the jobs that have just failed, but not the lease of one that runs. Gives how many. */
export async function hurryJobs(name) {
  const where = { name, runAt: { [Op.lt]: minutesFromNow(1) } };
  const [count] = await inTransaction(() => QueuedJob.update({ runAt: new Date() }, { where }));
  queueChanges.emit('due');
  return count;
}

/** Makes the job worker of this process find no due job from now on. */
export function pauseJobWorker() {
  QueuedJob.findOne = async () => null;
}
