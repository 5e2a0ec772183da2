import { countOf } from '#domain/countOf.js';
import { displayDay, todayIn } from '#domain/days.js';
import { portName } from '#domain/ports.js';
import { problemsBeforeHandOver, problemsBeforeSend } from '#domain/rfqs.js';
import { notify } from '#features/notifications/notify.js';
import { addToTimeline } from '#features/timeline/timeline.js';
import { Vessel } from '#models/fleet.js';
import { RfqSupplier } from '#models/rfqs.js';
import { findInstances, findRow } from '#platform/database/plainRows.js';
import { invalid } from '#platform/errors.js';
import { announceChange } from '#platform/realtime/publish.js';
import { findRfqLines } from '../lines.js';
import { buyingSide } from '../policy.js';
import { findSupplierIdsAtPort } from '../suppliers.js';
import { openRfqThread } from '../threads.js';
import { lockRfq } from './lockRfq.js';

function assertNone(problems) {
  const [first] = Object.values(problems);
  if (first) throw invalid(first, problems);
}

export async function tellSuppliers(actor, rfq, companyIds) {
  const vessel = await findRow(Vessel, { where: { id: rfq.vesselId }, attributes: ['name'] });
  await notify(
    { companyIds },
    {
      kind: 'requests',
      title: `New request from ${actor.companyName}`,
      body: `${countOf(rfq.lineCount, 'line')} for ${vessel.name} at ${portName(rfq.port)}, required by ${displayDay(rfq.requiredBy)}.`,
      linkedType: 'rfq',
      linkedId: rfq.id,
    },
  );
}

export async function sendRfq(actor, id, { version }) {
  const rfq = await lockRfq(actor, id, 'send', version);
  assertNone(problemsBeforeSend({ ...rfq.get(), lines: await findRfqLines(id) }, todayIn(actor.timeZone)));

  const invited = await findInstances(RfqSupplier, { where: { rfqId: id } });
  for (const row of invited) await row.update({ threadId: (await openRfqThread(rfq, row.supplierId)).id });
  const openToAll = !invited.some(({ picked }) => picked);
  const told = new Set([
    ...invited.map(({ supplierId }) => supplierId),
    ...(openToAll ? await findSupplierIdsAtPort(actor.companyId, rfq.port) : []),
  ]);

  const { timeZone } = actor;
  await rfq.update({ status: 'sent', sentAt: new Date(), timeZone, openToAll, toldSupplierCount: told.size });
  await addToTimeline(id, actor, 'sent');
  await announceChange(buyingSide(rfq), 'rfq', id);
  await tellSuppliers(actor, rfq, [...told]);
  return rfq;
}

export async function handOver(actor, id, { version }) {
  const rfq = await lockRfq(actor, id, 'handOver', version);
  assertNone(problemsBeforeHandOver({ lines: await findRfqLines(id) }));
  await rfq.update({ handedOverAt: new Date() });
  await announceChange(buyingSide(rfq), 'rfq', id);
  await notify(
    { companyIds: [rfq.buyerCompanyId] },
    {
      kind: 'requests',
      title: `Requisition from ${(await rfq.getVessel()).name}`,
      body: `${rfq.reference}: ${countOf(rfq.lineCount, 'line')} to check and send.`,
      linkedType: 'rfq',
      linkedId: id,
    },
  );
  return rfq;
}
