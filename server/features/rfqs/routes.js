import { rfqChangesSchema, rfqListQuery, rfqSchema, sendRfqSchema } from '#domain/schemas/rfqs.js';
import { office, officeOrCrew } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { changeDraft, createDraft } from './commands/saveDraft.js';
import { sendRfq } from './commands/sendRfq.js';
import { listRfqs, readRfq } from './queries.js';

export default [
  route('GET /rfqs', {
    summary: 'List your requests, newest first',
    answer: 'A list of requests, without their lines.',
    policy: officeOrCrew('owner'),
    query: rfqListQuery,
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
  route('GET /rfqs/:id', {
    summary: 'Read a request',
    answer: 'The request with its `lines` in order. A supplier is not told who else was invited.',
    policy: officeOrCrew('owner', 'supplier'),
    handle: ({ actor, params }) => readRfq(actor, params.id),
  }),
  route('PATCH /rfqs/:id', {
    summary: 'Change a draft',
    description: '`lines` replaces all lines. With `version`, a draft that has changed since is 409.',
    answer: 'The request.',
    policy: officeOrCrew('owner'),
    body: rfqChangesSchema,
    handle: async ({ actor, params, body }) => readRfq(actor, (await changeDraft(actor, params.id, body)).id),
  }),
  route('POST /rfqs/:id/send', {
    summary: 'Send a draft to its invited suppliers, or to all',
    answer: 'The request.',
    policy: office('owner'),
    body: sendRfqSchema,
    handle: async ({ actor, params, body }) => readRfq(actor, (await sendRfq(actor, params.id, body)).id),
  }),
];
