import fs from 'node:fs/promises';
import { LIMITS } from '#domain/limits.js';
import {
  inviteSuppliersSchema,
  rfqChangesSchema,
  rfqListQuery,
  rfqSchema,
  rfqThreadQuery,
  sendRfqSchema,
  supplierListQuery,
} from '#domain/schemas/rfqs.js';
import { tableChoiceSchema } from '#domain/schemas/tableChoice.js';
import { anyone, office, officeOrCrew } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { attachmentRoutes } from './attachments.js';
import { deleteDraft } from './commands/deleteDraft.js';
import { inviteMore } from './commands/inviteSuppliers.js';
import { changeDraft, createDraft } from './commands/saveDraft.js';
import { handOver, sendRfq } from './commands/sendRfq.js';
import { importRequisition } from './import/importRequisition.js';
import { joinByLink, readInvitation, renewLink } from './invitationLink.js';
import { rfqPdf } from './pdf.js';
import { listRfqs, readRfq, readThreadOf } from './queries.js';
import { listSuppliers } from './suppliers.js';

const changing = (command) => ({
  answer: 'The request.',
  handle: async ({ actor, params, body }) => readRfq(actor, (await command(actor, params.id, body)).id),
});

export default [
  route('GET /rfqs', {
    summary: 'List your requests, newest first',
    answer: 'A list of requests, without their lines, with `counts` by status.',
    policy: officeOrCrew('owner'),
    query: rfqListQuery,
    isOffloadable: true,
    handle: ({ actor, query }) => listRfqs(actor, query),
  }),
  route('POST /rfqs', {
    summary: 'Draft a request',
    answer: 'The request.',
    policy: officeOrCrew('owner'),
    body: rfqSchema,
    status: 201,
    handle: async ({ actor, body }) => readRfq(actor, (await createDraft(actor, body)).id),
  }),
  route('POST /rfqs/import', {
    summary: 'Read a requisition from .xlsx, .csv or pasted rows, and save nothing',
    answer: '`{rows: [{row, itemCode, description, qty, unit, remark, item, suggestions, problems}], skipped, layout}`',
    policy: officeOrCrew('owner'),
    upload: { maxBytes: LIMITS.spreadsheetBytes },
    body: tableChoiceSchema,
    savesNothing: true,
    handle: async ({ actor, file, body }) => importRequisition(actor, await fs.readFile(file.path), body),
  }),
  route('GET /rfqs/:id', {
    summary: 'Read a request',
    answer:
      'The request with its `lines` in order. The buyer also gets `suppliers` and `invitationLink`; a supplier is not told who else was invited.',
    policy: officeOrCrew('owner', 'supplier'),
    isOffloadable: true,
    handle: ({ actor, params }) => readRfq(actor, params.id),
  }),
  route('GET /rfqs/:id/pdf', {
    summary: 'Download a request as a PDF',
    answer: 'The PDF.',
    policy: officeOrCrew('owner', 'supplier'),
    handle: async ({ actor, params }) => rfqPdf(await readRfq(actor, params.id)),
  }),
  route('PATCH /rfqs/:id', {
    summary: 'Change a draft',
    description: '`lines` replaces all lines. With `version`, a draft that has changed since is 409.',
    policy: officeOrCrew('owner'),
    body: rfqChangesSchema,
    ...changing(changeDraft),
  }),
  route('DELETE /rfqs/:id', {
    summary: 'Delete a draft, with its attachments',
    policy: officeOrCrew('owner'),
    status: 204,
    handle: ({ actor, params }) => deleteDraft(actor, params.id),
  }),
  route('POST /rfqs/:id/hand-over', {
    summary: 'As crew, send a draft to the office',
    policy: officeOrCrew('owner'),
    body: sendRfqSchema,
    ...changing(handOver),
  }),
  route('POST /rfqs/:id/send', {
    summary: 'Send a draft to its invited suppliers, or to all',
    policy: office('owner'),
    body: sendRfqSchema,
    ...changing(sendRfq),
  }),
  route('GET /suppliers', {
    summary: 'List the suppliers that you can invite, those who serve `port` first',
    answer: 'A list of `{id, name, countryName, ratingAvg, ratingCount, servesPort}`, with `atPortCount`.',
    policy: office('owner'),
    query: supplierListQuery,
    handle: ({ actor, query }) => listSuppliers(actor, query),
  }),
  route('POST /rfqs/:id/invitations', {
    summary: 'Invite more suppliers to a sent request',
    policy: office('owner'),
    body: inviteSuppliersSchema,
    ...changing(inviteMore),
  }),
  route('POST /rfqs/:id/link', {
    summary: 'Make a new invitation link, which ends the old one',
    policy: office('owner'),
    ...changing(renewLink),
  }),
  route('GET /request-links/:code', {
    summary: 'See who is behind an invitation link',
    answer: '`{buyerName, takesQuotes}`',
    policy: anyone,
    handle: ({ params }) => readInvitation(params.code),
  }),
  route('POST /request-links/:code/join', {
    summary: 'As a supplier, take up an invitation link',
    answer: '`{rfqId}`, which is null until the request is sent.',
    policy: office(),
    handle: ({ actor, params }) => joinByLink(actor, params.code),
  }),
  route('GET /rfqs/:id/thread', {
    summary: 'Find the private thread between the buyer and one supplier, whom the buyer names',
    answer: '`{threadId, unreadMessages}`. There is a thread once the supplier is invited, or has opened or quoted.',
    policy: office('owner', 'supplier'),
    query: rfqThreadQuery,
    handle: ({ actor, params, query }) => readThreadOf(actor, params.id, query),
  }),
  ...attachmentRoutes,
];
