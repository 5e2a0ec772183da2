import { companySetupSchema } from '#domain/schemas/accounts.js';
import { companyChangesSchema } from '#domain/schemas/companyChanges.js';
import { listQuery } from '#domain/schemas/fields.js';
import { readCompany } from '#features/accounts/queries.js';
import { renewSession } from '#features/accounts/sessions.js';
import { office, signedIn } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { setUpCompany } from './commands/setUpCompany.js';
import { updateCompany } from './commands/updateCompany.js';
import { listCompanyReviews, readCompanyPage } from './queries.js';

export default [
  route('POST /company', {
    summary: 'Set up your company',
    answer: '`{token, company}`; the token has the company’s roles.',
    policy: signedIn,
    body: companySetupSchema,
    status: 201,
    handle: async ({ actor, body }) => readCompany((await setUpCompany(actor, body)).id),
    finish: async (company, { actor }) => ({ token: await renewSession(actor), company }),
  }),
  route('PATCH /company', {
    summary: 'Change your company’s details, supply ports or exchange rates',
    answer:
      '`{token, company}`; the token has the company’s roles as they now are. Dropping a role that has open business is refused with 409.',
    policy: office(),
    body: companyChangesSchema,
    async handle({ actor, body }) {
      await updateCompany(actor, body);
      return readCompany(actor.companyId);
    },
    finish: async (company, { actor }) => ({ token: await renewSession(actor), company }),
  }),
  route('GET /companies/:id', {
    summary: 'Read a company’s page',
    answer:
      '`{id, name, countryName, roles, ratingAvg, ratingCount, starCounts, ports, deliveries, shipments, actions}`',
    policy: office(),
    handle: ({ actor, params }) => readCompanyPage(actor, params.id),
  }),
  route('GET /companies/:id/reviews', {
    summary: 'List the reviews of a company, newest first',
    answer:
      'A list of `{id, stars, text, fromRole, createdAt}`. Only the two companies of a review get its author and record.',
    policy: office(),
    query: listQuery(),
    handle: ({ actor, params, query }) => listCompanyReviews(actor, params.id, query),
  }),
];
