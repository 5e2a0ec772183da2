import { charterRequestTable } from '#domain/charter.js';
import { parseUnitPrice } from '#domain/money.js';
import { findVessel } from '#features/fleet/policy.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed, forbidden, invalidField } from '#platform/errors.js';
import { sizeObstacle } from '../availability.js';
import { offerCommands, offerQueries } from '../market.js';
import { findCharterRequest } from '../policy.js';

/** An owner may offer several vessels. Offering one again revises that offer. */
export async function sendOffer(actor, requestId, fields) {
  const vessel = await findVessel(actor, fields.vesselId, { lock: ROW_LOCK });
  const request = await findCharterRequest(requestId, { lock: ROW_LOCK });
  if (request.chartererId === actor.companyId) throw forbidden('A company cannot offer on its own request.');
  assertAllowed(charterRequestTable, 'offer', 'owner', request);
  const obstacle = sizeObstacle(vessel, request);
  if (obstacle) throw invalidField('vesselId', obstacle);
  const offer = { ...fields, rate: parseUnitPrice(fields.rate) };
  return offerCommands.send(actor, request, offer, ({ vesselId }) => vesselId === vessel.id);
}

export async function withdrawOffer(actor, id) {
  const offer = await offerQueries.findBid(actor, id);
  await offerCommands.withdraw(actor, await findCharterRequest(offer.requestId, { lock: ROW_LOCK }), offer);
}
