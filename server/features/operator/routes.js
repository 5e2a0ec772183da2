import { operatorChangesSchema, staffLogQuery } from '#domain/schemas/operator.js';
import { signedIn, staff } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { changeOperator } from './commands/changeOperator.js';
import { findOperator, presentContact, presentOperator } from './queries.js';
import { listStaffActions } from './staffLog.js';

export default [
  route('GET /operator', {
    summary: 'Read how to reach the firm that runs this marketplace',
    answer: '`{name, email, phone, address}`',
    policy: signedIn,
    handle: async () => presentContact(await findOperator()),
  }),
  route('GET /staff/operator', {
    summary: 'Read the operator’s details, banner price and consultation hours',
    answer: 'The fields that `PATCH` takes.',
    policy: staff,
    handle: async () => presentOperator(await findOperator()),
  }),
  route('PATCH /staff/operator', {
    summary: 'Change the operator’s details, banner price or consultation hours',
    answer: 'All of them. A new currency without a new price clears the price.',
    policy: staff,
    body: operatorChangesSchema,
    handle: ({ actor, body }) => changeOperator(actor, body),
  }),
  route('GET /staff/log', {
    summary: 'List what staff did, newest first',
    answer: 'A list of `{id, action, by, companyId, companyName, subject, note, at}`.',
    policy: staff,
    query: staffLogQuery,
    handle: ({ query }) => listStaffActions(query),
  }),
];
