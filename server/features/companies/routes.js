import { companySetupSchema } from '#domain/schemas/accounts.js';
import { readCompany } from '#features/accounts/queries.js';
import { renewSession } from '#features/accounts/sessions.js';
import { signedIn } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { setUpCompany } from './commands/setUpCompany.js';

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
];
