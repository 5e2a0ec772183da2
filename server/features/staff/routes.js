import { reasonSchema } from '#domain/schemas/fields.js';
import { companyLookUpQuery, consoleCodeSchema, workQueueQuery } from '#domain/schemas/staff.js';
import { issueHandOverCode, takeOverSession } from '#features/accounts/handOver.js';
import { anyone, staff } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { reinstateCompany, suspendCompany } from './commands/suspendCompany.js';
import { lookUpCompanies, readCompanyForStaff } from './companies.js';
import { listWork } from './workQueue.js';

const changeCompany = (command) => ({
  answer: 'The company.',
  policy: staff,
  handle: ({ actor, params, body }) => command(actor, params.id, body).then(() => readCompanyForStaff(params.id)),
});

export default [
  route('GET /staff/queue', {
    summary: 'List all that waits for staff, the longest wait first',
    answer: 'A list of `{type, id, title, companyName, since}`, with `counts` by type.',
    policy: staff,
    query: workQueueQuery,
    handle: ({ query }) => listWork(query),
  }),
  route('GET /staff/companies', {
    summary: 'Look companies up by name, tax number or a user’s e-mail address',
    answer: 'A list of `{id, name, countryName, roles, status, ratingAvg, createdAt}`.',
    policy: staff,
    query: companyLookUpQuery,
    handle: ({ query }) => lookUpCompanies(query),
  }),
  route('GET /staff/companies/:id', {
    summary: 'Read any company',
    answer: 'The company, with its contact details, `users`, and `counts` of its records.',
    policy: staff,
    handle: ({ params }) => readCompanyForStaff(params.id),
  }),
  route('POST /staff/companies/:id/suspend', {
    summary: 'Stop a company from trading, and withdraw its live quotes, offers and listings',
    body: reasonSchema,
    ...changeCompany(suspendCompany),
  }),
  route('POST /staff/companies/:id/reinstate', {
    summary: 'Let a suspended company trade again',
    ...changeCompany(reinstateCompany),
  }),
  route('POST /staff/console-code', {
    summary: 'Get a code that opens the Staff Console in a web view',
    answer: '`{code}`, which works once, for two minutes.',
    policy: staff,
    // So that the code is never kept as an idempotent answer.
    savesNothing: true,
    handle: async ({ actor }) => ({ code: await issueHandOverCode(actor) }),
  }),
  route('POST /auth/console', {
    summary: 'Trade a console code for a session, which ends with the one that asked for the code',
    answer: '`{token}`',
    policy: anyone,
    body: consoleCodeSchema,
    handle: async ({ body }) => ({ token: await takeOverSession(body.code) }),
  }),
];
