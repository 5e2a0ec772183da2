import { todayIn } from '#domain/days.js';
import { requiredByFor } from '#domain/rfqs.js';
import { findVessel, lockPortCall } from '#features/fleet/policy.js';
import { Rfq } from '#models/rfqs.js';
import { nextReference } from '#platform/database/counters.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { forbidden, invalidField } from '#platform/errors.js';
import { announceChange } from '#platform/realtime/publish.js';
import { buyingSide } from '../policy.js';
import { replaceInvitations } from './inviteSuppliers.js';
import { lockRfq } from './lockRfq.js';
import { replaceLines } from './replaceLines.js';

async function detailsOfPortCall(actor, { portCallId, vesselId, requiredBy }) {
  const { call } = await lockPortCall(actor, portCallId);
  if (vesselId && vesselId !== call.vesselId) throw invalidField('portCallId', 'This port call is another vessel’s.');
  return {
    vesselId: call.vesselId,
    port: call.port,
    requiredBy: requiredBy ?? requiredByFor(call, todayIn(actor.timeZone)),
  };
}

function asCrew({ vesselId }, { invitedSupplierIds, ...fields }) {
  if (invitedSupplierIds?.length > 0) throw forbidden('The office chooses the suppliers.');
  return { ...fields, vesselId: fields.vesselId ?? vesselId };
}

/** Fills in what a port call gives, and locks the vessel, so that it is not deleted from under the draft. */
async function withVessel(actor, given) {
  const fields = actor.isCrew ? asCrew(actor, given) : given;
  const details = { ...fields, ...(fields.portCallId && (await detailsOfPortCall(actor, fields))) };
  if (details.vesselId) await findVessel(actor, details.vesselId, { lock: ROW_LOCK });
  return details;
}

async function save(rfq, { lines, invitedSupplierIds, ...details }) {
  rfq.set({
    ...details,
    version: rfq.version + 1,
    ...(lines && { lineCount: lines.length, openLineCount: lines.length }),
  });
  if (!details.portCallId && (rfq.changed('vesselId') || rfq.changed('port'))) rfq.portCallId = null;
  await rfq.save();
  if (lines) await replaceLines(rfq, lines);
  if (invitedSupplierIds) await replaceInvitations(rfq, invitedSupplierIds);
  await announceChange(buyingSide(rfq), 'rfq', rfq.id);
  return rfq;
}

export async function createDraft(actor, { id, ...fields }) {
  const details = await withVessel(actor, fields);
  const reference = await nextReference('RFQ', actor.companyId);
  const author = { buyerCompanyId: actor.companyId, createdById: actor.userId, draftedByCrew: actor.isCrew };
  return save(Rfq.build({ id, reference, ...author }), details);
}

export async function changeDraft(actor, id, { version, ...fields }) {
  const details = await withVessel(actor, fields);
  return save(await lockRfq(actor, id, 'edit', version), details);
}
