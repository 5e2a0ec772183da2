import { LIMITS } from '#domain/limits.js';
import {
  deliveryNoteSchema,
  noteCorrectionSchema,
  receiptSchema,
  stampedPaperSchema,
} from '#domain/schemas/deliveries.js';
import { reasonSchema } from '#domain/schemas/fields.js';
import { prepareDocument, removingRefusedFile } from '#features/documents/commands/addDocument.js';
import { documentRoutes } from '#features/documents/documentRoutes.js';
import { office, officeOrCrew } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { correctDeliveryNote, voidDeliveryNote } from './commands/correctDeliveryNote.js';
import { issueDeliveryNote } from './commands/issueDeliveryNote.js';
import { attachStampedPaper, signForDelivery } from './commands/signForDelivery.js';
import { deliveryNotePdf } from './deliveryNotePdf.js';
import { orderIdOfNote, receiptDocumentAccess } from './policy.js';
import { readDeliveryNote, readReceipt, withSigner } from './queries.js';

const eitherSide = officeOrCrew('owner', 'supplier');

const answersNote = (command) => ({
  answer: 'The note.',
  policy: office('supplier'),
  handle: async ({ actor, params, body }) => readDeliveryNote(actor, await command(actor, params.id, body)),
});

export default [
  route('POST /orders/:id/delivery-notes', {
    summary: 'Issue a delivery note for all or part of what is outstanding',
    body: deliveryNoteSchema,
    status: 201,
    ...answersNote(issueDeliveryNote),
  }),
  route('GET /delivery-notes/:id', {
    summary: 'Read a delivery note',
    answer: 'The note with its `lines`, its `order`, and its `differences` from what the ship signed for.',
    policy: eitherSide,
    handle: ({ actor, params }) => readDeliveryNote(actor, params.id),
  }),
  route('GET /delivery-notes/:id/pdf', {
    summary: 'Download a delivery note as a PDF',
    answer: 'The file, which holds no prices.',
    policy: eitherSide,
    handle: ({ actor, params }) => deliveryNotePdf(actor, params.id),
  }),
  route('PATCH /delivery-notes/:id', {
    summary: 'Correct a delivery note that is not invoiced',
    description: '`lines` replaces all of its lines. A signed note can be corrected only to what was signed for.',
    body: noteCorrectionSchema,
    ...answersNote(correctDeliveryNote),
  }),
  route('POST /delivery-notes/:id/void', {
    summary: 'Void a delivery note that is not invoiced, and whose goods nobody signed for',
    body: reasonSchema,
    ...answersNote(voidDeliveryNote),
  }),
  route('POST /orders/:id/receipts', {
    summary: 'Sign for a delivery',
    description:
      'The ship may leave `deliveryNoteId` out: the receipt then joins the likeliest note, now or when one is issued. ' +
      'A supplier names the note, and the receipt is marked as taken on its phone. ' +
      '`signature` is an SVG path of `M` and `L` with whole numbers, such as `M10 80L200 120`, in a box of 600 × 260.',
    answer: 'The receipt.',
    policy: eitherSide,
    body: receiptSchema,
    status: 201,
    handle: async ({ actor, params, body }) => readReceipt(actor, await signForDelivery(actor, params.id, body)),
    finish: withSigner,
  }),
  route('POST /delivery-notes/:id/stamped-paper', {
    summary: 'Attach the paper that the ship stamped, as the receipt of a note',
    answer: 'The receipt.',
    policy: office('supplier'),
    upload: { maxBytes: LIMITS.documentBytes },
    body: stampedPaperSchema,
    status: 201,
    async prepare({ actor, params, file }) {
      await orderIdOfNote(actor, params.id);
      return prepareDocument(file);
    },
    handle: removingRefusedFile(async ({ actor, params, body, prepared }) =>
      readReceipt(actor, await attachStampedPaper(actor, params.id, body, prepared)),
    ),
    finish: withSigner,
  }),
  route('GET /receipts/:id', {
    summary: 'Read a receipt',
    answer: 'The receipt with its `lines`, `source`, `signerName` and `signature`.',
    policy: eitherSide,
    handle: ({ actor, params }) => readReceipt(actor, params.id),
    finish: withSigner,
  }),
  ...documentRoutes('/receipts/:id/documents', {
    parentType: 'receipt',
    policy: eitherSide,
    access: receiptDocumentAccess,
  }),
];
