import { charterRequestTable } from '#domain/charter.js';
import { markChartered } from '#features/fleet/commands/markChartered.js';
import { presentVesselParticulars } from '#features/fleet/presenter.js';
import { addToTimeline } from '#features/timeline/timeline.js';
import { CharterOffer, Fixture } from '#models/charter.js';
import { Vessel } from '#models/fleet.js';
import { nextReference } from '#platform/database/counters.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed, notFound } from '#platform/errors.js';
import { fixObstacle, readMisfits } from '../availability.js';
import { describeRequest, fixtureParties, offerCommands } from '../market.js';
import { findOwnCharterRequest } from '../policy.js';
import { endListings } from './listings.js';

export async function fixOffer(actor, requestId, offerId) {
  const request = await findOwnCharterRequest(actor, requestId);
  const offer = await CharterOffer.findOne({ where: { id: offerId, requestId } });
  if (!offer) throw notFound('offer');
  // The vessel's lock makes two charterers take turns, so the second sees the first one's fixture.
  const vessel = await Vessel.findByPk(offer.vesselId, { lock: ROW_LOCK });
  await request.reload({ lock: ROW_LOCK });
  assertAllowed(charterRequestTable, 'fix', 'charterer', request);
  const misfitsOf = await readMisfits([vessel], request);
  const obstacle = fixObstacle(vessel, request, misfitsOf(vessel));
  await offerCommands.award(actor, request, offer, { status: 'fixed', obstacle });

  const fixture = await Fixture.create({
    reference: await nextReference('FIX', actor.companyId),
    requestId,
    offerId,
    vesselId: vessel.id,
    ownerId: offer.bidderId,
    chartererId: actor.companyId,
    fixedBy: actor.userId,
    laycanFrom: request.laycanFrom,
    laycanTo: request.laycanTo,
    vesselParticulars: presentVesselParticulars(vessel),
  });
  await markChartered(vessel);
  await endListings({ vesselId: vessel.id }, 'fixed');
  await addToTimeline(fixture.id, actor, 'fixed');
  await fixtureParties.tellOtherSide(actor, fixture, {
    title: `${actor.companyName} fixed ${vessel.name}`,
    body: `${fixture.reference} · ${describeRequest(request)}`,
  });
  return fixture;
}
