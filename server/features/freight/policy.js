import { Company } from '#models/accounts.js';
import { FreightQuote, FreightRequest, Shipment } from '#models/freight.js';
import { countRows } from '#platform/database/plainRows.js';
import { forbidden, notFound } from '#platform/errors.js';
import { shipmentParties } from './market.js';

/** A company with the forwarder's role may only ship, and have switched quoting off. */
export const quotesFreight = async ({ roles, companyId }) =>
  roles.includes('forwarder') && (await countRows(Company, { where: { id: companyId, quotesFreight: true } })) > 0;

export async function assertQuotesFreight(actor) {
  if (!(await quotesFreight(actor))) throw forbidden('Switch on “We quote freight” in your company’s details first.');
}

export const requestSide = (actor, request) => (request.shipperId === actor.companyId ? 'shipper' : 'forwarder');

/** A request is seen by its shipper, by everyone who quotes freight, and by a company that has quoted on it. */
async function canSeeRequest(actor, { id, shipperId }) {
  if (shipperId === actor.companyId || (await quotesFreight(actor))) return true;
  return (await FreightQuote.count({ where: { requestId: id, bidderId: actor.companyId } })) > 0;
}

export async function findFreightRequest(actor, id, options) {
  const request = await FreightRequest.findByPk(id, options);
  if (!request || !(await canSeeRequest(actor, request))) throw notFound('freight request');
  return request;
}

/** Staff are a side only while there is a dispute. */
export const shipmentSide = (actor, shipment) =>
  shipmentParties.sideOf(actor, shipment) ?? (actor.staff && shipment.status === 'disputed' ? 'staff' : undefined);

export async function findShipment(actor, id, options) {
  const shipment = await Shipment.findByPk(id, options);
  if (!shipment || !shipmentSide(actor, shipment)) throw notFound('shipment');
  return shipment;
}

export async function shipmentDocumentAccess(actor, id) {
  const shipment = await findShipment(actor, id);
  const { status } = shipment;
  return {
    shipment,
    audience: { ...shipmentParties.audienceOf(shipment), staff: status === 'disputed' },
    cannotAdd:
      (status === 'cancelled' && 'This shipment is cancelled.') ||
      (shipmentSide(actor, shipment) === 'staff' && 'Only the shipper and the forwarder add documents.'),
    cannotRemove: ['disputed', 'closed'].includes(status) && `The documents of a ${status} shipment stay with it.`,
  };
}
