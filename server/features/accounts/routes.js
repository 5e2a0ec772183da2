import { signInSchema, signUpSchema } from '#domain/schemas/accounts.js';
import { companyChangesSchema } from '#domain/schemas/companyChanges.js';
import { anyone, office, signedIn } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { changeCompany } from './commands/changeCompany.js';
import { checkPassword, signIn } from './commands/signIn.js';
import { admitSignUp, signUp } from './commands/signUp.js';
import { readCompany, readMe } from './queries.js';
import { endSession, renewSession } from './sessions.js';

export default [
  route('POST /auth/signup', {
    summary: 'Create an account',
    answer: '`{token, user}`',
    policy: anyone,
    body: signUpSchema,
    status: 201,
    prepare: ({ body, ip }) => admitSignUp(body, ip),
    handle: ({ body, prepared }) => signUp(body, prepared),
  }),
  route('POST /auth/login', {
    summary: 'Sign in',
    answer: '`{token, user}`',
    policy: anyone,
    body: signInSchema,
    prepare: ({ body, ip }) => checkPassword(body, ip),
    handle: ({ prepared }) => signIn(prepared),
  }),
  route('POST /auth/logout', {
    summary: 'End this session, and its open sockets',
    policy: signedIn,
    handle: ({ actor }) => endSession(actor),
  }),
  route('GET /me', {
    summary: 'Read your account',
    answer: '`{user, company, points}`',
    policy: signedIn,
    handle: ({ actor }) => readMe(actor),
  }),
  route('PATCH /company', {
    summary: 'Change your company’s details, supply ports or exchange rates',
    answer: '`{token, company}`; the token has the company’s roles as they now are.',
    policy: office(),
    body: companyChangesSchema,
    async handle({ actor, body }) {
      await changeCompany(actor, body);
      return readCompany(actor.companyId);
    },
    finish: async (company, { actor }) => ({ token: await renewSession(actor), company }),
  }),
];
