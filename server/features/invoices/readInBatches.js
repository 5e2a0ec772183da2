import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/**
 * Calls `readBatch(findOptions)` for each batch of the matching records, and concatenates the results. Other requests
 * are served between batches.
 */
export async function readInBatches(model, { where, include, order, batchSize = 200 }, readBatch) {
  const matches = await model.findAll({
    where,
    include: include.map((join) => ({ association: join.association, where: join.where, attributes: [] })),
    order,
    attributes: ['id'],
    raw: true,
  });
  const rows = [];
  for (let offset = 0; offset < matches.length; offset += batchSize) {
    const ids = matches.slice(offset, offset + batchSize).map(({ id }) => id);
    rows.push(...(await readBatch({ where: { id: ids }, include, order })));
    await yieldToEventLoop();
  }
  return rows;
}
