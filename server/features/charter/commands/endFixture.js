import { fixtureTable } from '#domain/charter.js';
import { clearChartered } from '#features/fleet/commands/markChartered.js';
import { addToTimeline } from '#features/timeline/timeline.js';
import { CharterOffer, Fixture } from '#models/charter.js';
import { Vessel } from '#models/fleet.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed } from '#platform/errors.js';
import { describeRequest, fixtureParties, offerCommands } from '../market.js';
import { findCharterRequest, findFixture } from '../policy.js';

async function endFixture(actor, id, { action, status, reason }) {
  const fixture = await findFixture(actor, id);
  const vessel = await Vessel.findByPk(fixture.vesselId, { lock: ROW_LOCK });
  const request = await findCharterRequest(fixture.requestId, { lock: ROW_LOCK });
  await fixture.reload();
  assertAllowed(fixtureTable, action, fixtureParties.sideOf(actor, fixture), fixture);
  await fixture.update({ status });
  if ((await Fixture.count({ where: { vesselId: vessel.id, status: 'fixed' } })) === 0) await clearChartered(vessel);
  await addToTimeline(id, actor, status, { reason });
  await fixtureParties.tellOtherSide(actor, fixture, {
    title: `${actor.companyName} ${status} the fixture of ${vessel.name}`,
    body: reason ?? `${fixture.reference} · ${describeRequest(request)}`,
  });
  return { request, offer: await CharterOffer.findByPk(fixture.offerId) };
}

export const completeFixture = (actor, id) => endFixture(actor, id, { action: 'complete', status: 'completed' });

export async function cancelFixture(actor, id, { reason }) {
  const { request, offer } = await endFixture(actor, id, { action: 'cancel', status: 'cancelled', reason });
  await offerCommands.reopen(request, offer);
}
