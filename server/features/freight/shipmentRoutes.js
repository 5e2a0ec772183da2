import { reasonSchema } from '#domain/schemas/fields.js';
import { milestoneSchema, shipmentChangesSchema, shipmentListQuery } from '#domain/schemas/freight.js';
import { documentRoutes } from '#features/documents/documentRoutes.js';
import { office, signedIn } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { addMilestone } from './commands/addMilestone.js';
import { cancelShipment } from './commands/cancelShipment.js';
import { changeShipment } from './commands/changeShipment.js';
import { shipmentParties } from './market.js';
import { shipmentDocumentAccess } from './policy.js';
import { listShipments, readShipment } from './shipmentQueries.js';

const thenRead =
  (command) =>
  async ({ actor, params, body }) => {
    await command(actor, params.id, body);
    return readShipment(actor, params.id);
  };

export default [
  route('GET /shipments', {
    summary: 'List the shipments that you send or carry, newest first',
    answer: 'A list of shipments.',
    policy: office(),
    query: shipmentListQuery,
    isOffloadable: true,
    handle: ({ actor, query }) => listShipments(actor, query),
  }),
  route('GET /shipments/:id', {
    summary: 'Read a shipment, as one of its parties or as staff in a dispute',
    answer: 'The shipment, with `contacts`, and `milestones` and `timeline` in the order in which they happened.',
    policy: signedIn,
    isOffloadable: true,
    handle: ({ actor, params }) => readShipment(actor, params.id),
  }),
  route('PATCH /shipments/:id', {
    summary: 'Set a shipment’s ETA, carrier or transport document number',
    answer: 'The shipment.',
    policy: office(),
    body: shipmentChangesSchema,
    handle: thenRead(changeShipment),
  }),
  route('POST /shipments/:id/milestones', {
    summary: 'Move a shipment on, as its forwarder, or close it, as its shipper',
    answer: 'The shipment. An `at` without an offset is read in your company’s time zone.',
    policy: office(),
    body: milestoneSchema,
    status: 201,
    handle: thenRead(addMilestone),
  }),
  route('POST /shipments/:id/cancel', {
    summary: 'Cancel a shipment that has not been picked up, which opens its request again',
    answer: 'The shipment.',
    policy: office(),
    body: reasonSchema,
    handle: thenRead(cancelShipment),
  }),
  ...documentRoutes('/shipments/:id/documents', {
    parentType: 'shipment',
    policy: office(),
    access: shipmentDocumentAccess,
    onAdded: ({ actor, document, access: { shipment } }) =>
      shipmentParties.tellOtherSide(actor, shipment, {
        title: `New document on ${shipment.reference}`,
        body: document.name,
      }),
  }),
];
