import { Op } from 'sequelize';
import { todayIn } from '#domain/days.js';
import { OPEN_ORDER_STATUSES } from '#domain/orders.js';
import { portName } from '#domain/ports.js';
import { ACTIVE_RFQ_STATUSES } from '#domain/rfqs.js';
import { presentPortCall, presentVessel } from '#features/fleet/presenter.js';
import { AT_RISK_SQL } from '#features/orders/atRisk.js';
import { CharterListing, Fixture, OPEN_LISTING } from '#models/charter.js';
import { PortCall } from '#models/fleet.js';
import { Order } from '#models/orders.js';
import { HAS_OPEN_LINES, Rfq } from '#models/rfqs.js';
import { counted } from '#platform/database/counted.js';
import { findRows } from '#platform/database/plainRows.js';

/** A condition on requests: drafts, and those with lines still to order. */
export const OPEN_REQUESTS = {
  status: ['draft', ...ACTIVE_RFQ_STATUSES],
  [Op.or]: [{ status: 'draft' }, HAS_OPEN_LINES],
};

const presentListing = ({ id, openPort, openDate }) => ({ id, openPortName: portName(openPort), openDate });

/** Presents vessels with their next call and what is open for each, in five queries however many they are. */
export async function presentWithActivity(actor, vessels) {
  const vesselId = vessels.map(({ id }) => id);
  async function firstOfEach(model, { where, ...options }) {
    const rows = await findRows(model, { where: { vesselId, ...where }, ...options });
    return new Map(rows.reverse().map((row) => [row.vesselId, row]));
  }
  const tally = (model, where, conditions) =>
    firstOfEach(model, { where, attributes: ['vesselId', ...counted(conditions)], group: 'vesselId' });
  const forOffice = (model, options) => (actor.isCrew ? new Map() : firstOfEach(model, options));

  const calls = await firstOfEach(PortCall, {
    where: { etd: { [Op.gte]: todayIn(actor.timeZone) } },
    order: ['eta', 'id'],
  });
  const orders = await tally(Order, { status: OPEN_ORDER_STATUSES }, { open: 'TRUE', atRisk: AT_RISK_SQL });
  const requests = await tally(Rfq, OPEN_REQUESTS, { drafts: "status = 'draft'", sent: "status <> 'draft'" });
  const listings = await forOffice(CharterListing, { where: OPEN_LISTING });
  const fixtures = await forOffice(Fixture, {
    where: { status: 'fixed' },
    attributes: ['id', 'vesselId', 'laycanFrom', 'laycanTo'],
    order: ['laycanFrom'],
  });

  return vessels.map(({ id }, index) => ({
    ...presentVessel(vessels[index], actor),
    nextCall: calls.has(id) ? presentPortCall(calls.get(id)) : null,
    openOrderCount: orders.get(id)?.open ?? 0,
    atRiskCount: orders.get(id)?.atRisk ?? 0,
    openRequestCount: requests.get(id)?.sent ?? 0,
    draftCount: requests.get(id)?.drafts ?? 0,
    listing: listings.has(id) ? presentListing(listings.get(id)) : null,
    fixture: fixtures.get(id) ?? null,
  }));
}
