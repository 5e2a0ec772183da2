import { UNDER_WAY } from '#domain/shipments.js';
import { party } from '#features/accounts/presenter.js';
import { readContact } from '#features/bids/contacts.js';
import { readTimeline } from '#features/timeline/timeline.js';
import { containsWords } from '#platform/database/textSearch.js';
import { shipmentParties } from './market.js';
import { findShipment } from './policy.js';
import { presentHistory, presentShipment } from './presenter.js';

const SEARCHED = ['subject', 'reference', 'documentNumber'];

const parts = () => [{ association: 'request' }, { association: 'quote' }, party('shipper'), party('forwarder')];

export function listShipments(actor, { q, mode, status, ...page }) {
  const where = {
    ...containsWords(SEARCHED, q),
    ...(mode && { mode }),
    ...(status && { status: status === 'under_way' ? UNDER_WAY : status }),
  };
  return shipmentParties.list(actor.companyId, page, { where, include: parts() }, (shipment) =>
    presentShipment(shipment, actor),
  );
}

export async function readShipment(actor, id) {
  const shipment = await findShipment(actor, id, { include: parts() });
  return {
    ...presentShipment(shipment, actor),
    ...presentHistory(await readTimeline(id)),
    contacts: {
      shipper: await readContact(shipment.shipperId, shipment.bookedBy),
      forwarder: await readContact(shipment.forwarderId, shipment.quote.sentBy),
    },
  };
}
