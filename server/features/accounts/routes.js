import {
  emailChangeSchema,
  emailConfirmationSchema,
  passwordChangeSchema,
  userChangesSchema,
} from '#domain/schemas/profile.js';
import { signedIn } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { authRoutes } from './authRoutes.js';
import { tryCode } from './codes.js';
import { changeEmail } from './commands/changeEmail.js';
import { changePassword } from './commands/changePassword.js';
import { changeUser } from './commands/changeUser.js';
import { askForConfirmation, confirmEmail } from './commands/confirmEmail.js';
import { proveIdentity } from './commands/proveIdentity.js';
import { hashPassword } from './passwords.js';
import { readMe, readUser } from './queries.js';

// Read after the write, so that the push token is no part of a stored answer.
const withUser = (_, { actor }) => readUser(actor.userId);

export default [
  ...authRoutes,
  route('GET /me', {
    summary: 'Read your account',
    answer: '`{user, company, points}`',
    policy: signedIn,
    isOffloadable: true,
    handle: ({ actor }) => readMe(actor),
  }),
  route('PATCH /me', {
    summary: 'Change your name, phone, push token or the kinds of notification that you have switched off',
    answer: 'The user.',
    policy: signedIn,
    body: userChangesSchema,
    handle: ({ actor, body }) => changeUser(actor, body),
    finish: withUser,
  }),
  route('POST /me/password', {
    summary: 'Change your password, and end your other sessions',
    answer: 'The user.',
    policy: signedIn,
    body: passwordChangeSchema,
    async prepare(call) {
      await proveIdentity(call);
      return hashPassword(call.body.newPassword);
    },
    handle: ({ actor, prepared }) => changePassword(actor, prepared),
    finish: withUser,
  }),
  route('POST /me/email', {
    summary: 'Change your e-mail address',
    answer: 'The user.',
    policy: signedIn,
    body: emailChangeSchema,
    prepare: proveIdentity,
    handle: ({ actor, body }) => changeEmail(actor, body.email),
    finish: withUser,
  }),
  route('POST /me/email/code', {
    summary: 'E-mail a new code that confirms your address',
    policy: signedIn,
    handle: ({ actor }) => askForConfirmation(actor),
  }),
  route('POST /me/email/confirm', {
    summary: 'Confirm your e-mail address with a code',
    answer: 'The user.',
    policy: signedIn,
    body: emailConfirmationSchema,
    prepare: ({ actor, body }) => tryCode(actor.userId, 'confirm_email', body.code),
    handle: ({ actor, prepared }) => confirmEmail(actor, prepared),
    finish: withUser,
  }),
  route('GET /time-zones', {
    summary: 'List the time zones that a company can choose',
    answer: '`{timeZones}`: IANA names, such as `Europe/Oslo`.',
    policy: signedIn,
    handle: () => ({ timeZones: [...new Set(['UTC', ...Intl.supportedValuesOf('timeZone')])] }),
  }),
];
