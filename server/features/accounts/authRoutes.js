import { signInSchema, signUpSchema } from '#domain/schemas/accounts.js';
import {
  passwordResetSchema,
  resetRequestSchema,
  socialSignInSchema,
  socialStartSchema,
} from '#domain/schemas/profile.js';
import { anyone, signedIn } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { admitReset, askForReset, resetPassword } from './commands/resetPassword.js';
import { checkPassword, signIn } from './commands/signIn.js';
import { signInSocially } from './commands/signInSocially.js';
import { admitSignUp, signUp } from './commands/signUp.js';
import { exchangeCode, startSocialSignIn } from './openId.js';
import { readSignInOptions } from './queries.js';
import { endSession } from './sessions.js';

export const authRoutes = [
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
  route('GET /auth/options', {
    summary: 'Tell which ways to sign in this server has',
    answer: '`{providers: [{id, name}], sendsMail, supportContact}`',
    policy: anyone,
    handle: readSignInOptions,
  }),
  route('POST /auth/forgot-password', {
    summary: 'E-mail a code that resets a password',
    answer: 'Nothing, whether or not the address has an account.',
    policy: anyone,
    body: resetRequestSchema,
    handle: ({ body, ip }) => askForReset(body, ip),
  }),
  route('POST /auth/reset-password', {
    summary: 'Set a new password with a code, and end every earlier session',
    answer: '`{token, user}`',
    policy: anyone,
    body: passwordResetSchema,
    prepare: ({ body, ip }) => admitReset(body, ip),
    handle: ({ prepared }) => resetPassword(prepared),
  }),
  route('POST /auth/social/:provider/start', {
    summary: 'Begin a sign-in through a provider',
    answer: '`{url, verifier}`: open the address, and keep the verifier for the return.',
    policy: anyone,
    body: socialStartSchema,
    savesNothing: true,
    handle: ({ params, body }) => startSocialSignIn(params.provider, body),
  }),
  route('POST /auth/social/:provider', {
    summary: 'Trade the query string that a provider returned for a session',
    answer: '`{token, user}`',
    policy: anyone,
    body: socialSignInSchema,
    prepare: ({ params, body }) => exchangeCode(params.provider, body),
    handle: ({ prepared }) => signInSocially(prepared),
  }),
];
