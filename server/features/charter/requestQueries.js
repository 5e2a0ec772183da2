import { Op } from 'sequelize';
import { isRightSize } from '#domain/charter.js';
import { normalisePort } from '#domain/ports.js';
import { party } from '#features/accounts/presenter.js';
import { NOT_SUSPENDED } from '#features/accounts/queries.js';
import { visibleVessels } from '#features/fleet/policy.js';
import { presentVesselParticulars } from '#features/fleet/presenter.js';
import { CharterInvitation, CharterRequest, Fixture } from '#models/charter.js';
import { Vessel } from '#models/fleet.js';
import { findRowPage, NEWEST_FIRST, slicePage } from '#platform/http/paging.js';
import { readMisfits, stillOpen } from './availability.js';
import { fixtureParties, offerQueries } from './market.js';
import { findCharterRequest } from './policy.js';
import { presentCharterRequest } from './presenter.js';

async function presentRequests(actor, requests) {
  const standingOf = await offerQueries.standings(actor, requests);
  return requests.map((request) => presentCharterRequest(request, actor, standingOf(request)));
}

const listRequests = (actor, page, options) =>
  findRowPage(CharterRequest, page, { ...options, include: [party('charterer')] }, (rows) =>
    presentRequests(actor, rows),
  );

export const listOwnRequests = (actor, { status, ...page }) =>
  listRequests(actor, page, {
    where: { chartererId: actor.companyId, ...(status && { status }) },
    order: NEWEST_FIRST,
  });

export function listMarketRequests(actor, { type, minDwt, maxDwt, port, from, to, ...page }) {
  const conditions = [
    stillOpen(actor),
    { chartererId: NOT_SUSPENDED },
    type && { [Op.or]: [{ vesselType: type }, { vesselType: null }] },
    minDwt && { maxDwt: { [Op.gte]: minDwt } },
    maxDwt && { minDwt: { [Op.lte]: maxDwt } },
    port && { [Op.or]: [{ loadPort: normalisePort(port) }, { dischargePort: normalisePort(port) }] },
    from && { laycanTo: { [Op.gte]: from } },
    to && { laycanFrom: { [Op.lte]: to } },
  ];
  return listRequests(actor, page, { where: { [Op.and]: conditions.filter(Boolean) }, order: ['laycanTo', 'id'] });
}

export async function readCharterRequest(actor, id) {
  const [presented] = await presentRequests(actor, [await findCharterRequest(id, { include: [party('charterer')] })]);
  const where = { requestId: id, status: { [Op.ne]: 'cancelled' }, ...fixtureParties.involving(actor.companyId) };
  const fixture = await Fixture.findOne({ where, attributes: ['id'] });
  return { ...presented, fixtureId: fixture?.id ?? null };
}

/** An owner's whole fleet against a request, best fit first. */
export async function listFleetFit(actor, requestId, page) {
  const request = await findCharterRequest(requestId);
  const vessels = await Vessel.findAll({ where: visibleVessels(actor), order: ['name', 'id'], raw: true });
  const misfitsOf = await readMisfits(vessels, request);
  const invitations = await CharterInvitation.findAll({ where: { requestId, ownerId: actor.companyId }, raw: true });
  const fleet = vessels.map((vessel) => ({
    ...presentVesselParticulars(vessel),
    misfits: misfitsOf(vessel),
    canOffer: isRightSize(vessel, request),
    isInvited: invitations.some(({ vesselId }) => vesselId === vessel.id),
  }));
  fleet.sort((a, b) => b.canOffer - a.canOffer || a.misfits.length - b.misfits.length || b.isInvited - a.isInvited);
  return slicePage(page, fleet);
}
