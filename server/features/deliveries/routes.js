import { deliveryNoteSchema } from '#domain/schemas/deliveries.js';
import { office } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { issueDeliveryNote } from './commands/issueDeliveryNote.js';
import { readDeliveryNote } from './queries.js';

export default [
  route('POST /orders/:id/delivery-notes', {
    summary: 'Issue a delivery note for all or part of what is outstanding',
    answer: 'The note.',
    policy: office('supplier'),
    body: deliveryNoteSchema,
    status: 201,
    handle: async ({ actor, params, body }) => readDeliveryNote((await issueDeliveryNote(actor, params.id, body)).id),
  }),
];
