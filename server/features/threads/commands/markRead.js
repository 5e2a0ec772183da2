import { Op } from 'sequelize';
import { ReadMark } from '#models/threads.js';
import { announceChange } from '#platform/realtime/publish.js';
import { findThread } from '../policy.js';

/** A mark only moves forward, so one that comes late from another device changes nothing. */
export async function markRead(actor, threadId, upTo = Infinity) {
  const { messageCount } = await findThread(actor, threadId);
  const position = Math.min(upTo, messageCount);
  const mark = { threadId, userId: actor.userId };
  await ReadMark.bulkCreate([{ ...mark, position }], { ignoreDuplicates: true });
  await ReadMark.update({ position }, { where: { ...mark, position: { [Op.lt]: position } } });
  await announceChange({ userIds: [actor.userId] }, 'thread', threadId);
}
